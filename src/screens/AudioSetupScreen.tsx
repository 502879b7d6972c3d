import { use, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { getStatusNotice } from '../api/notices/getStatusNotice';
import { Button } from '../components/common/Button';
import { useDialogKeyboard } from '../components/common/keyboard';
import { NoticeBanner } from '../components/common/NoticeBanner';
import { Text } from '../components/common/Text';
import { SinglePane } from '../components/hinge/SinglePane';
import { FormatSection } from '../components/setup/FormatSection';
import { InputSection } from '../components/setup/InputSection';
import { MicrophonePairSection } from '../components/setup/MicrophonePairSection';
import { OutputSection } from '../components/setup/OutputSection';
import { tw } from '../components/theme';
import { HingeContext, useApp } from './AppContext';
import type { ScreenProps } from './routes';

const COLUMN = 'w-full max-w-150 self-center px-3';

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

  return (
    <SafeAreaView style={tw`flex-1 bg-page`}>
      <SinglePane hinge={hinge}>
        <View ref={screenRef} role="main" style={tw`flex-1`}>
          <View style={tw.style(COLUMN, 'flex-row items-center gap-3 py-2')}>
            <Button label="Back" text="" icon="back" onPress={navigation.goBack} />
            <Text variant="title" role="heading">
              Audio Setup
            </Text>
          </View>
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw.style(COLUMN, 'gap-4 pb-4 pt-2')}
          >
            <InputSection app={app} />
            <OutputSection app={app} />
            <FormatSection app={app} />
            <MicrophonePairSection session={app.session} />
          </ScrollView>
          {/* At the bottom, a notice moves no row under a finger. */}
          {notice && (
            <View style={tw.style(COLUMN, 'py-2')}>
              <NoticeBanner notice={notice} style={tw`min-h-11`} />
            </View>
          )}
        </View>
      </SinglePane>
    </SafeAreaView>
  );
}
