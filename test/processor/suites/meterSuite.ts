import { concatenateSignals, createConstant, createSine, toDecibels } from '../../support/signals';

const SAMPLE_RATE = 12_000;
const TONE_HZ = { mono: [300, 300], stereo: [300, 700], firstOnly: [300, 0], silence: [0, 0] };

/** Builds both inputs from [kind, seconds] sections, at 12 kHz. */
export function createSectionJob(...sections) {
  const inputs = [0, 1].map(channel =>
    concatenateSignals(
      ...sections.map(([kind, seconds]) =>
        createSine(seconds * SAMPLE_RATE, TONE_HZ[kind][channel], 0.25, SAMPLE_RATE),
      ),
    ),
  );
  return { inputs, sampleRate: SAMPLE_RATE, blockSizes: [100] };
}

/** The times in seconds at which `flag` changes, starting from false. */
export function getToggleTimes(frames, flag) {
  return frames.flatMap((frame, index) =>
    frame[flag] === (frames[index - 1]?.[flag] ?? false) ? [] : (index + 1) / 30,
  );
}

export function describeMeters(render) {
  function renderFrame(inputA, inputB, job) {
    return render({ inputs: [createConstant(1600, inputA), createConstant(1600, inputB)], ...job })
      .frames[0];
  }

  function getMonoTimes(sections, settings = {}) {
    return getToggleTimes(
      render({ ...createSectionJob(...sections), settings }).frames,
      'monoDetected',
    );
  }

  describe('meters', () => {
    test('there are 30 frames a second', () => {
      expect(render(createSectionJob(['stereo', 2])).frames).toHaveLength(60);
    });

    test('silence reads −120 dBFS', () => {
      expect(renderFrame(0, 0)).toMatchObject({
        inPeakA: -120,
        outPeakB: -120,
        midLevel: -120,
        digitalSilence: true,
      });
    });

    test('inputs are metered before Swap', () => {
      const frame = renderFrame(0.5, 0.1, { settings: { swapLR: true } });
      expect(frame.inPeakA).toBeCloseTo(toDecibels(0.5));
      expect(frame.outPeakA).toBeCloseTo(toDecibels(0.1));
    });

    test.each([
      [{ mode: 'inline' }, 0.3, 0.2],
      [{ mode: 'decode' }, 0.5, 0.1],
      [{ mode: 'decode', swapLR: true }, 0.1, 0.5],
      [{ mode: 'encode', midGainDb: -20, sideInvert: true }, 0.03, 0.2],
      [{ mode: 'decode', sideMute: true, bypass: true }, 0.5, 1e-6],
    ])('with %j, mid and side are metered after gain and mute', (settings, mid, side) => {
      const frame = renderFrame(0.5, 0.1, { settings });
      expect(frame.midLevel).toBeCloseTo(toDecibels(mid));
      expect(frame.sideLevel).toBeCloseTo(toDecibels(side));
    });

    test('a peak is metered with the gain in force when it passed', () => {
      const inputs = [createConstant(1600, 0).fill(0.1, 0, 10), createConstant(1600, 0)];
      const { frames } = render({
        inputs,
        settings: { mode: 'decode' },
        changes: [[100, { midGainDb: 20 }]],
      });
      expect(frames[0].midLevel).toBeCloseTo(-20);
    });

    test('M = S = 0.6 clips the left output only', () => {
      expect(renderFrame(0.6, 0.6, { settings: { mode: 'decode' } })).toMatchObject({
        inClipA: false,
        inClipB: false,
        outClipA: true,
        outClipB: false,
      });
    });

    test.each([7, 4096])('one clipped sample marks one frame, in blocks of %i', blockSize => {
      const inputs = [createConstant(9600, 0), createConstant(9600, 0).fill(-1, 1599, 1600)];
      const { frames } = render({ inputs, blockSizes: [blockSize] });
      expect(frames.filter(frame => frame.inClipB)).toHaveLength(1);
    });

    test('32767/32768 clips a device input but not a host input', () => {
      expect(renderFrame(32767 / 32768, 32766 / 32768, { deviceChannels: 2 })).toMatchObject({
        inClipA: true,
        inClipB: false,
        outClipA: false,
      });
      expect(renderFrame(32767 / 32768, 0).inClipA).toBe(false);
    });

    test('mono is detected after 1 s and released 0.5 s after stereo returns', () => {
      expect(
        getMonoTimes([
          ['mono', 2],
          ['stereo', 1],
        ]),
      ).toEqual([1, 2.5]);
    });

    test('silence pauses the mono count', () => {
      expect(
        getMonoTimes([
          ['mono', 0.5],
          ['silence', 2],
          ['mono', 1],
        ]),
      ).toEqual([3]);
    });

    test('stereo restarts the mono count', () => {
      expect(
        getMonoTimes([
          ['mono', 0.9],
          ['stereo', 0.1],
          ['mono', 1.5],
        ]),
      ).toEqual([2]);
    });

    test('in Decode the mono rule tests the side after Swap', () => {
      expect(getMonoTimes([['firstOnly', 2]], { mode: 'decode' })).toEqual([1]);
      expect(getMonoTimes([['firstOnly', 2]], { mode: 'decode', swapLR: true })).toEqual([]);
    });

    test('a muted side is not a mono input', () => {
      expect(getMonoTimes([['stereo', 2]], { mode: 'decode', sideMute: true })).toEqual([]);
    });
  });
}
