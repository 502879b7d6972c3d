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
    <View accessible testID={label} style={tw`h-6 justify-center`}>
      <Text variant="caption" color={color} numberOfLines={1} style={tw`pr-9`}>
        {label}
      </Text>
      {/* Out of the flow, a changing figure does not lay the whole screen out again. */}
      <Text
        variant="label"
        color={color}
        isFigure
        style={tw`absolute right-0 top-0.5 h-5 w-14 overflow-hidden text-right`}
      >
        {value ?? '–'}
      </Text>
    </View>
  );
}
