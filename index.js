// The phone entry point: builds the real services and passes them to App.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativeDisplayServices } from './src/api/native/createNativeDisplayServices';
import { createNativeEngine } from './src/api/native/createNativeEngine';
import NativeTwolobe from './src/api/native/NativeTwolobe';
import { createDeviceStorage } from './src/api/storage/createDeviceStorage';
import { createInProcessLock } from './src/api/storage/createInProcessLock';
import { App } from './src/App';

const services = {
  engine: createNativeEngine(NativeTwolobe),
  storage: createDeviceStorage(createInProcessLock()),
  ...createNativeDisplayServices(NativeTwolobe),
};

function PhoneApp() {
  return <App {...services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
