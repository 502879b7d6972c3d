import { commitEdit } from '../../src/api/processor/ParameterController';
import { DEFAULT_STATE } from '../../src/api/processor/ProcessorState';
import { DEFAULT_SESSION } from '../../src/api/session/Session';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { flushPromises, launchApp } from '../support/launchApp';
import format1 from './fixtures/format1.json';

const NEWER_STATE = { schemaVersion: 2, width: 0.5 };
const createStorage = changes =>
  createMemoryStorage({ session: JSON.stringify({ ...format1.session, ...changes }) });
const readStored = storage => JSON.parse(storage.items.get('session'));

test('the last state is restored at launch, and output mute is not', async () => {
  const { storage, parameters, monitor } = await launchApp();
  monitor.setOutputMuted(false);
  commitEdit(parameters, { mode: 'decode', sideGainDb: -3 });
  await flushPromises();
  const { script } = await launchApp({ storage });
  expect(script).toMatchObject({ params: { mode: 'decode', sideGainDb: -3 }, isOutputMuted: true });
});

test('a bad lastState gives the defaults and a notice, and keeps the devices', async () => {
  const { session, notices } = await launchApp({
    storage: createStorage({ lastState: NEWER_STATE }),
  });
  expect(session.state.getState()).toEqual({ ...format1.session, lastState: DEFAULT_STATE });
  expect(notices.current.getState().title).toBe('Saved settings could not be read');
});

test('a lastState from a newer version is replaced only after the user edits', async () => {
  const { storage, session, parameters } = await launchApp({
    storage: createStorage({ lastState: NEWER_STATE }),
  });
  await session.update({ midPattern: 'omni' });
  expect(readStored(storage).lastState).toEqual(NEWER_STATE);
  commitEdit(parameters, { link: true });
  await flushPromises();
  expect(readStored(storage).lastState).toEqual({ ...DEFAULT_STATE, link: true });
});

test.each(['{broken', '[]', 'null'])(
  'a stored value of %s gives the defaults and a notice',
  async text => {
    const { session, notices } = await launchApp({
      storage: createMemoryStorage({ session: text }),
    });
    expect(session.state.getState()).toEqual(DEFAULT_SESSION);
    expect(notices.current.getState()).not.toBeNull();
  },
);

test('after a failed read, a change does not overwrite the other settings with defaults', async () => {
  const storage = createStorage();
  storage.failures.read = true;
  const { session } = await launchApp({ storage });
  await session.update({ midPattern: 'omni' });
  storage.failures.read = false;
  await session.update({ sideSensitivityDb: 1 });
  expect(readStored(storage)).toEqual({
    ...format1.session,
    midPattern: 'omni',
    sideSensitivityDb: 1,
  });
});

test('a failed write keeps the value in use and says so', async () => {
  const { storage, session, notices } = await launchApp();
  storage.failures.write = true;
  await session.update({ midPattern: 'omni' });
  expect(session.state.getState().midPattern).toBe('omni');
  expect(notices.current.getState().title).toBe('Settings could not be saved');
});
