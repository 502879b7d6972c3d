import { type ReactNode, use, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { getStatusNotice } from '../api/notices/getStatusNotice';
import { Button } from '../components/common/Button';
import { useDialogKeyboard } from '../components/common/keyboard';
import { NoticeBanner } from '../components/common/NoticeBanner';
import { Text } from '../components/common/Text';
import { HingePanes } from '../components/hinge/HingePanes';
import { FormatSection } from '../components/setup/FormatSection';
import { InputSection } from '../components/setup/InputSection';
import { MicrophonePairSection } from '../components/setup/MicrophonePairSection';
import { OutputSection } from '../components/setup/OutputSection';
import { tw } from '../components/theme';
import { HingeContext, useApp } from './AppContext';
import type { ScreenProps } from './routes';

const COLUMN = 'w-full max-w-150 self-center px-3';

function SectionList({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw.style(COLUMN, 'gap-4 pb-4 pt-2')}
    >
      {children}
    </ScrollView>
  );
}

export function AudioSetupScreen({ navigation }: ScreenProps<'AudioSetup'>) {
  const app = useApp();
  const hinge = use(HingeContext);
  const monitorState = useStore(app.monitor.state);
  const saved = useStore(app.session.state);
  const briefNotice = useStore(app.controller.notices.current);
  const notice =
    briefNotice ?? getStatusNotice(monitorState, saved, { connect: app.monitor.connect });
  const screenRef = useRef<View>(null);
  useDialogKeyboard(screenRef, navigation.goBack);

  const header = (
    <View style={tw.style(COLUMN, 'flex-row items-center gap-3 py-2')}>
      <Button label="Back" text="" icon="back" onPress={navigation.goBack} />
      <Text variant="title" role="heading">
        Audio Setup
      </Text>
    </View>
  );
  const inputSection = <InputSection app={app} />;

  function renderMainPane(isSplit: boolean) {
    return (
      <>
        {!isSplit && header}
        <SectionList>
          {!isSplit && inputSection}
          <OutputSection app={app} />
          <FormatSection app={app} />
          <MicrophonePairSection session={app.session} />
        </SectionList>
        {/* At the bottom, a notice moves no row under a finger. */}
        {notice && (
          <View style={tw.style(COLUMN, 'py-2')}>
            <NoticeBanner notice={notice} style={tw`min-h-11`} />
          </View>
        )}
      </>
    );
  }

  return (
    <SafeAreaView style={tw`flex-1 bg-page`}>
      <View ref={screenRef} role="main" style={tw`flex-1`}>
        <HingePanes
          hinge={hinge}
          firstPane={
            <>
              {header}
              <SectionList>{inputSection}</SectionList>
            </>
          }
          renderMainPane={renderMainPane}
        />
      </View>
    </SafeAreaView>
  );
}
