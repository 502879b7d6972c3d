import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { HingePanes } from '../components/hinge/HingePanes';
import { tw } from '../components/theme';
import { HingeContext } from './AppContext';

/** Dims the screen behind a Sheet, and keeps the sheet clear of system bars, keyboard and hinge. */
export function SheetScreen({ children }: { children: ReactNode }) {
  return (
    // Android pans the window to the focused field by itself.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'ios'}
      style={tw`flex-1 bg-scrim`}
    >
      <SafeAreaView style={tw`flex-1`}>
        <HingePanes hinge={use(HingeContext)} renderMainPane={() => children} />
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
