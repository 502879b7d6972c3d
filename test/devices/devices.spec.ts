import { setTimeout } from 'node:timers/promises';
import { countOpenContexts } from '../browser/support/audioProbe';
import { clickButtons, getButton, waitForMeters } from '../browser/support/controls';
import { expect } from '../browser/support/fixtures';
import { getPeriodicNullDb } from '../support/measurements';
import { decodeMidSide } from '../support/signals';
import { test } from './support/fixtures';
import { startBareWire } from './support/startBareWire';
import { SAMPLE_RATE } from './support/startPulseAudio';
import {
  countMsAbove,
  createStudio,
  PAIR,
  ROUTE_TEXT,
  startMonitoring,
  WINDOW_FRAMES,
} from './support/studio';

const DECODED = decodeMidSide(PAIR);
// Only the built-in microphone is this loud.
const BUILT_IN_DB = -10;

/** The best of several 0.1 s windows, because virtual devices drop out now and then by themselves. */
async function measureNullDb(takeRecording, expected) {
  const nullsDb = [];
  for (let count = 0; count < 4; count++) {
    await setTimeout(150);
    const recording = takeRecording().map(samples => samples.slice(-SAMPLE_RATE / 10));
    nullsDb.push(
      recording[0].length > WINDOW_FRAMES
        ? getPeriodicNullDb(recording, expected, WINDOW_FRAMES)
        : 0,
    );
  }
  return Math.min(...nullsDb);
}

test('Decode nulls as well as a bare wire does', async ({ pulse, tab, server }) => {
  createStudio(pulse);
  const takeHeadphones = await pulse.startRecording('Headphones');
  await tab.goto(`${server.origin}/blank`);
  await tab.evaluate(startBareWire);
  let wireNullDb;
  await expect
    .poll(async () => (wireNullDb = await measureNullDb(takeHeadphones, PAIR)))
    .toBeLessThan(-80);

  await startMonitoring(tab, server, 'default');
  // Each decoded channel sums the 16-bit rounding errors of two inputs, which is up to 6 dB more.
  await expect.poll(() => measureNullDb(takeHeadphones, DECODED)).toBeLessThan(wireNullDb + 6.1);
});

for (const devices of [['input'], ['output'], ['input', 'output']]) {
  for (const selection of ['chosen', 'default']) {
    for (const visibility of ['visible', 'hidden']) {
      test(`unplugging the ${selection} ${devices.join(' and ')} in a ${visibility} tab leaks at most 200 ms, and replugging resumes muted`, async ({
        pulse,
        chromium,
        tab,
        server,
      }) => {
        const { plug, unplug } = createStudio(pulse);
        let takeHeadphones = await pulse.startRecording('Headphones');
        const takeSpeaker = await pulse.startRecording('Speaker');
        await startMonitoring(tab, server, selection);
        await expect.poll(() => countMsAbove(takeHeadphones(), -60)).toBeGreaterThan(0);
        await tab.evaluate(() => (document.onvisibilitychange = () => (window.wasHidden = true)));

        async function unplugAndReplug() {
          devices.forEach(device => unplug[device]());
          await setTimeout(800);
          const leakMs = devices.includes('output')
            ? countMsAbove(takeSpeaker(), -90)
            : countMsAbove(takeHeadphones(), BUILT_IN_DB);
          console.log(`Leak: ${leakMs} ms`);
          expect(leakMs).toBeLessThanOrEqual(200);
          devices.forEach(device => plug[device]());
        }
        if (visibility === 'hidden') {
          tab = await chromium.runWithTabHidden(tab, unplugAndReplug);
          expect(await tab.evaluate(() => window.wasHidden)).toBe(true);
        } else {
          await unplugAndReplug();
        }

        // With the defaults, the top bar looks the same before the app has noticed the replug.
        await setTimeout(800);
        await expect(tab.getByRole('banner')).toContainText(ROUTE_TEXT[selection]);
        await waitForMeters(tab);
        takeHeadphones = await pulse.startRecording('Headphones');
        await clickButtons(tab, 'Output muted');
        await expect.poll(() => measureNullDb(takeHeadphones, DECODED)).toBeLessThan(-70);
        expect(countMsAbove(takeSpeaker(), -90)).toBe(0);
        expect(await countOpenContexts(tab)).toBe(1);
      });
    }
  }
}

test('a newly plugged device that becomes the default mutes the output', async ({
  pulse,
  tab,
  server,
}) => {
  createStudio(pulse);
  await startMonitoring(tab, server, 'default');
  pulse.plugOutput('Monitors');
  pulse.runPactl('set-default-sink', 'Monitors');
  await expect(tab.getByRole('alert')).toContainText('Muted to prevent feedback');
  await expect(getButton(tab, 'Output muted')).toBeVisible();
});

test('with no microphone the app says so, and starts when one is plugged in', async ({
  pulse,
  tab,
  server,
}) => {
  pulse.plugOutput('PairFeed');
  pulse.playLoop('PairFeed', PAIR);
  await tab.goto(`${server.origin}/web/`);
  await expect(tab.getByRole('alert')).toContainText('No microphone found');
  pulse.plugInput('Interface', 'PairFeed');
  await waitForMeters(tab);
});

test('100 losses and returns leave one audio graph and the settings intact', async ({
  pulse,
  tab,
  server,
}) => {
  const studio = createStudio(pulse);
  await startMonitoring(tab, server, 'chosen');
  let unplugInput = studio.unplug.input;
  // The pauses vary, so that changes land before, during and after each reopening.
  for (let count = 0; count < 100; count++) {
    unplugInput();
    await tab.evaluate(() => navigator.mediaDevices.enumerateDevices());
    await setTimeout((count * 37) % 60);
    unplugInput = studio.plug.input();
    await tab.evaluate(() => navigator.mediaDevices.enumerateDevices());
    await setTimeout((count * 53) % 250);
  }
  await setTimeout(1000);
  await expect(tab.getByRole('banner')).toContainText(ROUTE_TEXT.chosen);
  expect(await countOpenContexts(tab)).toBe(1);
  const takeHeadphones = await pulse.startRecording('Headphones');
  await clickButtons(tab, 'Output muted');
  await expect.poll(() => measureNullDb(takeHeadphones, DECODED)).toBeLessThan(-70);
});
