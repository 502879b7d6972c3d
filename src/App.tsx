import { DarkTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { AppState, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Hinge } from './api/hinge/HingeService';
import { loadStandaloneApp, type StandaloneApp } from './api/loadStandaloneApp';
import type { Services } from './api/Services';
import { colors, tw } from './components/theme';
import { AppContext, HingeContext } from './screens/AppContext';
import { AudioSetupScreen } from './screens/AudioSetupScreen';
import { MainScreen } from './screens/MainScreen';
import { PairCheckScreen } from './screens/PairCheckScreen';
import { PresetsScreen } from './screens/PresetsScreen';
import type { Routes } from './screens/routes';

const Stack = createNativeStackNavigator<Routes>();
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

/** Loads the app, starts its audio, and stops it on unmount. Returns null while loading. */
function useStandaloneApp({ engine, storage, hinge, wakeLock }: Services) {
  const [app, setApp] = useState<StandaloneApp | null>(null);

  useEffect(() => {
    const loading = loadStandaloneApp({ engine, storage, hinge, wakeLock });
    void loading.then(setApp);
    return () => void loading.then(loaded => loaded.dispose());
  }, [engine, storage, hinge, wakeLock]);

  useEffect(() => {
    void app?.monitor.connect();
    // iOS also reports 'inactive', under a system alert for example, while the app stays visible.
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        app?.setForeground(state === 'active');
      }
    });
    return () => subscription.remove();
  }, [app]);

  return app;
}

interface AppProps extends Services {
  /** Maps screens to browser history entries. The phone app has none. */
  linking?: LinkingOptions<Routes>;
}

export function App({ linking, ...services }: AppProps) {
  const app = useStandaloneApp(services);
  const [hinge, setHinge] = useState<Hinge | null>(null);
  useEffect(() => services.hinge.onHingeChanged(setHinge), [services.hinge]);

  return (
    <GestureHandlerRootView style={tw`flex-1 bg-page`}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        {app && (
          <AppContext value={app}>
            <HingeContext value={hinge}>
              <NavigationContainer
                theme={NAVIGATION_THEME}
                linking={linking}
                documentTitle={{ enabled: false }}
              >
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Main" component={MainScreen} />
                  <Stack.Screen name="AudioSetup" component={AudioSetupScreen} />
                  <Stack.Group
                    screenOptions={{ presentation: 'transparentModal', animation: 'fade' }}
                  >
                    <Stack.Screen name="Presets" component={PresetsScreen} />
                    <Stack.Screen name="PairCheck" component={PairCheckScreen} />
                  </Stack.Group>
                </Stack.Navigator>
              </NavigationContainer>
            </HingeContext>
          </AppContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
