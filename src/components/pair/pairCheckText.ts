import type { Step, UndecidedReason } from '../../api/pair/createPairCheck';
import type { Wiring } from '../../api/pair/Wiring';
import { getDecodeInputs, type InputNumbers } from '../../api/processor/channelLabels';

export interface Explanation {
  heading: string;
  body: string;
}

export const STEP_TEXT: Record<Step, Explanation> = {
  1: {
    heading: 'Speak from the front',
    body: 'Tap Listen and stand an arm’s length from the pair, where the mid points. Speak when the countdown ends.',
  },
  2: {
    heading: 'Now speak from the front left',
    body: 'Move about 45° to the left, as seen from behind the microphones, looking where the mid points.',
  },
};

export function describeWiring(
  { areLeadsCrossed, isReversed }: Wiring,
  inputNumbers: InputNumbers,
): Explanation {
  const { midInput, sideInput } = getDecodeInputs(areLeadsCrossed, inputNumbers);
  const leads = `Mid is on input ${midInput} and side on input ${sideInput}.`;
  const polarity = 'The figure-8 faces right, or one microphone’s polarity is inverted.';
  if (areLeadsCrossed && isReversed) {
    return {
      heading: 'The leads are crossed, and left and right are reversed',
      body: `${leads} ${polarity} Apply corrects both with Swap M/S and Invert side.`,
    };
  }
  if (areLeadsCrossed) {
    return {
      heading: 'The leads are crossed',
      body: `${leads} Apply corrects that with Swap M/S.`,
    };
  }
  if (isReversed) {
    return {
      heading: 'Left and right are reversed',
      body: `${polarity} Apply corrects that with Invert side.`,
    };
  }
  return { heading: 'All is well', body: `${leads} Left is left. Apply sets Decode to match.` };
}

export function describeUndecided(
  reason: UndecidedReason,
  [first, second]: InputNumbers,
): Explanation {
  switch (reason) {
    case 'silence':
      return {
        heading: 'Too little was heard',
        body: 'Your voice did not stand out from the background. Come closer, speak up, or raise the input gain.',
      };
    case 'clipping':
      return { heading: 'The input clipped', body: 'Lower the input gain or speak more softly.' };
    case 'mono':
      return {
        heading: 'The input is mono',
        body: 'The check needs two separate microphones. Choose two inputs in Audio Setup, and set the interface to stereo.',
      };
    case 'inputADead':
    case 'inputBDead':
      return {
        heading: `Input ${reason === 'inputADead' ? first : second} did not hear you`,
        body: 'Check its cable, gain and phantom power, and move well to the left for step 2.',
      };
    case 'noMovement':
      return {
        heading: 'Both steps sounded alike',
        body: 'Speak from straight ahead first, then move further to the left. Stay close to the pair.',
      };
    case 'unclear':
      return {
        heading: 'Your direction was not clear',
        body: 'Other sound or echo got in the way. Come closer, or wait for a quieter moment.',
      };
    case 'noStream':
      return {
        heading: 'The audio device was not running',
        body: 'It must stay connected through both steps.',
      };
  }
}
