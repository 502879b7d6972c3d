import * as v from 'valibot';
import { DEFAULT_DEVICE_ID, DEVICE_KINDS, SAMPLE_RATE_RANGE } from '../engine/AudioEngine';
import { MID_PATTERN_IDS, SIDE_SENSITIVITY_RANGE } from '../pair/pickup';
import { DEFAULT_PRESET } from '../presets/Preset';
import { DEFAULT_STATE, ProcessorStateSchema } from '../processor/ProcessorState';

const MAX_CHANNEL_PAIR = 31;
const MAX_BUFFER_FRAMES = 16_384;

function createIntegerSchema(min: number, max: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const SessionSchema = v.object({
  // The name and kind find a device again where replugging changes its id.
  inputDeviceId: v.string(),
  inputDeviceName: v.string(),
  inputDeviceKind: v.picklist(DEVICE_KINDS),
  outputDeviceId: v.string(),
  outputDeviceName: v.string(),
  outputDeviceKind: v.picklist(DEVICE_KINDS),
  inputChannelPair: createIntegerSchema(0, MAX_CHANNEL_PAIR),
  // Null leaves the choice to the system.
  sampleRate: v.nullable(createIntegerSchema(SAMPLE_RATE_RANGE.min, SAMPLE_RATE_RANGE.max)),
  bufferFrames: v.nullable(createIntegerSchema(1, MAX_BUFFER_FRAMES)),
  midPattern: v.picklist(MID_PATTERN_IDS),
  sideSensitivityDb: v.pipe(
    v.number(),
    v.minValue(SIDE_SENSITIVITY_RANGE.minDb),
    v.maxValue(SIDE_SENSITIVITY_RANGE.maxDb),
  ),
  // The pair check's last applied verdict, and the input that it holds for.
  checkedWiring: v.nullable(
    v.object({
      areLeadsCrossed: v.boolean(),
      isReversed: v.boolean(),
      inputName: v.string(),
      inputChannelPair: v.number(),
    }),
  ),
  loadedPresetId: v.string(),
  lastState: ProcessorStateSchema,
});

export type Session = v.InferOutput<typeof SessionSchema>;

export const DEFAULT_SESSION: Session = {
  inputDeviceId: DEFAULT_DEVICE_ID,
  inputDeviceName: '',
  inputDeviceKind: 'unknown',
  outputDeviceId: DEFAULT_DEVICE_ID,
  outputDeviceName: '',
  outputDeviceKind: 'unknown',
  inputChannelPair: 0,
  sampleRate: null,
  bufferFrames: null,
  midPattern: 'cardioid',
  sideSensitivityDb: 0,
  checkedWiring: null,
  loadedPresetId: DEFAULT_PRESET.id,
  lastState: DEFAULT_STATE,
};

/** Validates each field alone: a missing or invalid one takes its default, and the others stay. */
export function parseSession(stored: Record<string, unknown>) {
  const session = { ...DEFAULT_SESSION };
  let hasInvalidField = false;
  for (const [field, schema] of Object.entries(SessionSchema.entries)) {
    const result = v.safeParse(schema, stored[field]);
    if (result.success) {
      Object.assign(session, { [field]: result.output });
    } else if (field in stored) {
      hasInvalidField = true;
    }
  }
  return { session, hasInvalidField };
}
