import type { MicrophonePermission } from '../../src/api/engine/AudioEngine';
import type { MediaDeviceSource } from './deviceInfo';

function queryPermission(): Promise<PermissionStatus> {
  return navigator.permissions.query({ name: 'microphone' });
}

function toPermission({ state }: PermissionStatus): MicrophonePermission {
  return state === 'prompt' ? 'undetermined' : state;
}

export async function getPermission(): Promise<MicrophonePermission> {
  return toPermission(await queryPermission());
}

export async function observePermission(listener: (permission: MicrophonePermission) => void) {
  const status = await queryPermission();
  status.onchange = () => listener(toPermission(status));
}

/** A browser asks only when a capture starts, and not at all while there is no microphone. */
export async function requestPermission(
  mediaDevices: MediaDeviceSource,
): Promise<MicrophonePermission> {
  try {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    return (error as Error).name === 'NotAllowedError' ? 'denied' : 'undetermined';
  }
}
