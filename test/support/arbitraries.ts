import fc from 'fast-check';
import { MODES } from '../../src/api/processor/ProcessorState';

export const arbitraryGainDb = fc.integer({ min: -480, max: 240 }).map(tenths => tenths / 10);

export const arbitrarySettings = fc.record(
  {
    mode: fc.constantFrom(...MODES),
    swapLR: fc.boolean(),
    bypass: fc.boolean(),
    midGainDb: arbitraryGainDb,
    sideGainDb: arbitraryGainDb,
    midMute: fc.boolean(),
    sideMute: fc.boolean(),
    midInvert: fc.boolean(),
    sideInvert: fc.boolean(),
    link: fc.boolean(),
  },
  { noNullPrototype: true },
);
