import { getClickDb, getNullDb, getPeakDb } from '../../support/measurements';
import { createConstant, createNoise, createSine } from '../../support/signals';
import { measureClickDb } from '../support/clickMeasurements';
import { createSectionJob, getToggleTimes } from './meterSuite';

const TONE = createSine(4800, 1000, 0.25);
const INVERTED_TONE = TONE.map(sample => -sample);
const SILENCE = createConstant(4800, 0);

export function describeStandalone(render) {
  function renderUnmuted(inputs, settings, job = {}) {
    return render({
      inputs,
      deviceChannels: 2,
      settings: { outputMuted: false, ...settings },
      ...job,
    });
  }

  describe('standalone', () => {
    test('it starts muted, and meters the output before the mute', () => {
      const { outputs, frames } = render({ inputs: [TONE, SILENCE], deviceChannels: 2 });
      expect(getPeakDb(outputs[0])).toBe(-Infinity);
      expect(frames[0].outPeakA).toBeCloseTo(getPeakDb(TONE));
    });

    test.each([true, false])('setting output mute to %s clicks below −110 dBFS', outputMuted => {
      const job = {
        deviceChannels: 2,
        settings: { outputMuted: !outputMuted },
        changes: [[1080, { outputMuted }]],
      };
      expect(measureClickDb(render, job)).toBeLessThan(-110);
    });

    test('output mute reaches zero in 10 ms', () => {
      const { outputs } = renderUnmuted(
        [TONE, SILENCE],
        {},
        { changes: [[100, { outputMuted: true }]] },
      );
      expect(getPeakDb(outputs[0].subarray(580))).toBe(-Infinity);
    });

    test('the output is clamped after it is metered', () => {
      const { outputs, frames } = renderUnmuted([TONE, SILENCE], { mode: 'decode', midGainDb: 20 });
      expect(getPeakDb(outputs[0])).toBe(0);
      expect(frames[0].outPeakA).toBeCloseTo(getPeakDb(TONE) + 20);
    });

    test.each([{ mode: 'inline' }, { mode: 'decode' }, { mode: 'decode', swapLR: true }])(
      'with %j, a one-channel device is heard in both ears at once',
      settings => {
        const { outputs } = renderUnmuted([TONE, TONE], settings, { deviceChannels: 1 });
        expect(getNullDb(outputs[0], TONE)).toBeLessThan(-200);
        expect(getNullDb(outputs[1], TONE)).toBeLessThan(-200);
      },
    );

    describe('one microphone delivered on both inputs in Decode', () => {
      const tone = createSine(52_000, 1000, 0.25);

      test('is heard in both ears after 1 s', () => {
        const { outputs } = renderUnmuted([tone, tone], { mode: 'decode' });
        for (const output of outputs) {
          expect(getNullDb(output.subarray(49_000), tone.subarray(49_000))).toBe(-Infinity);
        }
      });

      test('is crossfaded without a click', () => {
        const { outputs } = renderUnmuted([tone, tone], { mode: 'decode' });
        expect(getClickDb(outputs[1].subarray(47_000))).toBeLessThan(-110);
      });

      test('is reported through silence, until 0.5 s of different signals', () => {
        const job = createSectionJob(['mono', 2], ['silence', 2], ['stereo', 1]);
        const { frames } = renderUnmuted(job.inputs, { mode: 'decode' }, job);
        expect(getToggleTimes(frames, 'identicalInputs')).toEqual([1, 4.5]);
      });

      test('is decoded literally by a plugin', () => {
        const { outputs } = render({ inputs: [tone, tone], settings: { mode: 'decode' } });
        expect(getPeakDb(outputs[1])).toBe(-Infinity);
      });
    });

    test.each([
      ['mid alone in Decode', [TONE, SILENCE], 'decode', 1],
      ['side alone in Decode', [SILENCE, TONE], 'decode', -1],
      ['opposite inputs in Encode', [TONE, INVERTED_TONE], 'encode', -1],
      ['unrelated noise', [createNoise(4800, 0.5, 1), createNoise(4800, 0.5, 2)], 'inline', 0],
    ])('the correlation of %s is measured on left and right', (_name, inputs, mode, expected) => {
      expect(renderUnmuted(inputs, { mode }).frames[1].correlation).toBeCloseTo(expected, 1);
    });

    test('silence has no correlation', () => {
      expect(renderUnmuted([SILENCE, SILENCE], {}).frames[0].correlation).toBeNull();
    });

    test('a frame holds 256 scope points of the output', () => {
      const inputs = [createConstant(1600, 0.5), createConstant(1600, 0.25)];
      const { scopeSamples } = renderUnmuted(inputs, { mode: 'decode' }).frames[0];
      expect([...scopeSamples]).toEqual(Array(256).fill([0.75, 0.25]).flat());
    });

    test('pair statistics come only while they are enabled', () => {
      const { frames } = renderUnmuted(
        [TONE, TONE],
        {},
        { changes: [[2000, { pairAnalysis: true }]] },
      );
      expect(frames.map(frame => frame.pairStatistics !== null)).toEqual([false, true, true]);
    });

    test('pair statistics describe the raw inputs', () => {
      const inputs = [TONE, TONE.map(sample => -2 * sample)];
      const settings = { pairAnalysis: true, swapLR: true, midMute: true };
      const { pairStatistics } = renderUnmuted(inputs, settings).frames[2];
      const toneEnergy = 0.25 ** 2 / 2;
      expect(pairStatistics.energyA / toneEnergy).toBeCloseTo(1, 1);
      expect(pairStatistics.energyB / toneEnergy).toBeCloseTo(4, 1);
      expect(pairStatistics.crossProduct / toneEnergy).toBeCloseTo(-2, 1);
    });

    test('pair statistics reject 50 Hz by more than 45 dB', () => {
      const { frames } = renderUnmuted([createSine(4800, 50, 0.25), TONE], { pairAnalysis: true });
      const { energyA, energyB } = frames[2].pairStatistics;
      expect(10 * Math.log10(energyA / energyB)).toBeLessThan(-45);
    });

    test('a NaN sample leaves no trace in the stereo image or the pair statistics', () => {
      const renderWith = sample =>
        renderUnmuted([TONE.slice().fill(sample, 3, 4), INVERTED_TONE], {
          mode: 'encode',
          pairAnalysis: true,
        }).frames;
      expect(renderWith(NaN)).toEqual(renderWith(0));
    });
  });
}
