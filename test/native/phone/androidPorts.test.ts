// Runs the Android ports' C++ and the Kotlin package app.twolobe.jni on a desktop JVM. Oboe and the
// classes that call Android are replaced by the fakes in jni/.
import path from 'node:path';
import { buildCMakeProject } from '../support/buildCMakeProject';
import { runCommand } from '../support/runCommand';
import { findJavaHome } from './support/findJavaHome';
import { listProjectFiles } from './support/projectFiles';

let javaArguments;

beforeAll(() => {
  const buildDirectory = buildCMakeProject(path.join(__dirname, 'jni'), 'phone/jni', {
    CMAKE_CXX_COMPILER: 'clang++-19',
    JAVA_HOME: findJavaHome(),
  });
  const jarPath = path.join(buildDirectory, 'harness.jar');
  const sources = listProjectFiles('android/*/twolobe/jni/*.kt', 'test/native/phone/jni/*.kt');
  runCommand('kotlinc', [...sources, '-Werror', '-include-runtime', '-d', jarPath]);
  javaArguments = ['-Xcheck:jni', `-Djava.library.path=${buildDirectory}`, '-jar', jarPath];
});

/** Runs harness commands in a new JVM and returns the printed lines. Fails on any JNI misuse. */
function runHarness(...commands) {
  const output = runCommand('java', [...javaArguments, ...commands]);
  expect(output).not.toMatch(/warning/i);
  return output.split('\n').filter(Boolean);
}

// The fake stream's default input has id 1, and its default output has id 2.
function addDevice(direction, { id, kind = 'USB', channelCount = 2, name = 'Interface' }) {
  return `addDevice ${direction} ${id} ${kind} ${channelCount} ${encodeURIComponent(name)}`;
}

function openStream({ channelCount = 2, inputId = '', outputId = '' } = {}) {
  return `open ${channelCount} ${inputId} ${outputId}`;
}

describe('devices', () => {
  test('inputs and outputs are listed separately', () => {
    const lines = runHarness(
      addDevice('output', { id: 8 }),
      addDevice('input', { id: 7, channelCount: 6 }),
      'listInputs',
      'listOutputs',
    );
    expect(lines).toEqual(['input 7 usb 6 Interface', 'output 8 usb 2 Interface']);
  });

  test.each([
    ['BUILT_IN', 'builtIn'],
    ['WIRED', 'wired'],
    ['USB', 'usb'],
    ['BLUETOOTH', 'bluetooth'],
    ['UNKNOWN', 'unknown'],
  ])('the kind %s arrives as %s', (kind, expectedKind) => {
    const lines = runHarness(addDevice('input', { id: 7, kind }), 'listInputs');
    expect(lines).toEqual([`input 7 ${expectedKind} 2 Interface`]);
  });

  test('an unreported channel count is absent', () => {
    const lines = runHarness(addDevice('input', { id: 7, channelCount: 0 }), 'listInputs');
    expect(lines).toEqual(['input 7 usb none Interface']);
  });

  test('a name with an emoji arrives as valid UTF-8', () => {
    const lines = runHarness(addDevice('output', { id: 8, name: 'Zoë’s 🎧' }), 'listOutputs');
    expect(lines).toEqual(['output 8 usb 2 Zoë’s 🎧']);
  });
});

describe('permission', () => {
  test.each(['GRANTED', 'DENIED', 'UNDETERMINED'])('%s arrives unchanged', permission => {
    const lines = runHarness(`setPermission ${permission}`, 'getPermission');
    expect(lines).toEqual([`permission ${permission.toLowerCase()}`]);
  });

  test('a request waits for the answer', () => {
    expect(runHarness('requestPermission')).toEqual(['system requestPermission']);
  });

  test('overlapping requests are each answered once', () => {
    const lines = runHarness(
      'requestPermission',
      'requestPermission',
      'onPermissionAnswered',
      'onPermissionAnswered',
    );
    expect(lines.filter(line => line === 'answered')).toHaveLength(2);
  });

  test('an answer for a destroyed port is dropped', () => {
    const lines = runHarness('requestPermission', 'destroyOldestPorts', 'onPermissionAnswered');
    expect(lines).toEqual(['system requestPermission']);
  });
});

describe('notifications', () => {
  test.each([
    ['onDevicesChanged', 'listener devicesChanged'],
    ['onDeviceRemoved 7', 'listener deviceRemoved 7'],
    ['onBecomingNoisy', 'listener lost disconnected'],
    ['onInterruptionBegan', 'listener lost interrupted'],
    ['onInterruptionEnded', 'listener interruptionEnded'],
  ])('%s reaches the listener', (command, expectedLine) => {
    expect(runHarness(command)).toEqual([expectedLine]);
  });

  test('a stream error reaches the listener', () => {
    expect(runHarness(openStream(), 'disconnectStream')).toContain('listener lost routeChanged');
  });

  test('a removed listener receives nothing', () => {
    expect(runHarness('removeListener', 'onDevicesChanged')).toEqual([]);
  });

  test('a new port keeps its listener when the old port is destroyed', () => {
    const lines = runHarness('createPorts', 'destroyOldestPorts', 'onDevicesChanged');
    expect(lines).toEqual(['listener devicesChanged']);
  });
});

