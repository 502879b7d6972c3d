import type { PairStatistics } from '../meters/MeterFrame';

export function averageStatistics(frames: readonly PairStatistics[]): PairStatistics {
  const getMean = (field: keyof PairStatistics) =>
    frames.reduce((sum, frame) => sum + frame[field], 0) / frames.length;
  return {
    energyA: getMean('energyA'),
    energyB: getMean('energyB'),
    crossProduct: getMean('crossProduct'),
  };
}
