import type { ProcessorState } from './ProcessorState';

export type ChannelLabel = 'L' | 'R' | 'M' | 'S';
export type ChannelLabels = readonly [ChannelLabel, ChannelLabel];
export type Routing = Pick<ProcessorState, 'mode' | 'swapLR' | 'bypass'>;

/** The numbers on the device of the first and second input: equal for a one-channel input. */
export type InputNumbers = readonly [number, number];

export function selectRouting({ mode, swapLR, bypass }: ProcessorState): Routing {
  return { mode, swapLR, bypass };
}

/** Inputs are metered before Swap, so in Decode with Swap the first one carries the side. */
export function getInputLabels({ mode, swapLR }: Routing): ChannelLabels {
  if (mode !== 'decode') {
    return ['L', 'R'];
  }
  return swapLR ? ['S', 'M'] : ['M', 'S'];
}

export function getOutputLabels(routing: Routing): ChannelLabels {
  if (routing.bypass) {
    return getInputLabels(routing);
  }
  return routing.mode === 'encode' ? ['M', 'S'] : ['L', 'R'];
}

export function getDecodeInputs(swapLR: boolean, [first, second]: InputNumbers) {
  return swapLR ? { midInput: second, sideInput: first } : { midInput: first, sideInput: second };
}

export function getRoutingCaption(routing: Routing, inputNumbers: InputNumbers): string {
  if (routing.bypass) {
    return 'Bypassed: the input passes through unchanged.';
  }
  const { midInput, sideInput } = getDecodeInputs(routing.swapLR, inputNumbers);
  return {
    inline: 'Left and right in and out. More side widens, less narrows.',
    decode: `Mid on input ${midInput}, side on input ${sideInput}, heard as left and right.`,
    encode: 'Left and right in. Mid on output 1, side on output 2.',
  }[routing.mode];
}
