import fc from 'fast-check';
import { arbitrarySettings } from '../../support/arbitraries';
import { getNullDb, getPeakDb } from '../../support/measurements';
import { createConstant, createNoise, toLinear } from '../../support/signals';

const NOISE = [createNoise(2001, 0.9, 1), createNoise(2001, 0.9, 2)];

/** The documented formulas, in double precision. */
function getExpectedOutputs(settings, inputA, inputB) {
  if (settings.bypass) {
    return [inputA, inputB];
  }
  const getGain = strip =>
    (settings[`${strip}Mute`] ? 0 : 1) *
    (settings[`${strip}Invert`] ? -1 : 1) *
    toLinear(settings[`${strip}GainDb`]);
  const [first, second] = settings.swapLR ? [inputB, inputA] : [inputA, inputB];
  const mid = getGain('mid') * (settings.mode === 'decode' ? first : (first + second) / 2);
  const side = getGain('side') * (settings.mode === 'decode' ? second : (first - second) / 2);
  return settings.mode === 'encode' ? [mid, side] : [mid + side, mid - side];
}

export function describeSignal(render) {
  function renderSample(inputA, inputB, settings, changes = []) {
    const inputs = [createConstant(2000, inputA), createConstant(2000, inputB)];
    return render({ inputs, settings, changes }).outputs.map(output => output.at(-1));
  }

  describe('signal', () => {
    test('every setting follows the formulas from the first sample', () => {
      const inputs = NOISE.map(channel => channel.subarray(0, 19));
      const property = fc.property(arbitrarySettings, settings => {
        const { outputs } = render({ inputs, settings });
        inputs[0].forEach((inputA, index) => {
          const expected = getExpectedOutputs(settings, inputA, inputs[1][index]);
          expect(outputs[0][index]).toBeCloseTo(expected[0], 5);
          expect(outputs[1][index]).toBeCloseTo(expected[1], 5);
        });
      });
      fc.assert(property, { numRuns: 60 });
    });

    test('acceptance check 2: Inline mode, all at 0 dB: the output matches the input with a null below −120 dB', () => {
      const { outputs } = render({ inputs: NOISE });
      expect(getNullDb(outputs[0], NOISE[0])).toBe(-Infinity);
      expect(getNullDb(outputs[1], NOISE[1])).toBe(-Infinity);
    });

    test('acceptance check 4: Encode instance followed by a Decode instance: the output nulls against the source', () => {
      const encoded = render({ inputs: NOISE, settings: { mode: 'encode' } });
      const { outputs } = render({ inputs: encoded.outputs, settings: { mode: 'decode' } });
      expect(getNullDb(outputs[0], NOISE[0])).toBeLessThan(-120);
      expect(getNullDb(outputs[1], NOISE[1])).toBeLessThan(-120);
    });

    test('M = 0.5 and S = 0 decode to 0.5 in both channels', () => {
      expect(renderSample(0.5, 0, { mode: 'decode' })).toEqual([0.5, 0.5]);
    });

    test('settled Bypass returns its input, without Swap', () => {
      const settings = { mode: 'decode', swapLR: true, midGainDb: 9 };
      expect(renderSample(0.25, -0.75, settings, [[100, { bypass: true }]])).toEqual([0.25, -0.75]);
    });

    test('a plugin does not clamp its output', () => {
      expect(renderSample(1, 1, { mode: 'decode' })).toEqual([2, 0]);
    });

    test('a gain between two steps of 0.1 dB is used as given', () => {
      const [left] = renderSample(1, 0, { mode: 'decode', midGainDb: -3.333 });
      expect(left).toBeCloseTo(toLinear(-3.333), 6);
    });

    test('a gain outside the range is clamped', () => {
      const [mid, side] = renderSample(2, 0, { mode: 'encode', midGainDb: 99, sideGainDb: -999 });
      expect(mid).toBeCloseTo(toLinear(24), 5);
      expect(side).toBeCloseTo(toLinear(-48), 8);
    });

    test.each([NaN, Infinity, -Infinity])('a gain of %s is ignored', midGainDb => {
      const [left] = renderSample(1, 0, { mode: 'decode', midGainDb: -20 }, [[100, { midGainDb }]]);
      expect(left).toBeCloseTo(0.1, 7);
    });

    test.each([NaN, Infinity, -Infinity, 1e30, 1e-40])(
      'a sample of %s counts as silence, in sound and meters',
      badSample => {
        const renderWith = sample => {
          const inputs = NOISE.map(channel => channel.slice());
          inputs[0][700] = sample;
          return render({
            inputs,
            settings: { mode: 'decode' },
            changes: [[600, { sideGainDb: 3 }]],
          });
        };
        expect(renderWith(badSample)).toEqual(renderWith(0));
      },
    );

    test('a mute set before the first sample leaks nothing', () => {
      const { outputs } = render({ inputs: NOISE, settings: { midMute: true, sideMute: true } });
      expect(outputs.map(getPeakDb)).toEqual([-Infinity, -Infinity]);
    });

    test('the output does not depend on the block size, with empty and odd blocks too', () => {
      const arbitraryChanges = fc
        .array(fc.tuple(fc.nat(2000), arbitrarySettings), { maxLength: 8 })
        .map(changes => changes.sort((first, second) => first[0] - second[0]));
      const property = fc.property(arbitraryChanges, fc.array(fc.nat(300)), (changes, sizes) => {
        const expected = render({ inputs: NOISE, changes, blockSizes: [4096] }).outputs;
        const { outputs } = render({ inputs: NOISE, changes, blockSizes: [0, 1, ...sizes] });
        expect(getNullDb(outputs[0], expected[0])).toBe(-Infinity);
        expect(getNullDb(outputs[1], expected[1])).toBe(-Infinity);
      });
      fc.assert(property, { numRuns: 25 });
    });
  });
}
