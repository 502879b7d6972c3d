import type { AudioDevice, DeviceKind, DeviceList } from '../../src/api/engine/AudioEngine';

/** The part of `navigator.mediaDevices` that the engine uses. */
export type MediaDeviceSource = Pick<
  MediaDevices,
  'enumerateDevices' | 'getUserMedia' | 'addEventListener'
>;

/** Entries that stand for another device. The id is empty while permission is missing. */
const ALIAS_IDS = ['', 'default', 'communications'];

/** A browser tells a device's kind only through its label. */
function getDeviceKind(label: string): DeviceKind {
  if (/bluetooth|airpods/i.test(label)) {
    return 'bluetooth';
  }
  return /speaker/i.test(label) ? 'builtIn' : 'unknown';
}

export function toAudioDevice({
  deviceId,
  label,
}: Pick<MediaDeviceInfo, 'deviceId' | 'label'>): AudioDevice {
  return { id: deviceId, name: label, kind: getDeviceKind(label), channelCount: null };
}

function listPhysical(infos: MediaDeviceInfo[], kind: MediaDeviceKind): MediaDeviceInfo[] {
  return infos.filter(info => info.kind === kind && !ALIAS_IDS.includes(info.deviceId));
}

export function toDeviceList(infos: MediaDeviceInfo[]): DeviceList {
  return {
    inputs: listPhysical(infos, 'audioinput').map(toAudioDevice),
    outputs: listPhysical(infos, 'audiooutput').map(toAudioDevice),
  };
}

/** Returns the device behind the 'default' entry, if its group identifies exactly one. */
export function findDefaultDevice(infos: MediaDeviceInfo[], kind: MediaDeviceKind) {
  const alias = infos.find(info => info.kind === kind && info.deviceId === 'default');
  const group = listPhysical(infos, kind).filter(info => info.groupId === alias?.groupId);
  return group.length === 1 ? group[0] : undefined;
}
