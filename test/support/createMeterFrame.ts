import { METER_FLOOR_DB } from '../../src/api/meters/MeterFrame';

/** Returns a 1/30 s frame with every meter at the floor, except for `overrides`. */
export function createMeterFrame(overrides = {}) {
  return {
    durationSeconds: 1 / 30,
    inPeakA: METER_FLOOR_DB,
    inPeakB: METER_FLOOR_DB,
    outPeakA: METER_FLOOR_DB,
    outPeakB: METER_FLOOR_DB,
    midLevel: METER_FLOOR_DB,
    sideLevel: METER_FLOOR_DB,
    inClipA: false,
    inClipB: false,
    outClipA: false,
    outClipB: false,
    monoDetected: false,
    identicalInputs: false,
    digitalSilence: false,
    correlation: null,
    scopeSamples: [],
    pairStatistics: null,
    ...overrides,
  };
}
