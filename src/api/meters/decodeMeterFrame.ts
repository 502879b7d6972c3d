import type { MeterFrame } from './MeterFrame';

/** Reads the numbers that `encodeMeterFrame` in engine/dsp writes. NaN marks an absent value. */
export function decodeMeterFrame(values: Float32Array | readonly number[]): MeterFrame {
  let index = 0;
  const readNumber = () => values[index++] ?? NaN;
  const readFlag = () => readNumber() === 1;

  const levels = {
    durationSeconds: readNumber(),
    inPeakA: readNumber(),
    inPeakB: readNumber(),
    outPeakA: readNumber(),
    outPeakB: readNumber(),
    midLevel: readNumber(),
    sideLevel: readNumber(),
    inClipA: readFlag(),
    inClipB: readFlag(),
    outClipA: readFlag(),
    outClipB: readFlag(),
    monoDetected: readFlag(),
    identicalInputs: readFlag(),
    digitalSilence: readFlag(),
  };
  const correlation = readNumber();
  const pair = { energyA: readNumber(), energyB: readNumber(), crossProduct: readNumber() };
  return {
    ...levels,
    correlation: Number.isNaN(correlation) ? null : correlation,
    pairStatistics: Number.isNaN(pair.energyA) ? null : pair,
    scopeSamples: values.slice(index),
  };
}
