import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { tw } from '../theme';
import { getRadioKeyboardProps } from './keyboard';

interface RadioProps {
  label: string;
  isChecked: boolean;
  onSelect: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Radio({ label, isChecked, onSelect, style, children }: RadioProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onSelect}
      style={({ pressed }) => [style, pressed && tw`opacity-70`]}
      {...getRadioKeyboardProps(onSelect)}
    >
      {children}
    </Pressable>
  );
}
