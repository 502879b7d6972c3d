import type { PairStatistics } from '../meters/MeterFrame';
import type { StepRecording } from './createStepRecorder';
import { averageStatistics, getTotalEnergy } from './pairStatistics';
import type { Wiring } from './Wiring';

const MIN_RISE_DB = 3;
const MIN_CORRELATION = 0.5;
/** A measurement must also be this many standard errors from zero. */
const MIN_STANDARD_ERRORS = 4;
const JACKKNIFE_BLOCK_COUNT = 10;
/** What remains of an energy after subtraction is not trusted below this share of the background. */
const BACKGROUND_UNCERTAINTY = 0.25;
const MIN_ENERGY = 1e-20;
/** The statistics are float32, which limits the test for identical inputs to −60 dB. */
const IDENTICAL_ENERGY_RATIO = 1e-6;
const DEAD_INPUT_DB = 35;

export type JudgementFailure = 'inputADead' | 'inputBDead' | 'noMovement' | 'unclear';

interface Estimate {
  value: number;
  variance: number;
}

function subtractBackground(frames: PairStatistics[], background: PairStatistics): PairStatistics {
  const mean = averageStatistics(frames);
  const subtractEnergy = (field: 'energyA' | 'energyB') =>
    Math.max(
      mean[field] - background[field],
      BACKGROUND_UNCERTAINTY * background[field],
      MIN_ENERGY,
    );
  return {
    energyA: subtractEnergy('energyA'),
    energyB: subtractEnergy('energyB'),
    crossProduct: mean.crossProduct - background.crossProduct,
  };
}

function getBalanceDb({ energyA, energyB }: PairStatistics): number {
  return 10 * Math.log10(energyB / energyA);
}

function getCorrelation({ energyA, energyB, crossProduct }: PairStatistics): number {
  return crossProduct / Math.sqrt(energyA * energyB);
}

/**
 * Measures a step, with the jackknife variance: the spread of the results that each leave out one
 * block of time. It is large when the sound came from more than one direction.
 */
function estimateMeasure(
  { soundFrames, background }: StepRecording,
  measure: (statistics: PairStatistics) => number,
): Estimate {
  const value = measure(subtractBackground(soundFrames, background));
  let squareSum = 0;
  for (let block = 0; block < JACKKNIFE_BLOCK_COUNT; block++) {
    const remainingFrames = soundFrames.filter(
      (_, index) => Math.floor((index * JACKKNIFE_BLOCK_COUNT) / soundFrames.length) !== block,
    );
    squareSum += (measure(subtractBackground(remainingFrames, background)) - value) ** 2;
  }
  return { value, variance: (squareSum * (JACKKNIFE_BLOCK_COUNT - 1)) / JACKKNIFE_BLOCK_COUNT };
}

function isSignificant({ value, variance }: Estimate): boolean {
  return Math.abs(value) >= MIN_STANDARD_ERRORS * Math.sqrt(variance);
}

export function hasIdenticalInputs({ soundFrames }: StepRecording): boolean {
  const mean = averageStatistics(soundFrames);
  const differenceEnergy = getTotalEnergy(mean) - 2 * mean.crossProduct;
  return differenceEnergy < IDENTICAL_ENERGY_RATIO * getTotalEnergy(mean);
}

/**
 * The figure-8 rejects a talker in front, so the input that rises as the talker moves left is the
 * side. From the left, a correctly wired mid and side have the same polarity.
 */
export function judgeWiring(front: StepRecording, left: StepRecording): Wiring | JudgementFailure {
  const frontBalance = estimateMeasure(front, getBalanceDb);
  const leftBalance = estimateMeasure(left, getBalanceDb);
  if (Math.abs(leftBalance.value) > DEAD_INPUT_DB) {
    return leftBalance.value > 0 ? 'inputADead' : 'inputBDead';
  }

  const riseOfInputB = {
    value: leftBalance.value - frontBalance.value,
    variance: leftBalance.variance + frontBalance.variance,
  };
  if (Math.abs(riseOfInputB.value) < MIN_RISE_DB) {
    return 'noMovement';
  }
  const correlation = estimateMeasure(left, getCorrelation);
  const isClear =
    Math.abs(correlation.value) >= MIN_CORRELATION &&
    isSignificant(correlation) &&
    isSignificant(riseOfInputB);
  return isClear
    ? { areLeadsCrossed: riseOfInputB.value < 0, isReversed: correlation.value < 0 }
    : 'unclear';
}
