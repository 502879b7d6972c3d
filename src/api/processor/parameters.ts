import type { ParameterId } from './ParameterController';
import { DEFAULT_STATE, GAIN_RANGE, MODES, type ProcessorState } from './ProcessorState';

export interface HostParameter {
  id: ParameterId;
  name: string;
  kind: 'indexed' | 'float' | 'bool';
  min: number;
  max: number;
}

const GAIN = { kind: 'float', min: GAIN_RANGE.minDb, max: GAIN_RANGE.maxDb } as const;
const TOGGLE = { kind: 'bool', min: 0, max: 1 } as const;

/** Indexed by address. A test holds this equal to the table in engine/dsp/Parameters.h. */
export const PARAMETERS: readonly HostParameter[] = [
  { id: 'mode', name: 'Mode', kind: 'indexed', min: 0, max: MODES.length - 1 },
  { id: 'swapLR', name: 'Swap L/R', ...TOGGLE },
  { id: 'bypass', name: 'Bypass', ...TOGGLE },
  { id: 'midGainDb', name: 'Mid gain', ...GAIN },
  { id: 'sideGainDb', name: 'Side gain', ...GAIN },
  { id: 'midMute', name: 'Mute mid', ...TOGGLE },
  { id: 'sideMute', name: 'Mute side', ...TOGGLE },
  { id: 'midInvert', name: 'Invert mid', ...TOGGLE },
  { id: 'sideInvert', name: 'Invert side', ...TOGGLE },
  { id: 'link', name: 'Link', ...TOGGLE },
];

export function toParameterValue(value: ProcessorState[ParameterId]): number {
  return typeof value === 'string' ? MODES.indexOf(value) : Number(value);
}

/** Returns the ten values, indexed by address. */
export function toParameterValues(state: ProcessorState): number[] {
  return PARAMETERS.map(({ id }) => toParameterValue(state[id]));
}

/** The inverse of `toParameterValues`. `values` must be in range, and whole where not a gain. */
export function fromParameterValues(values: readonly number[]): ProcessorState {
  const entries = PARAMETERS.map(({ id, kind }, address) => {
    const value = values[address] ?? 0;
    return [id, { indexed: MODES[value], float: value, bool: value === 1 }[kind]];
  });
  return { ...DEFAULT_STATE, ...Object.fromEntries(entries) };
}
