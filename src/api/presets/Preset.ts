import * as v from 'valibot';
import { roundDb } from '../processor/decibels';
import {
  DEFAULT_STATE,
  type ProcessorState,
  ProcessorStateSchema,
} from '../processor/ProcessorState';
import { DEFAULT_PRESET_NAME, PresetNameSchema } from './presetName';

const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const PresetSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: PresetNameSchema,
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
  state: ProcessorStateSchema,
});

export type Preset = v.InferOutput<typeof PresetSchema>;

/** A saved preset or the built-in Default. */
export type LoadablePreset = Pick<Preset, 'id' | 'name' | 'state'>;

export const DEFAULT_PRESET: LoadablePreset = {
  id: 'default',
  name: DEFAULT_PRESET_NAME,
  state: DEFAULT_STATE,
};

/** A host may set any gain; a preset holds gains in steps of 0.1 dB. */
export function toPresetState(state: ProcessorState): ProcessorState {
  return { ...state, midGainDb: roundDb(state.midGainDb), sideGainDb: roundDb(state.sideGainDb) };
}
