import type { MeterFrame } from './MeterFrame';

const SMOOTHING_SECONDS = 0.3;
// Ambience wanders around 0, so only a value that stays below this limit is marked.
const NEGATIVE_LIMIT = -0.2;
const LASTING_SECONDS = 2;

export interface CorrelationReading {
  /** Null in silence. */
  value: number | null;
  negativeSeconds: number;
}

export const NO_CORRELATION: CorrelationReading = { value: null, negativeSeconds: 0 };

export function updateCorrelation(
  previous: CorrelationReading,
  frame: MeterFrame | null,
): CorrelationReading {
  if (!frame || frame.correlation === null) {
    return NO_CORRELATION;
  }
  const retained = Math.exp(-frame.durationSeconds / SMOOTHING_SECONDS);
  const value =
    retained * (previous.value ?? frame.correlation) + (1 - retained) * frame.correlation;
  const negativeSeconds =
    value < NEGATIVE_LIMIT ? previous.negativeSeconds + frame.durationSeconds : 0;
  return { value, negativeSeconds };
}

export function isLastingNegative(reading: CorrelationReading): boolean {
  return reading.negativeSeconds >= LASTING_SECONDS;
}
