import { View } from 'react-native';
import { Text } from '../common/Text';
import { tw } from '../theme';

interface ReadoutProps {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  isWarning?: boolean;
}

export function Readout({ label, value, isWarning }: ReadoutProps) {
  const color = isWarning ? 'notice' : undefined;
  return (
    <View accessible testID={label} style={tw`h-6 flex-row items-center justify-between gap-1`}>
      <Text variant="caption" color={color} numberOfLines={1} style={tw`shrink`}>
        {label}
      </Text>
      <Text variant="label" color={color} isFigure>
        {value ?? '–'}
      </Text>
    </View>
  );
}
