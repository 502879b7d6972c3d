import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { tw } from '../theme';
import { OptionRow } from './OptionRow';
import { ROW_STYLE } from './Section';

interface SelectRowProps<Value> {
  label: string;
  /** The value in force, which can differ from the selected option. */
  valueText: string;
  options: { label: string; value: Value }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row that expands into its options. */
export function SelectRow<Value>({
  label,
  valueText,
  options,
  selectedValue,
  onSelect,
}: SelectRowProps<Value>) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [ROW_STYLE, pressed && tw`opacity-70`]}
      >
        <Text style={tw`flex-1`}>{label}</Text>
        <Text variant="label">{valueText}</Text>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} />
      </Pressable>
      {isExpanded && (
        <View role="radiogroup" aria-label={label} style={tw`pl-4`}>
          {options.map(option => (
            <OptionRow
              key={option.label}
              label={option.label}
              isChecked={option.value === selectedValue}
              onSelect={() => {
                setIsExpanded(false);
                if (option.value !== selectedValue) {
                  onSelect(option.value);
                }
              }}
            />
          ))}
        </View>
      )}
    </>
  );
}
