import { createStore } from 'zustand/vanilla';
import type { SessionStore } from '../session/loadSession';
import type { Session } from '../session/Session';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import type {
  AudioEngine,
  DeviceList,
  DeviceLossReason,
  MicrophonePermission,
  StartFailure,
  StartResult,
  StreamInfo,
} from './AudioEngine';
import { getSavedInput, getSavedOutput, resolveDeviceId } from './deviceSelection';

/** After this many streams in a row were lost before their first frame, reopening needs a tap. */
const MAX_EMPTY_STREAM_COUNT = 5;

export type MonitorStatus =
  | 'opening'
  | 'awaitingPermission'
  | 'running'
  /** Closed because the app is muted and in the background. */
  | 'suspended'
  | 'interrupted'
  | StartFailure;

const NON_RETRYABLE_STATUSES: MonitorStatus[] = [
  'opening',
  'awaitingPermission',
  'running',
  'permissionDenied',
];

export interface MonitorState {
  status: MonitorStatus;
  /** Null unless `status` is 'running'. */
  stream: StreamInfo | null;
  /** The running stream, or else the last one that ran. */
  lastStream: StreamInfo | null;
  devices: DeviceList;
  isOutputMuted: boolean;
}

/** Keeps an engine open on the session's devices: when to open, reopen and give up. */
export interface Monitor {
  state: ReadonlyStore<MonitorState>;
  /** Opens or reopens the devices, muted. Of overlapping calls the last one wins. */
  connect(): Promise<void>;
  /** Stores new devices or a new format and reopens. */
  changeSetup(changes: Partial<Session>): Promise<void>;
  setOutputMuted(muted: boolean): void;
  setForeground(isForeground: boolean): void;
  dispose(): void;
}

export function createMonitor(engine: AudioEngine, session: SessionStore): Monitor {
  const state = createStore<MonitorState>(() => ({
    status: 'opening',
    stream: null,
    lastStream: null,
    devices: { inputs: [], outputs: [] },
    isOutputMuted: true,
  }));
  let latestAttempt = 0;
  let deviceEventCount = 0;
  let emptyStreamCount = 0;
  let isInBackground = false;

  const getStatus = () => state.getState().status;
  const mustReleaseInput = () => isInBackground && engine.capabilities.releasesInputInBackground;

  function setClosed(status: Exclude<MonitorStatus, 'running'>) {
    state.setState({ status, stream: null, isOutputMuted: true });
  }

  function stopEngine(status: Exclude<MonitorStatus, 'running'>) {
    latestAttempt += 1;
    setClosed(status);
    void engine.stop();
  }

  async function refreshDevices() {
    const devices = await engine.listDevices();
    state.setState({ devices });
    return devices;
  }

  async function obtainPermission(isCurrent: () => boolean) {
    const permission = await engine.getPermission();
    if (permission !== 'undetermined' || !isCurrent()) {
      return permission;
    }
    setClosed('awaitingPermission');
    const answer = await engine.requestPermission();
    if (isCurrent()) {
      setClosed('opening');
    }
    return answer;
  }

  async function startEngine(isCurrent: () => boolean): Promise<StartResult> {
    const permission = await obtainPermission(isCurrent);
    const devices = await refreshDevices();
    if (!isCurrent()) {
      return { status: 'superseded' };
    }
    const saved = session.state.getState();
    const inputId = resolveDeviceId(getSavedInput(saved), devices.inputs);
    const outputId = resolveDeviceId(getSavedOutput(saved), devices.outputs);
    if (permission === 'denied' || inputId === null || outputId === null) {
      await engine.stop();
      const reason = permission === 'denied' ? 'permissionDenied' : 'deviceMissing';
      return { status: 'failed', reason };
    }
    engine.selectDevices(inputId, outputId, saved.inputChannelPair);
    engine.selectFormat({ sampleRate: saved.sampleRate, bufferFrames: saved.bufferFrames });
    return engine.start();
  }

  async function connect(): Promise<void> {
    if (mustReleaseInput()) {
      return stopEngine('suspended');
    }
    const attempt = ++latestAttempt;
    const isCurrent = () => attempt === latestAttempt;
    const deviceEventCountAtStart = deviceEventCount;
    engine.setOutputMuted(true);
    setClosed('opening');

    const result = await startEngine(isCurrent).catch((): StartResult => ({
      status: 'failed',
      reason: 'systemError',
    }));
    if (!isCurrent() || result.status === 'superseded') {
      return;
    }
    if (result.status === 'running') {
      state.setState({ status: 'running', stream: result.stream, lastStream: result.stream });
    } else if (result.reason !== 'permissionDenied' && deviceEventCount > deviceEventCountAtStart) {
      await connect();
    } else {
      setClosed(result.reason);
    }
  }

  function handleLoss(reason: DeviceLossReason) {
    emptyStreamCount += 1;
    if (reason === 'interrupted') {
      // Reopening now would take the audio back from the call or app that took it.
      latestAttempt += 1;
      setClosed('interrupted');
    } else if (emptyStreamCount > MAX_EMPTY_STREAM_COUNT) {
      stopEngine('systemError');
    } else {
      void connect();
    }
  }

  function retryIfFailed() {
    if (!NON_RETRYABLE_STATUSES.includes(getStatus())) {
      void connect();
    }
  }

  function handleDevicesChanged() {
    deviceEventCount += 1;
    emptyStreamCount = 0;
    void refreshDevices();
    if (getStatus() !== 'interrupted') {
      retryIfFailed();
    }
  }

  function handlePermission(permission: MicrophonePermission) {
    if (permission === 'granted' && getStatus() === 'permissionDenied') {
      void connect();
    } else if (permission === 'denied') {
      stopEngine('permissionDenied');
    }
  }

  const subscriptions = [
    engine.onDeviceLost(handleLoss),
    engine.onDeviceBack(retryIfFailed),
    engine.onDevicesChanged(handleDevicesChanged),
    engine.onPermissionChanged(handlePermission),
    engine.onSelfMuted(() => state.setState({ isOutputMuted: true })),
    engine.onMeter(() => {
      emptyStreamCount = 0;
    }),
  ];

  return {
    state,
    connect,
    changeSetup(changes) {
      void session.update(changes);
      return connect();
    },
    setOutputMuted(muted) {
      if (getStatus() === 'running') {
        engine.setOutputMuted(muted);
        state.setState({ isOutputMuted: muted });
      }
    },
    setForeground(isForeground) {
      // Android reports its own permission prompt as the app going to the background.
      isInBackground = !isForeground && getStatus() !== 'awaitingPermission';
      if (isForeground) {
        retryIfFailed();
        void engine.getPermission().then(handlePermission);
      } else if (
        mustReleaseInput() &&
        state.getState().isOutputMuted &&
        getStatus() !== 'permissionDenied'
      ) {
        stopEngine('suspended');
      }
    },
    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      stopEngine('suspended');
    },
  };
}
