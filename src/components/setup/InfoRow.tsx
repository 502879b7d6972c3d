import { View } from 'react-native';
import { Text } from '../common/Text';
import { tw } from '../theme';
import { ROW_STYLE } from './Section';

export function InfoRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible testID={label} style={ROW_STYLE}>
      <Text style={tw`shrink grow`}>{label}</Text>
      <Text variant="caption" style={tw`shrink text-right`}>
        {value}
      </Text>
    </View>
  );
}
