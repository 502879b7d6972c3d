import { type MeterFrame, type PairStatistics, SILENCE_DB } from '../meters/MeterFrame';
import { averageStatistics } from './pairStatistics';

export const COUNTDOWN_SECONDS = 3;
const SOUND_SECONDS = 2;
const LISTEN_TIMEOUT_SECONDS = 12;
/** The share of the countdown, quietest first, that is the background. Talking early is harmless. */
const QUIETEST_SHARE = 0.1;
/** A frame counts as sound when either input is 6 dB above its background. */
const SOUND_ENERGY_RATIO = 4;

export interface StepRecording {
  background: PairStatistics;
  soundFrames: PairStatistics[];
}

export type StepProgress =
  | { phase: 'countdown'; secondsLeft: number }
  /** `fraction` runs from 0 to 1. */
  | { phase: 'listening'; fraction: number }
  | { phase: 'recorded'; recording: StepRecording }
  | { phase: 'undecided'; reason: 'silence' | 'clipping' };

/** Each input has its own quietest moments: a lull in the wind on one can hold speech on the other. */
function estimateBackground(frames: PairStatistics[]): PairStatistics {
  function averageQuietest(getLevel: (frame: PairStatistics) => number) {
    const sorted = [...frames].sort((first, second) => getLevel(first) - getLevel(second));
    return averageStatistics(sorted.slice(0, Math.ceil(frames.length * QUIETEST_SHARE)));
  }
  return {
    energyA: averageQuietest(frame => frame.energyA).energyA,
    energyB: averageQuietest(frame => frame.energyB).energyB,
    crossProduct: averageQuietest(frame => frame.energyA * frame.energyB).crossProduct,
  };
}

function isSound(frame: MeterFrame, statistics: PairStatistics, background: PairStatistics) {
  return (
    Math.max(frame.inPeakA, frame.inPeakB) > SILENCE_DB &&
    (statistics.energyA > SOUND_ENERGY_RATIO * background.energyA ||
      statistics.energyB > SOUND_ENERGY_RATIO * background.energyB)
  );
}

/** Returns a function that takes the frames of one step of the pair check, timed by their audio. */
export function createStepRecorder() {
  const countdownFrames: PairStatistics[] = [];
  const soundFrames: PairStatistics[] = [];
  let background: PairStatistics | undefined;
  let elapsedSeconds = 0;
  let soundSeconds = 0;

  return (frame: MeterFrame, statistics: PairStatistics): StepProgress => {
    const secondsLeft = Math.ceil(COUNTDOWN_SECONDS - elapsedSeconds);
    elapsedSeconds += frame.durationSeconds;
    if (secondsLeft > 0) {
      countdownFrames.push(statistics);
      return { phase: 'countdown', secondsLeft };
    }

    if (frame.inClipA || frame.inClipB) {
      return { phase: 'undecided', reason: 'clipping' };
    }
    background ??= estimateBackground(countdownFrames);
    if (isSound(frame, statistics, background)) {
      soundFrames.push(statistics);
      soundSeconds += frame.durationSeconds;
    }
    if (soundSeconds >= SOUND_SECONDS) {
      return { phase: 'recorded', recording: { background, soundFrames } };
    }
    if (elapsedSeconds > COUNTDOWN_SECONDS + LISTEN_TIMEOUT_SECONDS) {
      return { phase: 'undecided', reason: 'silence' };
    }
    return { phase: 'listening', fraction: soundSeconds / SOUND_SECONDS };
  };
}
