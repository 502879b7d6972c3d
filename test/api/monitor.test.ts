import fc from 'fast-check';
import { getInputChanges } from '../../src/api/engine/deviceSelection';
import { INTERFACE, MICROPHONE } from '../support/createScriptedEngine';
import { flushPromises, launchApp } from '../support/launchApp';

const getStatus = ({ monitor }) => monitor.state.getState().status;

async function launchAudibleOnInterface() {
  const app = await launchApp();
  await app.monitor.changeSetup(getInputChanges(INTERFACE));
  app.monitor.setOutputMuted(false);
  return app;
}

async function setInputs({ script }, ...inputs) {
  script.setDevices({ inputs });
  await flushPromises();
}

describe('devices', () => {
  test('a chosen device is not replaced when it is unplugged', async () => {
    const app = await launchAudibleOnInterface();
    await setInputs(app, MICROPHONE);
    expect(getStatus(app)).toBe('deviceMissing');
    expect(app.script.stream).toBeNull();
  });

  test('a device that returns under a new id resumes muted', async () => {
    const app = await launchAudibleOnInterface();
    await setInputs(app, MICROPHONE);
    await setInputs(app, MICROPHONE, { ...INTERFACE, id: 'new-id' });
    expect(app.script).toMatchObject({ stream: { input: { id: 'new-id' } }, isOutputMuted: true });
  });

  test('another device that takes over the saved id is not opened', async () => {
    const app = await launchAudibleOnInterface();
    await setInputs(app, { ...MICROPHONE, id: INTERFACE.id });
    expect(getStatus(app)).toBe('deviceMissing');
  });

  test('a saved device missing at launch stays saved', async () => {
    const { storage, script } = await launchAudibleOnInterface();
    await flushPromises();
    const app = await launchApp({ storage, devices: { ...script.devices, inputs: [MICROPHONE] } });
    expect(getStatus(app)).toBe('deviceMissing');
    expect(JSON.parse(storage.items.get('session')).inputDeviceId).toBe(INTERFACE.id);
  });

  test('a new system default is followed, muted and with a notice', async () => {
    const app = await launchApp();
    app.monitor.setOutputMuted(false);
    await setInputs(app, MICROPHONE);
    expect(app.script).toMatchObject({ stream: { input: MICROPHONE }, isOutputMuted: true });
    expect(app.notices.current.getState().title).toBe('Audio device disconnected');
  });

  test('100 losses and returns leave the stream muted and the settings intact', async () => {
    const app = await launchAudibleOnInterface();
    app.parameters.setParameters({ mode: 'decode', sideGainDb: -3 });
    for (let count = 0; count < 100; count++) {
      app.monitor.setOutputMuted(false);
      await setInputs(app, MICROPHONE);
      await setInputs(app, MICROPHONE, INTERFACE);
    }
    expect(app.script).toMatchObject({
      stream: { input: INTERFACE },
      isOutputMuted: true,
      params: { mode: 'decode', sideGainDb: -3 },
    });
  });

  test('however changes and unplugs interleave, the last choice ends up open', async () => {
    const arbitraryAction = fc.tuple(
      fc.constantFrom('unplug', 'replug', INTERFACE, MICROPHONE),
      fc.nat(12),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(arbitraryAction), async actions => {
        const app = await launchAudibleOnInterface();
        let chosenDevice = INTERFACE;
        for (const [action, microtaskCount] of [...actions, ['replug', 0]]) {
          if (typeof action === 'string') {
            app.script.setDevices({
              inputs: action === 'unplug' ? [MICROPHONE] : [INTERFACE, MICROPHONE],
            });
          } else {
            chosenDevice = action;
            void app.monitor.changeSetup(getInputChanges(action));
          }
          for (let count = 0; count < microtaskCount; count++) {
            await Promise.resolve();
          }
        }
        await flushPromises();
        expect(app.script.stream.input).toBe(chosenDevice);
        expect(app.monitor.state.getState().stream).toBe(app.script.stream);
      }),
      { numRuns: 300 },
    );
  });

  test('streams that keep dying before their first frame are not reopened for ever', async () => {
    const app = await launchApp();
    for (let count = 0; count < 6; count++) {
      app.script.loseStream('stalled');
      await flushPromises();
    }
    expect(getStatus(app)).toBe('systemError');
  });
});

describe('interruptions', () => {
  test('a device change does not take the audio back', async () => {
    const app = await launchAudibleOnInterface();
    app.script.loseStream('interrupted');
    app.script.emit('onDevicesChanged');
    await flushPromises();
    expect(getStatus(app)).toBe('interrupted');
  });

  test.each([
    ['its end', app => app.script.emit('onDeviceBack')],
    ['a return to the app', app => app.setForeground(true)],
  ])('%s resumes the stream, muted', async (_name, resume) => {
    const app = await launchAudibleOnInterface();
    app.script.loseStream('interrupted');
    resume(app);
    await flushPromises();
    expect(app.monitor.state.getState()).toMatchObject({ status: 'running', isOutputMuted: true });
  });
});

describe('in the background', () => {
  test('audible monitoring goes on', async () => {
    const app = await launchAudibleOnInterface();
    app.setForeground(false);
    expect(app.script.isOutputMuted).toBe(false);
  });

  test('a muted app releases the microphone until it returns', async () => {
    const app = await launchApp();
    app.setForeground(false);
    expect(app.script.stream).toBeNull();
    app.setForeground(true);
    await flushPromises();
    expect(getStatus(app)).toBe('running');
  });

  test('a lost stream is not reopened', async () => {
    const app = await launchAudibleOnInterface();
    app.setForeground(false);
    await setInputs(app, MICROPHONE);
    await setInputs(app, INTERFACE);
    expect(app.script.stream).toBeNull();
  });
});

describe('permission', () => {
  test('is checked again on return to the app', async () => {
    const app = await launchApp({ permission: 'undetermined', promptAnswer: 'denied' });
    expect(getStatus(app)).toBe('permissionDenied');
    app.setForeground(false);
    app.script.permission = 'granted';
    app.setForeground(true);
    await flushPromises();
    expect(getStatus(app)).toBe('running');
  });

  test('a prompt that backgrounds the app still leads to a stream', async () => {
    let answerPrompt;
    const promptAnswer = new Promise(resolve => (answerPrompt = resolve));
    const app = await launchApp({ permission: 'undetermined', promptAnswer });
    app.setForeground(false);
    answerPrompt('granted');
    await flushPromises();
    expect(getStatus(app)).toBe('running');
  });
});
