import type { StreamInfo } from '../engine/AudioEngine';
import { getInputNumbers } from '../engine/deviceSelection';
import { getDecodeInputs, type InputNumbers, type Routing } from '../processor/channelLabels';
import type { InputFaults } from './createInputDiagnosis';
import type { Notice } from './Notice';

/** The notice for a frame's `monoDetected` flag, in the app and in a plugin. */
export function getMonoNotice({ mode, swapLR }: Routing, inputNumbers: InputNumbers): Notice {
  if (mode !== 'decode') {
    return { title: 'Input is mono', advice: 'Side has nothing to work on. Use a stereo source.' };
  }
  const { sideInput } = getDecodeInputs(swapLR, inputNumbers);
  return {
    title: 'Input is mono: no side signal',
    advice: `Check cable, gain and phantom power on input ${sideInput}.`,
  };
}

function getDecodeNotice(
  faults: InputFaults,
  routing: Routing,
  inputNumbers: InputNumbers,
): Notice | null {
  if (faults.areInputsIdentical) {
    return {
      title: 'Input is mono: both inputs carry the same signal',
      advice: `Set inputs ${inputNumbers.join(' and ')} to stereo.`,
    };
  }
  if (routing.swapLR ? faults.isInputADead : faults.isInputBDead) {
    return getMonoNotice(routing, inputNumbers);
  }
  if (faults.isInputADead || faults.isInputBDead) {
    // The leads may be crossed, so this names the input and no microphone.
    const { midInput } = getDecodeInputs(routing.swapLR, inputNumbers);
    return {
      title: `No signal on input ${midInput}`,
      advice: 'Check its cable, gain and phantom power.',
    };
  }
  return null;
}

/** Returns the most urgent problem with the input of a running stream. */
export function getInputNotice(
  stream: StreamInfo,
  routing: Routing,
  faults: InputFaults,
  monoDetected: boolean,
): Notice | null {
  const inputNumbers = getInputNumbers(stream);
  if (faults.isDigitallySilent) {
    return {
      title: 'No signal',
      advice: 'Check that the input is not muted on the device or in the system.',
    };
  }
  if (stream.inputChannelCount === 1) {
    return {
      title: 'Input is mono',
      advice: `Only input ${inputNumbers[0]} is open. Choose two inputs in Audio Setup.`,
    };
  }
  const decodeNotice =
    routing.mode === 'decode' ? getDecodeNotice(faults, routing, inputNumbers) : null;
  return decodeNotice ?? (monoDetected ? getMonoNotice(routing, inputNumbers) : null);
}
