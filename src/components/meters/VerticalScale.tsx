import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '../common/Text';
import { tw } from '../theme';

export interface ScaleMark {
  label: string;
  /** From 0 at the bottom to 1 at the top. */
  fraction: number;
}

interface VerticalScaleProps {
  marks: ScaleMark[];
  textAlign: 'left' | 'center' | 'right';
  color?: 'mid' | 'side';
  style: StyleProp<ViewStyle>;
}

export function VerticalScale({ marks, textAlign, color, style }: VerticalScaleProps) {
  return (
    <View aria-hidden style={style}>
      {marks.map(({ label, fraction }) => (
        <Text
          key={label}
          variant="scale"
          color={color}
          style={[tw`absolute inset-x-0 -mb-1.5`, { bottom: `${fraction * 100}%`, textAlign }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}
