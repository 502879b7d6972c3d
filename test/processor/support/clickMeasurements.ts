import { getClickDb } from '../../support/measurements';
import { createConstant, createSine } from '../../support/signals';

const FREQUENCIES = [100, 1000];
export const FADE_FRAMES = 24_000;

/** Every single change from unity, as [settings before, change]. */
export const STEP_CHANGES = ['inline', 'decode', 'encode'].flatMap((mode, index, modes) =>
  [
    { midGainDb: -20 },
    { sideGainDb: -20 },
    { midMute: true },
    { sideMute: true },
    { midInvert: true },
    { sideInvert: true },
    { swapLR: true },
    { bypass: true },
    { mode: modes[(index + 1) % 3] },
    { mode: modes[(index + 2) % 3] },
  ].map(change => [{ mode }, change]),
);

/** The worst click in either output, with a −6 dBFS sine on the side input. */
export function measureClickDb(render, job, frameCount = 3000) {
  const clicksDb = FREQUENCIES.flatMap(frequency => {
    const inputs = [createConstant(frameCount, 0), createSine(frameCount, frequency, 0.5)];
    return render({ inputs, ...job }).outputs.map(getClickDb);
  });
  return Math.max(...clicksDb);
}

/** Steps at frame 1080, where the 100 Hz sine peaks, and 12 frames later, where the 1 kHz one does. */
export function measureStepClickDb(render, settings, change) {
  return Math.max(
    ...[1080, 1092].map(frame => measureClickDb(render, { settings, changes: [[frame, change]] })),
  );
}

/** A fade of the side gain from 0 to −20 dB over 0.5 s, one value a block, from frame 1024. */
export function createFadeJob(blockSize) {
  const changes = [];
  for (let frame = 0; frame <= FADE_FRAMES; frame += blockSize) {
    changes.push([1024 + frame, { sideGainDb: (-20 * frame) / FADE_FRAMES }]);
  }
  return { settings: { mode: 'decode' }, blockSizes: [blockSize], changes };
}

export function measureZipperDb(render, blockSize) {
  return measureClickDb(render, createFadeJob(blockSize), FADE_FRAMES + 3000);
}