describe('open', () => {
  test('begins the session, then opens the output, then the input', () => {
    const lines = runHarness(openStream()).filter(line => /^(system|stream)/.test(line));
    expect(lines).toEqual(['system beginSession', 'stream open output', 'stream open input']);
  });

  test('reports the granted rate and burst sizes', () => {
    expect(runHarness(openStream())).toContain('granted rate 48000 buffer 192 inputBurst 96');
  });

  test('uses the requested devices', () => {
    const lines = runHarness(
      addDevice('input', { id: 7 }),
      addDevice('output', { id: 8 }),
      openStream({ inputId: '7', outputId: '8' }),
    );
    expect(lines).toContain('route 7 8');
  });

  test.each([
    { available: 1, requested: 2, expected: 1 },
    { available: 8, requested: 2, expected: 2 },
    { available: 8, requested: 4, expected: 4 },
    { available: 5, requested: 6, expected: 5 },
    { available: 2, requested: 4, expected: 2 },
  ])(
    'opens $expected of $available input channels when $requested are requested',
    ({ available, requested, expected }) => {
      const lines = runHarness(
        addDevice('input', { id: 1, channelCount: available }),
        openStream({ channelCount: requested }),
      );
      expect(lines).toContain(`granted input 1 channels ${expected}`);
    },
  );

  test('opens a one-channel output with one channel', () => {
    const lines = runHarness(addDevice('output', { id: 2, channelCount: 1 }), openStream());
    expect(lines).toContain('granted output 2 channels 1');
  });

  test('requests unprocessed input only where it is supported', () => {
    expect(runHarness(openStream())).toContain('unprocessed false');
    expect(runHarness('supportUnprocessedInput', openStream())).toContain('unprocessed true');
  });

  test.each(['7', 'not-a-number'])('opens no input in place of the missing input %s', inputId => {
    const lines = runHarness(addDevice('input', { id: 1 }), openStream({ inputId }));
    expect(lines).toEqual(['system beginSession', 'stream open output', 'failed deviceMissing']);
  });

  test('fails if input and output have different sample rates', () => {
    expect(runHarness('setInputSampleRate 44100', openStream())).toContain(
      'failed unsupportedFormat',
    );
  });

  test('opens no stream if the session is refused', () => {
    expect(runHarness('refuseSession', openStream())).toEqual([
      'system beginSession',
      'failed deviceBusy',
    ]);
  });

  test('fails without crashing if Kotlin throws', () => {
    expect(runHarness('throwOnSession', openStream())).toEqual(['failed deviceBusy']);
  });
});

describe('latency', () => {
  test('is the 96 input frames plus the 384 output frames at 48 kHz', () => {
    expect(runHarness(openStream())).toContain('latency 0.010000');
  });

  test('is absent outside the low-latency path', () => {
    expect(runHarness('refuseLowLatencyInput', openStream())).toContain('latency none');
  });

  test('is absent for a Bluetooth output', () => {
    const lines = runHarness(addDevice('output', { id: 2, kind: 'BLUETOOTH' }), openStream());
    expect(lines).toContain('latency none');
  });
});

describe('close', () => {
  test('closes the stream before ending the session', () => {
    expect(runHarness(openStream(), 'close').slice(-2)).toEqual([
      'stream close',
      'system endSession',
    ]);
  });

  test('ends the session of a failed open', () => {
    expect(runHarness('refuseSession', openStream(), 'close')).toContain('system endSession');
  });

  test('does nothing if nothing is open', () => {
    expect(runHarness('close')).toEqual([]);
  });
});

describe('display', () => {
  test('a new listener receives the hinge that was reported earlier', () => {
    const lines = runHarness('onHingeChanged vertical 540 0 26.5 720', 'addHingeListener');
    expect(lines).toEqual(['hinge vertical 540 0 26.5 720']);
  });

  test('a listener receives each change', () => {
    const lines = runHarness(
      'addHingeListener',
      'onHingeChanged horizontal 0 420 673 0',
      'onHingeRemoved',
    );
    expect(lines).toEqual(['hinge none', 'hinge horizontal 0 420 673 0', 'hinge none']);
  });

  test('a removed listener receives no further change', () => {
    const lines = runHarness(
      'addHingeListener',
      'removeHingeListener',
      'onHingeChanged vertical 540 0 26 720',
    );
    expect(lines).toEqual(['hinge none']);
  });

  test('the wake lock reaches the system', () => {
    expect(runHarness('enableWakeLock', 'disableWakeLock')).toEqual([
      'system wakeLock true',
      'system wakeLock false',
    ]);
  });
});
