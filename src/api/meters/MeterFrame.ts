export const METER_FLOOR_DB = -120;

/** An input at or below this peak level is too quiet to judge. */
export const SILENCE_DB = -60;

/** Per-sample means over one frame of the raw inputs, high-passed at 200 Hz. */
export interface PairStatistics {
  /** Mean of a². */
  energyA: number;
  /** Mean of b². */
  energyB: number;
  /** Mean of a·b. */
  crossProduct: number;
}

/**
 * The measurements of every sample since the previous frame, about 30 frames a second.
 * Levels are peaks in dBFS, at least `METER_FLOOR_DB`. A and B are the first and second channel.
 */
export interface MeterFrame {
  /** The audio time that the frame covers. */
  durationSeconds: number;
  /** Before Swap. */
  inPeakA: number;
  inPeakB: number;
  /** After Bypass, before output mute. */
  outPeakA: number;
  outPeakB: number;
  /** After gain and mute. */
  midLevel: number;
  sideLevel: number;
  inClipA: boolean;
  inClipB: boolean;
  outClipA: boolean;
  outClipB: boolean;
  /** The mono rule holds. The processor has applied its 1 s and 0.5 s delays. */
  monoDetected: boolean;
  /** Standalone Decode: both inputs carry one signal, so the engine decodes it with S = 0. */
  identicalInputs: boolean;
  /** Every input sample in the frame was exactly zero. */
  digitalSilence: boolean;
  /** Left/right correlation, −1 to +1. Null in silence and in plugins. */
  correlation: number | null;
  /** Up to 256 left/right sample pairs, interleaved. Empty in plugins. */
  scopeSamples: ArrayLike<number>;
  /** Null unless pair analysis is enabled. */
  pairStatistics: PairStatistics | null;
}
