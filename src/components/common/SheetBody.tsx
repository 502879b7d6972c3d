import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { tw } from '../theme';

/** The padded content of a Sheet, which scrolls when the sheet is too low for it. */
export function SheetBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`gap-3 px-4 pb-4 pt-1`}
    >
      {children}
    </ScrollView>
  );
}
