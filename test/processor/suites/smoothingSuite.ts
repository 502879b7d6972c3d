import fc from 'fast-check';
import { arbitraryGainDb } from '../../support/arbitraries';
import { createConstant, toDecibels, toLinear } from '../../support/signals';
import {
  createFadeJob,
  FADE_FRAMES,
  measureClickDb,
  measureStepClickDb,
  measureZipperDb,
  STEP_CHANGES,
} from '../support/clickMeasurements';

export function describeSmoothing(render) {
  /** With a constant 1 on the side input in Decode, the left output is the smoothed side gain. */
  function renderSideGain(frameCount, job) {
    const inputs = [createConstant(frameCount, 0), createConstant(frameCount, 1)];
    return render({ inputs, settings: { mode: 'decode' }, ...job }).outputs[0];
  }

  describe('smoothing', () => {
    test.each(STEP_CHANGES)('from %j, %j clicks below −110 dBFS', (settings, change) => {
      expect(measureStepClickDb(render, settings, change)).toBeLessThan(-110);
    });

    test('changes in mid-glide click below −110 dBFS', () => {
      const changes = [
        [1000, { sideGainDb: -20 }],
        [1130, { sideGainDb: 0 }],
        [1200, { mode: 'encode' }],
        [1500, { mode: 'inline', swapLR: true }],
      ];
      expect(measureClickDb(render, { settings: { mode: 'decode' }, changes })).toBeLessThan(-110);
    });

    describe.each([32, 128, 1024])('a fade sent once in %i frames', blockSize => {
      test('stays below −130 dBFS', () => {
        expect(measureZipperDb(render, blockSize)).toBeLessThan(-130);
      });

      test('lags the values sent by at most 7 ms', () => {
        const job = createFadeJob(blockSize);
        const gains = renderSideGain(FADE_FRAMES + 3000, job);
        const [startFrame, endFrame] = [4096, 20_480];
        let errorSumDb = 0;
        for (let frame = startFrame; frame < endFrame; frame++) {
          const [, sent] = job.changes[Math.floor((frame - 1024) / blockSize)];
          errorSumDb += toDecibels(gains[frame]) - sent.sideGainDb;
        }
        const fadeDbPerMs = 20 / 500;
        expect(Math.abs(errorSumDb) / (endFrame - startFrame) / fadeDbPerMs).toBeLessThan(7);
      });
    });

    describe.each([8000, 44_100, 48_000, 384_000])('at %i Hz', sampleRate => {
      test.each([
        [{ sideMute: true }, 10, 0],
        [{ sideInvert: true }, 10, -1],
        [{ bypass: true }, 10, 0],
        [{ mode: 'encode' }, 20, 0.5],
      ])('%j is halfway in half of %i ms and exact at the end', (change, glideMs, target) => {
        const glideFrames = (sampleRate * glideMs) / 1000;
        const gains = renderSideGain(glideFrames + 20, { sampleRate, changes: [[10, change]] });
        const progress = (gains[10 + Math.floor(glideFrames / 2)] - 1) / (target - 1);
        expect(progress).toBeCloseTo(0.5, 1);
        expect(gains[10 + glideFrames]).toBe(target);
      });
    });

    test('a gain never leaves the range of its targets', () => {
      const arbitraryTargets = fc.array(arbitraryGainDb, { minLength: 1, maxLength: 10 });
      const property = fc.property(
        arbitraryTargets,
        fc.integer({ min: 1, max: 300 }),
        (targetsDb, spacing) => {
          const changes = targetsDb.map((sideGainDb, index) => [
            (index + 1) * spacing,
            { sideGainDb },
          ]);
          const gains = renderSideGain(4000, { changes });
          const maxGain = toLinear(Math.max(0, ...targetsDb));
          const roundingError = 1e-6 * maxGain;
          expect(Math.max(...gains)).toBeLessThan(maxGain + roundingError);
          expect(Math.min(...gains)).toBeGreaterThan(
            toLinear(Math.min(0, ...targetsDb)) - roundingError,
          );
        },
      );
      fc.assert(property, { numRuns: 30 });
    });

    test('extreme changes at every sample, at 384 kHz, stay bounded and settle', () => {
      const changes = Array.from({ length: 20_000 }, (_, frame) => [
        frame + 1,
        {
          sideGainDb: 24 - (frame % 2),
          sideInvert: frame % 2560 < 1280,
          mode: frame % 2 ? 'decode' : 'encode',
        },
      ]);
      const gains = renderSideGain(28_000, { sampleRate: 384_000, changes });
      expect(gains.every(gain => Math.abs(gain) < toLinear(24.001))).toBe(true);
      expect(gains.at(-1)).toBeCloseTo(toLinear(23), 5);
    });
  });
}
