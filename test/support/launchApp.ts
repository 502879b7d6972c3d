import { loadStandaloneApp } from '../../src/api/loadStandaloneApp';
import { createTestServices } from './createTestServices';

/** Lets every pending promise settle. Requires Jest's fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the app without its screens, on the scripted engine. */
export async function launchApp(options) {
  const { services, script, storage } = createTestServices(options);
  const app = await loadStandaloneApp(services);
  void app.monitor.connect();
  await flushPromises();
  return { ...app, ...app.controller, script, storage };
}
