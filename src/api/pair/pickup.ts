// The directional pickup of a decoded pair. Angles are positive to the left of the mid's axis.
import type { DecibelRange } from '../processor/decibels';
import type { ProcessorState } from '../processor/ProcessorState';

export const MID_PATTERN_IDS = ['cardioid', 'supercardioid', 'omni', 'figure8'] as const;
export type MidPattern = (typeof MID_PATTERN_IDS)[number];

/** The response is omniShare + (1 − omniShare)·cos θ. */
export const MID_PATTERNS: Record<MidPattern, { label: string; omniShare: number }> = {
  cardioid: { label: 'Cardioid', omniShare: 0.5 },
  supercardioid: { label: 'Supercardioid', omniShare: 0.366 },
  omni: { label: 'Omni', omniShare: 1 },
  figure8: { label: 'Figure-8', omniShare: 0 },
};

export const SIDE_SENSITIVITY_RANGE: DecibelRange = { minDb: -24, maxDb: 24 };

/** S/M for 18 dB between the channels, which places a source fully in one loudspeaker. */
const FULL_WIDTH_RATIO = 0.77637;

/** A first-order microphone: its response is omni + front·cos θ + left·sin θ. */
export interface PolarPattern {
  omni: number;
  front: number;
  left: number;
}

export interface Pickup {
  mid: PolarPattern;
  side: PolarPattern;
  /** What the left and the right ear hear. */
  outputs: readonly [PolarPattern, PolarPattern];
  /** Null where no such angle exists. */
  recordingAngleDegrees: number | null;
  microphoneAngleDegrees: number | null;
}

export function getResponse({ omni, front, left }: PolarPattern, angleRadians: number): number {
  return omni + front * Math.cos(angleRadians) + left * Math.sin(angleRadians);
}

export function getPeakResponse({ omni, front, left }: PolarPattern): number {
  return Math.abs(omni) + Math.hypot(front, left);
}

/** The direction of the main lobe. Of a figure-8's two lobes, the one in front or on the left. */
export function getAxisRadians({ omni, front, left }: PolarPattern): number {
  const polarity = Math.sign(omni || front) || 1;
  return Math.atan2(polarity * left, Math.abs(front));
}

export function createMidPattern(midPattern: MidPattern, gain: number): PolarPattern {
  const { omniShare } = MID_PATTERNS[midPattern];
  return { omni: gain * omniShare, front: gain * (1 - omniShare), left: 0 };
}

export function createSidePattern(gain: number): PolarPattern {
  return { omni: 0, front: 0, left: gain };
}

function getStripGain(gainDb: number, isMuted: boolean, isInverted: boolean): number {
  return isMuted ? 0 : (isInverted ? -1 : 1) * 10 ** (gainDb / 20);
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Solves k·sin θ = FULL_WIDTH_RATIO·(a + (1 − a)·cos θ) for the smallest θ, and doubles it. */
function getRecordingAngleDegrees(omniShare: number, sideRatio: number): number | null {
  const cosineWeight = FULL_WIDTH_RATIO * (1 - omniShare);
  const sine = (FULL_WIDTH_RATIO * omniShare) / Math.hypot(sideRatio, cosineWeight);
  return sine > 1 ? null : 2 * toDegrees(Math.atan2(cosineWeight, sideRatio) + Math.asin(sine));
}

/** Assumes that Swap matches the leads: the microphone that Decode takes as mid is the mid. */
export function getPickup(
  state: ProcessorState,
  midPattern: MidPattern,
  sideSensitivityDb: number,
): Pickup {
  const sensitivity = 10 ** (sideSensitivityDb / 20);
  const noAngles = { recordingAngleDegrees: null, microphoneAngleDegrees: null };
  if (state.bypass) {
    const mid = createMidPattern(midPattern, 1);
    const side = createSidePattern(sensitivity);
    return { mid, side, outputs: state.swapLR ? [side, mid] : [mid, side], ...noAngles };
  }

  const midGain = getStripGain(state.midGainDb, state.midMute, state.midInvert);
  const sideGain = sensitivity * getStripGain(state.sideGainDb, state.sideMute, state.sideInvert);
  const mid = createMidPattern(midPattern, midGain);
  const side = createSidePattern(sideGain);
  const outputs = [
    { ...mid, left: sideGain },
    { ...mid, left: -sideGain },
  ] as const;
  if (midGain === 0 || sideGain === 0) {
    return { mid, side, outputs, ...noAngles };
  }

  const { omniShare } = MID_PATTERNS[midPattern];
  const sideRatio = Math.abs(sideGain / midGain);
  return {
    mid,
    side,
    outputs,
    recordingAngleDegrees: getRecordingAngleDegrees(omniShare, sideRatio),
    microphoneAngleDegrees: 2 * toDegrees(Math.atan2(sideRatio, 1 - omniShare)),
  };
}
