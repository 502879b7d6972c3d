import { Button, type ButtonProps } from './Button';

export function ToggleButton({ isOn, ...props }: ButtonProps & { isOn: boolean }) {
  // A browser reads `aria-pressed`. Phones have no such state and announce `selected`.
  return (
    <Button
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      tone={isOn ? 'primary' : 'plain'}
      {...props}
    />
  );
}
