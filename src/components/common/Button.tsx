import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { tw } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  plain: { background: 'bg-control', foreground: 'text' },
  primary: { background: 'bg-text', foreground: 'page' },
  danger: { background: 'bg-danger', foreground: 'white' },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name, and the visible text unless `text` is given. */
  label: string;
  /** An empty string makes a square button that shows only its icon. */
  text?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: keyof typeof TONES;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  text = label,
  icon,
  trailingIcon,
  tone = 'plain',
  style,
  onPress,
  ...props
}: ButtonProps) {
  const { background, foreground } = TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        tw.style(
          'h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-lg',
          background,
          text !== '' && 'px-3',
          pressed && 'opacity-70',
        ),
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color={foreground} />}
      {text !== '' && (
        <Text variant="label" color={foreground} numberOfLines={1} style={tw`shrink`}>
          {text}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Pressable>
  );
}
