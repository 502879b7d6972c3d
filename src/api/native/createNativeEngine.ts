import { createNanoEvents } from 'nanoevents';
import {
  type AudioEngine,
  DEFAULT_DEVICE_ID,
  type DeviceList,
  type DeviceLossReason,
  type MicrophonePermission,
  type StartResult,
} from '../engine/AudioEngine';
import { decodeMeterFrame } from '../meters/decodeMeterFrame';
import { toParameterValues } from '../processor/parameters';
import type { Spec, StartRequest } from './NativeTwolobe';
import { toUnsubscribe } from './toUnsubscribe';

/** The phone's engine. The casts narrow strings that engine/bridge/JsTypes.cpp writes. */
export function createNativeEngine(module: Spec): AudioEngine {
  // A phone ends the app when a permission is revoked, so only our own request can change it.
  const events = createNanoEvents<{ permission(permission: MicrophonePermission): void }>();
  let request: StartRequest = {
    inputId: DEFAULT_DEVICE_ID,
    outputId: DEFAULT_DEVICE_ID,
    inputChannelPair: 0,
    sampleRate: null,
    bufferFrames: null,
  };

  return {
    capabilities: {
      ...module.getCapabilities(),
      canOpenSettings: true,
      releasesInputInBackground: true,
    },
    getPermission: () => module.getPermission() as Promise<MicrophonePermission>,
    async requestPermission() {
      const permission = (await module.requestPermission()) as MicrophonePermission;
      events.emit('permission', permission);
      return permission;
    },
    listDevices: () => module.listDevices() as Promise<DeviceList>,
    selectDevices(inputId, outputId, inputChannelPair) {
      request = { ...request, inputId, outputId, inputChannelPair };
    },
    selectFormat(format) {
      request = { ...request, ...format };
    },
    start: () => module.start(request) as Promise<StartResult>,
    stop: () => module.stop(),
    setParams: state => module.setParameters(toParameterValues(state)),
    setOutputMuted: muted => module.setOutputMuted(muted),
    setPairAnalysisEnabled: enabled => module.setPairAnalysisEnabled(enabled),

    onMeter: listener =>
      toUnsubscribe(module.onMeter(values => listener(decodeMeterFrame(values)))),
    onDeviceLost: listener =>
      toUnsubscribe(module.onDeviceLost(reason => listener(reason as DeviceLossReason))),
    onDeviceBack: listener => toUnsubscribe(module.onDeviceBack(listener)),
    onDevicesChanged: listener => toUnsubscribe(module.onDevicesChanged(listener)),
    onSelfMuted: listener => toUnsubscribe(module.onSelfMuted(listener)),
    onPermissionChanged: listener => events.on('permission', listener),
  };
}
