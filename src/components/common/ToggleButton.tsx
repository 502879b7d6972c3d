import { Platform } from 'react-native';
import { Button, type ButtonProps } from './Button';

export function ToggleButton({ isOn, ...props }: ButtonProps & { isOn: boolean }) {
  // A browser reads `aria-pressed`. Phones have no such state and announce `selected`.
  const stateProps = Platform.OS === 'web' ? { 'aria-pressed': isOn } : { 'aria-selected': isOn };
  return <Button {...stateProps} tone={isOn ? 'primary' : 'plain'} {...props} />;
}
