import { createNanoEvents } from 'nanoevents';
import { createMeterFrame } from './createMeterFrame';

export const INTERFACE = { id: 'interface', name: 'Interface', kind: 'usb', channelCount: 5 };
export const MICROPHONE = {
  id: 'microphone',
  name: 'Microphone',
  kind: 'builtIn',
  channelCount: 1,
};
export const HEADPHONES = { id: 'headphones', name: 'Headphones', kind: 'wired', channelCount: 2 };
export const SPEAKER = { id: 'speaker', name: 'Speaker', kind: 'builtIn', channelCount: 1 };

const EVENT_NAMES = [
  'onMeter',
  'onDeviceLost',
  'onDeviceBack',
  'onDevicesChanged',
  'onPermissionChanged',
  'onSelfMuted',
];

/**
 * An AudioEngine without audio. `script` plays the system: it holds what the engine received, and
 * changes devices and emits frames. The first device of each list is the default.
 */
export function createScriptedEngine() {
  const events = createNanoEvents();
  let request = { inputId: '', outputId: '', pair: 0, sampleRate: null };
  let latestRequestId = 0;
  let isAwaitingDevice = false;

  const findDevice = (devices, id) => devices.find(device => id === '' || device.id === id);
  const findInput = () => findDevice(script.devices.inputs, request.inputId);
  const findOutput = () => findDevice(script.devices.outputs, request.outputId);

  function closeStream() {
    const wasAudible = !script.isOutputMuted;
    Object.assign(script, { stream: null, isOutputMuted: true });
    isAwaitingDevice = false;
    if (wasAudible) {
      events.emit('onSelfMuted');
    }
  }

  function getStartFailure() {
    if (script.permission !== 'granted') {
      return 'permissionDenied';
    }
    if (!findInput() || !findOutput()) {
      return 'deviceMissing';
    }
    return findInput().channelCount <= 2 * request.pair ? 'channelsMissing' : script.startFailure;
  }

  const script = {
    devices: { inputs: [INTERFACE, MICROPHONE], outputs: [HEADPHONES, SPEAKER] },
    permission: 'granted',
    promptAnswer: 'granted',
    startFailure: null,
    /** `start` waits for this, so a test can make the open slow. */
    opened: Promise.resolve(),
    stream: null,
    params: null,
    isOutputMuted: true,
    isPairAnalysisEnabled: false,
    emit: (name, payload) => events.emit(name, payload),
    loseStream(reason) {
      closeStream();
      isAwaitingDevice = true;
      events.emit('onDeviceLost', reason);
    },
    setDevices(changes) {
      const wasAwaitingDevice = isAwaitingDevice;
      script.devices = { ...script.devices, ...changes };
      const { stream } = script;
      if (stream && (stream.input !== findInput() || stream.output !== findOutput())) {
        script.loseStream('disconnected');
      }
      events.emit('onDevicesChanged');
      if (wasAwaitingDevice) {
        events.emit('onDeviceBack');
      }
    },
    emitFrames(seconds, overrides) {
      for (let count = 0; count < Math.round(30 * seconds); count++) {
        events.emit('onMeter', createMeterFrame(overrides));
      }
    },
  };

  const engine = {
    ...Object.fromEntries(EVENT_NAMES.map(name => [name, listener => events.on(name, listener)])),
    capabilities: {
      canSelectOutput: true,
      sampleRates: [44_100, 48_000, 96_000],
      bufferSizes: [],
      canOpenSettings: true,
      releasesInputInBackground: true,
    },
    getPermission: async () => script.permission,
    requestPermission: async () => (script.permission = await script.promptAnswer),
    listDevices: async () => script.devices,
    selectDevices: (inputId, outputId, pair) => (request = { ...request, inputId, outputId, pair }),
    selectFormat: format => (request = { ...request, ...format }),
    setParams: params => (script.params = params),
    setOutputMuted: muted => (script.isOutputMuted = muted || !script.stream),
    setPairAnalysisEnabled: enabled => (script.isPairAnalysisEnabled = enabled),
    async stop() {
      latestRequestId += 1;
      closeStream();
    },
    async start() {
      const requestId = ++latestRequestId;
      closeStream();
      await script.opened;
      if (requestId !== latestRequestId) {
        return { status: 'superseded' };
      }
      const reason = getStartFailure();
      if (reason) {
        isAwaitingDevice = true;
        return { status: 'failed', reason };
      }
      script.stream = {
        input: findInput(),
        output: findOutput(),
        inputChannelPair: request.pair,
        inputChannelCount: Math.min(2, findInput().channelCount - 2 * request.pair),
        outputChannelCount: findOutput().channelCount,
        // Like many devices, this one grants less than its highest listed rate.
        sampleRate: Math.min(48_000, request.sampleRate ?? 48_000),
        bufferFrames: 128,
        latencySeconds: 0.009,
      };
      return { status: 'running', stream: script.stream };
    },
  };
  return { engine, script };
}
