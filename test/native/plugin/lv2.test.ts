import { describeSignal } from '../../processor/suites/signalSuite';
import { describeSmoothing } from '../../processor/suites/smoothingSuite';
import { getNullDb, getPeakDb } from '../../support/measurements';
import { createNoise, deinterleave, interleave, toLinear } from '../../support/signals';
import { buildTestProgram } from '../support/buildTestProgram';
import { createProgramRenderer, pipeSamples } from '../support/createProgramRenderer';
import { PROJECT_ROOT } from '../support/runCommand';
import { buildPlugins } from './buildPlugins';

const NOISE = [createNoise(9600, 0.5, 1), createNoise(9600, 0.5, 2)];

let renderLv2;
beforeAll(() => {
  const env = { ...process.env, LV2_PATH: buildPlugins(`${PROJECT_ROOT}/build/lilv-home`).lv2 };
  renderLv2 = createProgramRenderer([buildTestProgram('render_lv2', 'address')], { env });
});

function renderWithFfmpeg(filter) {
  const format = ['-f', 'f32le', '-ar', '48000', '-ac', '2'];
  return deinterleave(
    pipeSamples('ffmpeg', [...format, '-i', '-', '-af', filter, ...format, '-'], interleave(NOISE)),
  );
}

describe('the built LV2, hosted through lilv', () => {
  describeSignal(job => renderLv2(job));
  describeSmoothing(job => renderLv2(job));

  test.each([
    ['inline', 'lr>lr'],
    ['decode', 'ms>lr'],
    ['encode', 'lr>ms'],
  ])('agrees with ffmpeg stereotools to −120 dBFS in %s', (mode, ffmpegMode) => {
    const { outputs } = renderLv2({
      inputs: NOISE,
      settings: { mode, midGainDb: -4.5, sideGainDb: 3.2 },
    });
    const expected = renderWithFfmpeg(
      `stereotools=mode=${ffmpegMode}:mlev=${toLinear(-4.5)}:slev=${toLinear(3.2)}`,
    );
    expect(getNullDb(outputs[0], expected[0])).toBeLessThan(-120);
    expect(getNullDb(outputs[1], expected[1])).toBeLessThan(-120);
  });

  test('is silent at an unsupported sample rate', () => {
    expect(getPeakDb(renderLv2({ inputs: NOISE, sampleRate: 768_000 }).outputs[0])).toBe(-Infinity);
  });
});
