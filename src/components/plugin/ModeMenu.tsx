import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import type { ParameterController } from '../../api/processor/ParameterController';
import { useDialogKeyboard } from '../common/keyboard';
import { tw } from '../theme';
import { ModeRadios } from './ModeRadios';

interface ModeMenuProps {
  parameters: ParameterController;
  onClose: () => void;
}

/** Compact's open mode dropdown. It is not a Modal, which would leave a plugin's shadow root. */
export function ModeMenu({ parameters, onClose }: ModeMenuProps) {
  const dialogRef = useRef<View>(null);
  useDialogKeyboard(dialogRef, onClose);

  return (
    <View
      ref={dialogRef}
      role="dialog"
      aria-modal
      aria-label="Mode"
      onAccessibilityEscape={onClose}
      style={tw`absolute inset-0 items-start p-1`}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={tw`absolute inset-0`} />
      {/* This keeps the menu below its button where there is room, so a second tap closes it. */}
      <View style={tw`h-13 shrink`} />
      <ModeRadios
        parameters={parameters}
        onSelected={onClose}
        style={[tw`w-40 rounded-xl border border-dim/40 p-1`, { boxShadow: '0 8px 24px black' }]}
      />
    </View>
  );
}
