import { createStore } from 'zustand/vanilla';
import { getInputChanges, SYSTEM_DEFAULT } from '../src/api/engine/deviceSelection';
import { createBriefNotices } from '../src/api/notices/createBriefNotices';
import { DEFAULT_STATE } from '../src/api/processor/ProcessorState';
import { loadSession } from '../src/api/session/loadSession';
import type { KeyValueStorage } from '../src/api/storage/KeyValueStorage';
import { DEMO_PAIR } from './demo/addDemoPair';

/**
 * Switches between the demo pair and the microphone from outside the app, by rewriting the stored
 * session and launching the app again. A first run gets Decode, on a microphone if there is one.
 */
export async function createInputSwitch(storage: KeyValueStorage) {
  const isFirstRun = (await storage.getItem('session')) === null;
  const session = await loadSession(storage, createBriefNotices());
  const storeInput = (isDemo: boolean) =>
    session.update(getInputChanges(isDemo ? DEMO_PAIR : SYSTEM_DEFAULT));
  if (isFirstRun) {
    const devices = await navigator.mediaDevices.enumerateDevices();
    await storeInput(!devices.some(({ kind }) => kind === 'audioinput'));
    await session.update({ lastState: { ...DEFAULT_STATE, mode: 'decode' } });
  }

  const state = createStore(() => ({
    isDemo: session.state.getState().inputDeviceId === DEMO_PAIR.id,
    launchCount: 0,
  }));
  return {
    state,
    /** The app's storage. It also follows a choice made in Audio Setup. */
    storage: {
      ...storage,
      setItem(key, value) {
        if (key === 'session') {
          state.setState({ isDemo: JSON.parse(value).inputDeviceId === DEMO_PAIR.id });
        }
        return storage.setItem(key, value);
      },
    } satisfies KeyValueStorage,
    async selectInput(isDemo: boolean) {
      await storeInput(isDemo);
      state.setState(({ launchCount }) => ({ isDemo, launchCount: launchCount + 1 }));
    },
  };
}

export type InputSwitch = Awaited<ReturnType<typeof createInputSwitch>>;
