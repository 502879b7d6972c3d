import type { Monitor, MonitorState } from '../engine/createMonitor';
import { getSavedInput, getSavedOutput, resolveDeviceId } from '../engine/deviceSelection';
import type { Session } from '../session/Session';
import type { Notice } from './Notice';

export const DISCONNECTED_TITLE = 'Audio device disconnected';

function getMissingDeviceText({ devices, lastStream }: MonitorState, session: Session): Notice {
  const input = getSavedInput(session);
  const output = getSavedOutput(session);
  if (resolveDeviceId(input, devices.inputs) === null) {
    return { title: DISCONNECTED_TITLE, advice: `Plug in ${input.name}.` };
  }
  if (resolveDeviceId(output, devices.outputs) === null) {
    return { title: DISCONNECTED_TITLE, advice: `Plug in ${output.name}.` };
  }
  return lastStream
    ? { title: DISCONNECTED_TITLE, advice: 'Plug it in again.' }
    : { title: 'No microphone found', advice: 'Plug one in and Twolobe will start.' };
}

/** Says why no stream is running. Without `openSetup`, notices offer no way to Audio Setup. */
export function getStatusNotice(
  monitorState: MonitorState,
  session: Session,
  actions: { connect: Monitor['connect']; openSetup?: () => void },
): Notice | null {
  const retry = { label: 'Try again', onPress: actions.connect };
  const setup = actions.openSetup && { label: 'Set up', onPress: actions.openSetup };

  switch (monitorState.status) {
    case 'running':
      return null;
    case 'opening':
    case 'suspended':
      return { title: 'Opening audio device…', advice: '' };
    case 'awaitingPermission':
      return { title: 'Waiting for the microphone', advice: 'Allow access when asked.' };
    case 'permissionDenied':
      return { title: 'No microphone access', advice: 'Twolobe cannot hear your input.' };
    case 'deviceMissing':
      return { ...getMissingDeviceText(monitorState, session), action: setup };
    case 'channelsMissing':
      return {
        title: 'This device lacks the chosen inputs',
        advice: 'Choose others.',
        action: setup,
      };
    case 'unsupportedFormat':
      return {
        title: 'Format not supported',
        advice: 'Use 8 to 384 kHz and up to 64 inputs.',
        action: setup,
      };
    case 'deviceBusy':
      return {
        title: 'Audio device is in use',
        advice: 'Another app is holding it.',
        action: retry,
      };
    case 'interrupted':
      return {
        title: 'Audio interrupted',
        advice: 'A call or another app took over.',
        action: retry,
      };
    case 'systemError':
      return { title: 'Audio device did not open', advice: 'Check its cable.', action: retry };
    case 'gestureRequired':
      return {
        title: 'Ready',
        advice: 'Your browser needs a tap to start audio.',
        action: { ...retry, label: 'Start' },
      };
  }
}
