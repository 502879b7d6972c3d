// Keyboard support that a browser needs; see keyboard.web.ts. On a phone the system moves the
// focus and activates controls, so there is nothing to add.
import type { RefObject } from 'react';
import type { FocusEvent, View } from 'react-native';

export const getRadioKeyboardProps: (onSelect: () => void) => object = () => ({});

export const getSliderKeyboardProps: (onStep: (stepDb: number) => void) => object = () => ({});

export const SELECTS_TEXT_NATIVELY = true;

export const selectFocusedText: (event: FocusEvent) => void = () => {};

export const useDialogKeyboard: (
  dialogRef: RefObject<View | null>,
  onClose: () => void,
) => void = () => {};
