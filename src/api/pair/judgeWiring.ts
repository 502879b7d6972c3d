import type { PairStatistics } from '../meters/MeterFrame';
import type { StepRecording } from './createStepRecorder';
import { averageStatistics } from './pairStatistics';
import type { Wiring } from './Wiring';

const MIN_RISE_DB = 3;
const MIN_CORRELATION = 0.5;
const MIN_CROSS_PRODUCT_RATIO = 1.5;
const CLEAN_SNR_DB = 25;
const MIN_SNR_ADVANTAGE_DB = 4.5;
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

type EnergyField = 'energyA' | 'energyB';

interface Estimate {
  value: number;
  variance: number;
}

function subtractBackground(frames: PairStatistics[], background: PairStatistics): PairStatistics {
  const mean = averageStatistics(frames);
  const subtractEnergy = (field: EnergyField) =>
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

/**
 * A gust in step 1 can make the side look like the mid. A talker in front, though, stands further
 * above the background in the true mid than in the side, whatever their sensitivities.
 */
function isTalkerClearerInMid({ soundFrames, background }: StepRecording, isMidInputB: boolean) {
  const mean = averageStatistics(soundFrames);
  const getSnrDb = (field: EnergyField) => 10 * Math.log10(mean[field] / background[field]);
  const midSnrDb = getSnrDb(isMidInputB ? 'energyB' : 'energyA');
  const sideSnrDb = getSnrDb(isMidInputB ? 'energyA' : 'energyB');
  return midSnrDb >= CLEAN_SNR_DB || midSnrDb >= sideSnrDb + MIN_SNR_ADVANTAGE_DB;
}

/** Wind and echo are unrelated in the two inputs, so only a move raises their cross product. */
function hasCrossProductRisen(front: StepRecording, left: StepRecording): boolean {
  const getMagnitude = (step: StepRecording) =>
    Math.abs(averageStatistics(step.soundFrames).crossProduct);
  return getMagnitude(left) >= MIN_CROSS_PRODUCT_RATIO * getMagnitude(front);
}

export function hasIdenticalInputs({ soundFrames }: StepRecording): boolean {
  const mean = averageStatistics(soundFrames);
  const totalEnergy = mean.energyA + mean.energyB;
  const differenceEnergy = totalEnergy - 2 * mean.crossProduct;
  return differenceEnergy < IDENTICAL_ENERGY_RATIO * totalEnergy;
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
  if (Math.abs(riseOfInputB.value) < MIN_RISE_DB || !hasCrossProductRisen(front, left)) {
    return 'noMovement';
  }
  const correlation = estimateMeasure(left, getCorrelation);
  const areLeadsCrossed = riseOfInputB.value < 0;
  const isClear =
    Math.abs(correlation.value) >= MIN_CORRELATION &&
    isSignificant(correlation) &&
    isSignificant(riseOfInputB) &&
    isTalkerClearerInMid(front, areLeadsCrossed);
  return isClear ? { areLeadsCrossed, isReversed: correlation.value < 0 } : 'unclear';
}
