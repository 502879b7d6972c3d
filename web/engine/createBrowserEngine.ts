import { createNanoEvents } from 'nanoevents';
import {
  type AudioEngine,
  DEFAULT_DEVICE_ID,
  type DeviceLossReason,
  type MicrophonePermission,
  type StartResult,
  type StreamInfo,
} from '../../src/api/engine/AudioEngine';
import { isStreamConnected } from '../../src/api/engine/deviceSelection';
import { decodeMeterFrame } from '../../src/api/meters/decodeMeterFrame';
import type { MeterFrame } from '../../src/api/meters/MeterFrame';
import { toParameterValues } from '../../src/api/processor/parameters';
import { DEFAULT_STATE } from '../../src/api/processor/ProcessorState';
import { AudioGraph, waitMs } from './AudioGraph';
import { type MediaDeviceSource, toDeviceList } from './deviceInfo';
import { DeviceWatcher } from './DeviceWatcher';
import { getPermission, observePermission, requestPermission } from './microphonePermission';
import type { WorkletSettings } from './workletMessages';

const POLL_INTERVAL_MS = 250;
const MAX_STALLED_POLL_COUNT = 8;
/** The output's 10 ms fade, plus the buffers that carry it to the device. */
const FADE_OUT_MS = 60;

interface EngineEvents {
  meter(frame: MeterFrame): void;
  deviceLost(reason: DeviceLossReason): void;
  deviceBack(): void;
  devicesChanged(): void;
  permissionChanged(permission: MicrophonePermission): void;
  selfMuted(): void;
}

/** The browser's engine. It lives as long as the page. */
export function createBrowserEngine(mediaDevices: MediaDeviceSource): AudioEngine {
  const events = createNanoEvents<EngineEvents>();
  const watcher = new DeviceWatcher(mediaDevices, handleDevicesChanged);
  let request = { inputId: DEFAULT_DEVICE_ID, outputId: DEFAULT_DEVICE_ID, inputChannelPair: 0 };
  let settings: WorkletSettings = {
    parameterValues: toParameterValues(DEFAULT_STATE),
    isOutputMuted: true,
    isPairAnalysisEnabled: false,
  };
  /** The graph that is opening or running. `stream` is set once it runs. */
  let graph: AudioGraph | null = null;
  let stream: StreamInfo | null = null;
  let previousGraphClosed = Promise.resolve();
  let isAwaitingDevice = false;
  let lastGraphTime = 0;
  let stalledPollCount = 0;

  function updateSettings(changes: Partial<WorkletSettings>) {
    settings = { ...settings, ...changes };
    graph?.setSettings(settings);
  }

  /** Mutes the current graph and gives it up. The caller closes it. */
  function detachGraph(): AudioGraph | null {
    const detached = graph;
    const wasAudible = !settings.isOutputMuted;
    updateSettings({ isOutputMuted: true });
    graph = null;
    stream = null;
    if (wasAudible) {
      events.emit('selfMuted');
    }
    return detached;
  }

  function handleLoss(reason: DeviceLossReason) {
    if (!stream) {
      // Closing a graph that is still opening makes its `start` fail.
      graph?.close();
      return;
    }
    detachGraph()?.close();
    isAwaitingDevice = true;
    events.emit('deviceLost', reason);
  }

  function handleDevicesChanged(infos: MediaDeviceInfo[]) {
    const wasAwaitingDevice = isAwaitingDevice;
    // A page cannot see where the system routes its streams, so every change counts as a reroute.
    if (stream) {
      handleLoss(isStreamConnected(stream, toDeviceList(infos)) ? 'routeChanged' : 'disconnected');
    }
    events.emit('devicesChanged');
    if (wasAwaitingDevice) {
      events.emit('deviceBack');
    }
  }

  function handleMeterFrame(values: Float32Array) {
    // While sound is on, frames pace the polling: they are frequent, and a hidden tab gets them too.
    if (!settings.isOutputMuted) {
      watcher.poll();
    }
    events.emit('meter', decodeMeterFrame(values));
  }

  function checkForStall() {
    const graphTime = graph?.currentTime ?? 0;
    stalledPollCount = stream && graphTime === lastGraphTime ? stalledPollCount + 1 : 0;
    lastGraphTime = graphTime;
    if (stalledPollCount >= MAX_STALLED_POLL_COUNT) {
      handleLoss('stalled');
    }
  }

  function stop(): Promise<void> {
    const wasRunning = stream !== null;
    const detached = detachGraph();
    isAwaitingDevice = false;
    if (wasRunning) {
      previousGraphClosed = waitMs(FADE_OUT_MS).then(() => detached?.close());
    } else {
      detached?.close();
    }
    return previousGraphClosed;
  }

  async function start(): Promise<StartResult> {
    const stopped = stop();
    const openingRequest = request;
    const opening: AudioGraph = new AudioGraph(
      mediaDevices,
      watcher,
      {
        onMeterFrame: values => graph === opening && handleMeterFrame(values),
        onLost: reason => (graph === opening ? handleLoss(reason) : opening.close()),
      },
      settings,
    );
    graph = opening;
    await stopped;

    // A browser captures two channels at most.
    const result =
      openingRequest.inputChannelPair > 0 ? 'channelsMissing' : await opening.open(openingRequest);
    if (graph !== opening) {
      return { status: 'superseded' };
    }
    if (typeof result === 'string') {
      graph = null;
      isAwaitingDevice = true;
      return { status: 'failed', reason: result };
    }
    stream = result;
    return { status: 'running', stream };
  }

  setInterval(() => {
    watcher.poll();
    checkForStall();
  }, POLL_INTERVAL_MS);
  void observePermission(permission => {
    if (permission === 'denied') {
      handleLoss('disconnected');
    }
    events.emit('permissionChanged', permission);
  });

  return {
    capabilities: {
      canSelectOutput: 'setSinkId' in AudioContext.prototype,
      sampleRates: [],
      bufferSizes: [],
      canOpenSettings: false,
      releasesInputInBackground: false,
    },
    getPermission,
    requestPermission: () => requestPermission(mediaDevices),
    listDevices: async () => toDeviceList(await watcher.enumerateDevices()),
    selectDevices(inputId, outputId, inputChannelPair) {
      request = { inputId, outputId, inputChannelPair };
    },
    selectFormat() {},
    start,
    stop,
    setParams: state => updateSettings({ parameterValues: toParameterValues(state) }),
    setOutputMuted: muted => updateSettings({ isOutputMuted: muted || !stream }),
    setPairAnalysisEnabled: enabled => updateSettings({ isPairAnalysisEnabled: enabled }),

    onMeter: listener => events.on('meter', listener),
    onDeviceLost: listener => events.on('deviceLost', listener),
    onDeviceBack: listener => events.on('deviceBack', listener),
    onDevicesChanged: listener => events.on('devicesChanged', listener),
    onPermissionChanged: listener => events.on('permissionChanged', listener),
    onSelfMuted: listener => events.on('selfMuted', listener),
  };
}
