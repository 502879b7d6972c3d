// The development entry point: the real browser engine, with a demo pair and a fake hinge passed in.
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Services } from '../src/api/Services';
import { App } from '../src/App';
import { tw } from '../src/components/theme';
import { createBrowserStorage } from '../web/createBrowserStorage';
import { createBrowserWakeLock } from '../web/createBrowserWakeLock';
import { createBrowserEngine } from '../web/engine/createBrowserEngine';
import { linking } from '../web/linking';
import { mountComponent } from '../web/mountComponent';
import '../web/page.css';
import { registerFonts } from '../web/registerFonts';
import { createFakeHinge } from './createFakeHinge';
import { createInputSwitch } from './createInputSwitch';
import { addDemoPair } from './demo/addDemoPair';
import { createDemoSettings } from './demo/DemoSettings';
import { DevPanel } from './DevPanel';

const demoSettings = createDemoSettings();
const fakeHinge = createFakeHinge();
const inputSwitch = await createInputSwitch(createBrowserStorage());

const services: Services = {
  engine: {
    ...createBrowserEngine(addDemoPair(navigator.mediaDevices, demoSettings)),
    // The demo pair needs no permission. A real microphone still asks, or fails, when it opens.
    getPermission: async () => 'granted',
  },
  storage: inputSwitch.storage,
  hinge: fakeHinge.service,
  wakeLock: createBrowserWakeLock(),
};

function DevApp() {
  const launchCount = useStore(inputSwitch.state, state => state.launchCount);
  return (
    <View style={tw`flex-1`}>
      <App key={launchCount} {...services} linking={linking} />
      <DevPanel demoSettings={demoSettings} inputSwitch={inputSwitch} fakeHinge={fakeHinge} />
    </View>
  );
}

registerFonts();
mountComponent(DevApp, document.getElementById('root') as HTMLElement);
