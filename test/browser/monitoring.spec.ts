import { extractTone, getNullDb, getPeakDb, getPeriodicNullDb } from '../support/measurements';
import { concatenateSignals, decodeMidSide, toDecibels } from '../support/signals';
import { recordOutput } from './support/audioProbe';
import {
  clickButtons,
  getButton,
  readBarDb,
  selectMode,
  typeGain,
  waitForMeters,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { CAPTURE_RATE, createTones, MID_HZ, SIDE_HZ } from './support/microphone';

const joinSections = (...sections) =>
  [0, 1].map(channel => concatenateSignals(...sections.map(section => section[channel])));

test('acceptance check 1: fresh install, standalone launch with a microphone granted: the speaker is silent and the input meters move', async ({
  openApp,
}) => {
  const page = await openApp();
  await expect(getButton(page, 'Output muted')).toBeVisible();
  await expect.poll(() => readBarDb(page, 'inPeakB')).toBeCloseTo(toDecibels(0.125), 0);
  expect((await recordOutput(page)).map(getPeakDb)).toEqual([-Infinity, -Infinity]);
});

test('unmuted Decode gives L = M + S and R = M − S to −120 dBFS', async ({ openApp }) => {
  const page = await openApp();
  await selectMode(page, 'Decode');
  await clickButtons(page, 'Output muted');

  const expected = decodeMidSide(createTones());
  await expect
    .poll(async () => getPeriodicNullDb(await recordOutput(page), expected, CAPTURE_RATE / 100))
    .toBeLessThan(-120);
});

for (const [mode, expectedAmplitudes] of [
  ['Inline', [0.25, 0, 0, 0.125]],
  ['Encode', [0.125, 0.0625, 0.125, 0.0625]],
]) {
  test(`${mode} puts each tone in each output at the right level`, async ({ openApp }) => {
    const page = await openApp();
    await selectMode(page, mode);
    await clickButtons(page, 'Output muted');
    const measureAmplitudes = async () =>
      (await recordOutput(page)).flatMap(output =>
        [MID_HZ, SIDE_HZ].map(frequency =>
          Math.max(...extractTone(output, frequency, CAPTURE_RATE)),
        ),
      );
    await expect
      .poll(measureAmplitudes)
      .toEqual(expectedAmplitudes.map(amplitude => expect.closeTo(amplitude, 4)));
  });
}

test('acceptance check 3: Inline mode, Side at −48 dB and Mute Side: the output L and R are identical', async ({
  openApp,
}) => {
  const page = await openApp();
  await typeGain(page, 'Side', '-48');
  await clickButtons(page, 'Mute side', 'Output muted');
  await expect(async () => {
    const [left, right] = await recordOutput(page);
    expect(getPeakDb(left)).toBeGreaterThan(-20);
    expect(getNullDb(left, right)).toBe(-Infinity);
  }).toPass();
});

test('acceptance check 7: mono signal fed to both inputs in Inline mode: the mono notice appears, and disappears after stereo returns', async ({
  server,
  createPage,
}) => {
  const [mono] = createTones(3, 0.5);
  const page = await createPage({ microphone: joinSections([mono, mono], createTones(20)) });
  // The audio clock times the notice: each frame is logged with whether the notice shows after it.
  await page.addInitScript(() => {
    window.frameLog = [];
    window.AudioWorkletNode = class extends AudioWorkletNode {
      constructor(...args) {
        super(...args);
        this.port.addEventListener('message', ({ data: [, inPeakA] }) => {
          const previous = window.frameLog.at(-1) ?? {};
          previous.showsNotice = document.body.textContent.includes('Input is mono');
          window.frameLog.push({ hasMonoSignal: inPeakA > -9 });
        });
      }
    };
  });
  await page.goto(`${server.origin}/web/`);
  await page.waitForFunction(() => window.frameLog.length > 150);

  const log = await page.evaluate(() => window.frameLog);
  const countFramesBetween = find =>
    log[find](frame => frame.showsNotice) - log[find](frame => frame.hasMonoSignal) + 1;
  expect(countFramesBetween('findIndex')).toBeGreaterThanOrEqual(30);
  expect(countFramesBetween('findIndex')).toBeLessThan(36);
  expect(countFramesBetween('findLastIndex')).toBeLessThanOrEqual(16);
});

test('one microphone delivered on both inputs in Decode is heard in both ears, with its notice', async ({
  openApp,
}) => {
  const [mono] = createTones();
  const page = await openApp({ microphone: [mono, mono] });
  await selectMode(page, 'Decode');
  await clickButtons(page, 'Output muted');
  await expect(page.getByRole('alert')).toContainText(
    'Input is mono: both inputs carry the same signal',
  );
  const expectedDb = expect.closeTo(toDecibels(0.25));
  await expect
    .poll(async () => (await recordOutput(page)).map(getPeakDb))
    .toEqual([expectedDb, expectedDb]);
});

test('acceptance check 10: input driven above 0 dBFS, then lowered: the clip indicator stays lit until it is tapped', async ({
  openApp,
}) => {
  const page = await openApp({ microphone: joinSections(createTones(2, 1.2), createTones(30)) });
  const litLamp = getButton(page, 'Input L clipped. Clear');
  await expect(litLamp).toBeVisible();
  await expect.poll(() => readBarDb(page, 'inPeakA')).toBeCloseTo(-12, 0);
  await litLamp.click();
  await expect(getButton(page, 'Input not clipped')).toBeVisible();
});

test('sound goes on while the page is blocked for 2 s', async ({ openApp }) => {
  const page = await openApp();
  await clickButtons(page, 'Output muted');
  const { renderedSeconds, lastSamples } = await page.evaluate(async () => {
    const { outputNode } = window.audioProbe;
    const analyser = outputNode.connect(new AnalyserNode(outputNode.context, { fftSize: 8192 }));
    await new Promise(resolve => setTimeout(resolve, 100));
    const startTime = outputNode.context.currentTime;
    for (const endMs = performance.now() + 2000; performance.now() < endMs;);
    const samples = new Float32Array(8192);
    analyser.getFloatTimeDomainData(samples);
    return {
      renderedSeconds: outputNode.context.currentTime - startTime,
      lastSamples: [...samples],
    };
  });
  expect(renderedSeconds).toBeGreaterThan(1);
  expect(getPeakDb(lastSamples)).toBeGreaterThan(-20);
});

test('a source on the left leans left on the scope', async ({ openApp }) => {
  const [mid] = createTones();
  const page = await openApp({ microphone: [mid, mid.map(sample => 0.7 * sample)] });
  await selectMode(page, 'Decode');
  await expect(async () => {
    const coordinates = (await page.getByTestId('scope-trace').getAttribute('d'))
      .match(/-?\d+/g)
      .map(Number);
    const topY = Math.min(...coordinates.filter((_, index) => index % 2 === 1));
    const topX =
      coordinates[coordinates.findIndex((y, index) => index % 2 === 1 && y === topY) - 1];
    expect(topX / -topY).toBeCloseTo(-0.7, 1);
  }).toPass();
});

test('a reload restores the settings and mutes the output', async ({ openApp }) => {
  const page = await openApp();
  await selectMode(page, 'Decode');
  await typeGain(page, 'Side', '-3');
  await clickButtons(page, 'Output muted');
  await page.evaluate(() => navigator.locks.request('twolobe:session', () => {}));
  await page.reload();
  await waitForMeters(page);
  await expect(page.getByTestId('Recording angle')).toContainText('115°');
  await expect(getButton(page, 'Output muted')).toBeVisible();
});
