import { useNavigationState } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { getInputNumbers } from '../api/engine/deviceSelection';
import { MainLayout } from '../components/main/MainLayout';
import { PermissionCard } from '../components/main/PermissionCard';
import { TopBar } from '../components/main/TopBar';
import { StereoImage } from '../components/stereo/StereoImage';
import { tw } from '../components/theme';
import { HingeContext, useApp } from './AppContext';
import type { ScreenProps } from './routes';
import { useMainNotice } from './useMainNotice';

export function MainScreen({ navigation }: ScreenProps<'Main'>) {
  const app = useApp();
  const { monitor, controller, services } = app;
  const hinge = use(HingeContext);
  const { status, stream } = useStore(monitor.state);
  const openSetup = () => navigation.navigate('AudioSetup');
  const notice = useMainNotice(app, openSetup);

  // The sheets leave the meters in view; Audio Setup covers them.
  const topScreen = useNavigationState(state => state.routes.at(-1)?.name);
  const showsLiveMeters = status === 'running' && topScreen !== 'AudioSetup';
  useEffect(() => {
    services.wakeLock.setEnabled(showsLiveMeters);
    return () => services.wakeLock.setEnabled(false);
  }, [services, showsLiveMeters]);

  const { canOpenSettings } = services.engine.capabilities;
  return (
    <SafeAreaView style={tw`flex-1 bg-page`}>
      <TopBar
        monitor={monitor}
        hinge={hinge}
        isExposed={topScreen === 'Main'}
        onOpenSetup={openSetup}
      />
      <MainLayout
        hinge={hinge}
        controller={controller}
        notice={notice}
        inputNumbers={stream ? getInputNumbers(stream) : undefined}
        onOpenPresets={() => navigation.navigate('Presets')}
        meterReplacement={
          status === 'permissionDenied' ? (
            <PermissionCard canOpenSettings={canOpenSettings} onRetry={monitor.connect} />
          ) : null
        }
        renderStereoImage={style => (
          <StereoImage
            app={app}
            onCheckPair={() => navigation.navigate('PairCheck')}
            style={style}
          />
        )}
      />
    </SafeAreaView>
  );
}
