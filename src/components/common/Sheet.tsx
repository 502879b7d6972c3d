import { type ReactNode, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { tw } from '../theme';
import { Button } from './Button';
import { useDialogKeyboard } from './keyboard';
import { Text } from './Text';

const MIN_CENTERED_WIDTH = 600;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** While true, a tap outside does not close the sheet, so that a stray tap loses no work. */
  isBusy: boolean;
  children: ReactNode;
}

/** A modal panel over its parent: at the bottom of a narrow parent, centred in a wide one. */
export function Sheet({ title, onClose, isBusy, children }: SheetProps) {
  const dialogRef = useRef<View>(null);
  const [isCentered, setIsCentered] = useState<boolean | null>(null);
  useDialogKeyboard(dialogRef, onClose);

  return (
    <View
      onLayout={event => setIsCentered(event.nativeEvent.layout.width >= MIN_CENTERED_WIDTH)}
      style={tw.style(
        'flex-1 items-center p-2',
        isCentered ? 'justify-center' : 'justify-end',
        isCentered === null && 'opacity-0',
      )}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={isBusy}
        onPress={onClose}
        style={tw`absolute inset-0`}
      />
      <View
        ref={dialogRef}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={tw`max-h-full w-full max-w-130 rounded-2xl border border-line bg-panel`}
      >
        <View style={tw`flex-row items-center justify-between px-4 pb-2 pt-3`}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Button label="Close" text="" icon="close" onPress={onClose} />
        </View>
        {children}
      </View>
    </View>
  );
}
