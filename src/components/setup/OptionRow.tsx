import { View } from 'react-native';
import { Icon } from '../common/Icon';
import { Radio } from '../common/Radio';
import { Text } from '../common/Text';
import { tw } from '../theme';
import { ROW_STYLE } from './Section';

interface OptionRowProps {
  label: string;
  detail?: string;
  isChecked: boolean;
  onSelect: () => void;
}

export function OptionRow({ label, detail, isChecked, onSelect }: OptionRowProps) {
  return (
    <Radio
      label={detail ? `${label}, ${detail}` : label}
      isChecked={isChecked}
      onSelect={onSelect}
      style={ROW_STYLE}
    >
      <Text style={tw`flex-1`}>{label}</Text>
      <Text variant="caption" numberOfLines={2} style={tw`max-w-1/2 text-right`}>
        {detail}
      </Text>
      <View style={tw`w-4.5`}>{isChecked && <Icon name="check" color="level" />}</View>
    </Radio>
  );
}
