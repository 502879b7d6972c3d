import type { InputNumbers } from '../processor/channelLabels';
import type { Session } from '../session/Session';
import {
  type AudioDevice,
  DEFAULT_DEVICE_ID,
  type DeviceList,
  type StreamInfo,
} from './AudioEngine';

export type DeviceIdentity = Pick<AudioDevice, 'id' | 'name' | 'kind'>;

export const SYSTEM_DEFAULT: DeviceIdentity = { id: DEFAULT_DEVICE_ID, name: '', kind: 'unknown' };

export function getSavedInput(session: Session): DeviceIdentity {
  const { inputDeviceId: id, inputDeviceName: name, inputDeviceKind: kind } = session;
  return { id, name, kind };
}

export function getSavedOutput(session: Session): DeviceIdentity {
  const { outputDeviceId: id, outputDeviceName: name, outputDeviceKind: kind } = session;
  return { id, name, kind };
}

export function getInputChanges({ id, name, kind }: DeviceIdentity): Partial<Session> {
  return { inputDeviceId: id, inputDeviceName: name, inputDeviceKind: kind, inputChannelPair: 0 };
}

export function getOutputChanges({ id, name, kind }: DeviceIdentity): Partial<Session> {
  return { outputDeviceId: id, outputDeviceName: name, outputDeviceKind: kind };
}

/**
 * Returns the current id of `saved`, or null if it is not connected. The id alone proves nothing:
 * systems change ids on replugging and reuse them for other devices.
 */
export function resolveDeviceId(saved: DeviceIdentity, devices: AudioDevice[]): string | null {
  if (saved.id === DEFAULT_DEVICE_ID) {
    return DEFAULT_DEVICE_ID;
  }
  const matches = devices.filter(({ name, kind }) => name === saved.name && kind === saved.kind);
  return (matches.find(({ id }) => id === saved.id) ?? matches[0])?.id ?? null;
}

export function isStreamConnected(
  { input, output }: StreamInfo,
  { inputs, outputs }: DeviceList,
): boolean {
  return resolveDeviceId(input, inputs) !== null && resolveDeviceId(output, outputs) !== null;
}

/** Returns the input numbers of each channel pair. An odd last channel is a pair with itself. */
export function listChannelPairs(channelCount: number): InputNumbers[] {
  return Array.from({ length: Math.ceil(channelCount / 2) }, (_, pair) => [
    2 * pair + 1,
    Math.min(2 * pair + 2, channelCount),
  ]);
}

export function getInputNumbers(stream: StreamInfo): InputNumbers {
  const firstNumber = 2 * stream.inputChannelPair + 1;
  return [firstNumber, firstNumber + stream.inputChannelCount - 1];
}
