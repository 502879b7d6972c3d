import type { DeviceIdentity } from '../../src/api/engine/deviceSelection';
import type { MediaDeviceSource } from '../../web/engine/deviceInfo';
import { createDemoScene } from './createDemoScene';
import type { DemoSettingsStore } from './DemoSettings';

export const DEMO_PAIR: DeviceIdentity = { id: 'demo-pair', name: 'Demo pair', kind: 'unknown' };

const DEMO_PAIR_INFO = {
  kind: 'audioinput',
  deviceId: DEMO_PAIR.id,
  groupId: DEMO_PAIR.id,
  label: DEMO_PAIR.name,
} as MediaDeviceInfo;

/** Returns the real devices plus the demo pair, which the engine captures like any microphone. */
export function addDemoPair(real: MediaDevices, settings: DemoSettingsStore): MediaDeviceSource {
  let destination: MediaStreamAudioDestinationNode | undefined;

  function captureDemoPair(): MediaStream {
    if (!destination) {
      const context = new AudioContext();
      destination = new MediaStreamAudioDestinationNode(context);
      createDemoScene(context, settings).connect(destination);
      // A context created before the first click or key press starts suspended.
      for (const eventName of ['pointerup', 'keydown']) {
        window.addEventListener(eventName, () => context.resume(), { capture: true });
      }
    }
    return destination.stream.clone();
  }

  return {
    addEventListener: real.addEventListener.bind(real),
    async enumerateDevices() {
      const infos = await real.enumerateDevices();
      return settings.getState().isUnplugged ? infos : [...infos, DEMO_PAIR_INFO];
    },
    async getUserMedia(constraints) {
      const { deviceId } = constraints?.audio as { deviceId?: { exact: string } };
      return deviceId?.exact === DEMO_PAIR.id && !settings.getState().isUnplugged
        ? captureDemoPair()
        : real.getUserMedia(constraints);
    },
  };
}
