import type { ParameterChanges } from '../processor/ParameterController';
import type { ProcessorState } from '../processor/ProcessorState';

export interface Wiring {
  /** The side microphone is on the first input. */
  areLeadsCrossed: boolean;
  /** Left and right are reversed: one microphone, it is unknown which, has inverted polarity. */
  isReversed: boolean;
}

/** The settings that decode `wiring` correctly. */
export function getWiringCorrection(wiring: Wiring): ParameterChanges {
  return {
    mode: 'decode',
    swapLR: wiring.areLeadsCrossed,
    sideInvert: wiring.isReversed,
    midInvert: false,
    bypass: false,
    midMute: false,
    sideMute: false,
  };
}

export function correctsWiring(state: ProcessorState, wiring: Wiring): boolean {
  const isMirrored = state.midInvert !== state.sideInvert;
  return state.swapLR === wiring.areLeadsCrossed && isMirrored === wiring.isReversed;
}
