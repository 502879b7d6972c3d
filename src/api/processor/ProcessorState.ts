import * as v from 'valibot';

/** The array index is the value of the `mode` host parameter. */
export const MODES = ['inline', 'decode', 'encode'] as const;
export type Mode = (typeof MODES)[number];

export const MODE_LABELS: Record<Mode, string> = {
  inline: 'Inline',
  decode: 'Decode',
  encode: 'Encode',
};

export const GAIN_RANGE = { minDb: -48, maxDb: 24 } as const;
const SCHEMA_VERSION = 1;

const GainSchema = v.pipe(v.number(), v.minValue(GAIN_RANGE.minDb), v.maxValue(GAIN_RANGE.maxDb));

export const ProcessorStateSchema = v.object({
  mode: v.picklist(MODES),
  swapLR: v.boolean(),
  bypass: v.boolean(),
  midGainDb: GainSchema,
  sideGainDb: GainSchema,
  midMute: v.boolean(),
  sideMute: v.boolean(),
  midInvert: v.boolean(),
  sideInvert: v.boolean(),
  link: v.boolean(),
  schemaVersion: v.literal(SCHEMA_VERSION),
});

export type ProcessorState = v.InferOutput<typeof ProcessorStateSchema>;

export const DEFAULT_STATE: ProcessorState = {
  mode: 'inline',
  swapLR: false,
  bypass: false,
  midGainDb: 0,
  sideGainDb: 0,
  midMute: false,
  sideMute: false,
  midInvert: false,
  sideInvert: false,
  link: false,
  schemaVersion: SCHEMA_VERSION,
};
