// Monitors for SOAK_SECONDS (default 15) while seeded random actions change everything around it.
import { setTimeout } from 'node:timers/promises';
import { countOpenContexts } from '../browser/support/audioProbe';
import {
  clickButtons,
  getButton,
  getSlider,
  selectMode,
  typeGain,
} from '../browser/support/controls';
import { expect } from '../browser/support/fixtures';
import { WINDOW_SIZES } from '../browser/support/layout';
import { createRandom } from '../support/signals';
import { test } from './support/fixtures';
import { countMsAbove, createStudio, ROUTE_TEXT, startMonitoring } from './support/studio';

const SOAK_SECONDS = Number(process.env.SOAK_SECONDS ?? 15);
const TOGGLE_NAMES = [
  /^Swap/,
  'Bypass',
  'Link',
  'Mute mid',
  'Mute side',
  'Invert mid',
  'Invert side',
];

test('a soak leaves memory level, with no error, stuck notice or unasked sound', async ({
  pulse,
  tab,
  server,
}) => {
  test.setTimeout((SOAK_SECONDS + 120) * 1000);
  tab.setDefaultTimeout(15_000);
  const { plug, unplug } = createStudio(pulse);
  const takeHeadphones = await pulse.startRecording('Headphones');
  const takeSpeaker = await pulse.startRecording('Speaker');
  const session = await tab.context().newCDPSession(tab);
  await startMonitoring(tab, server, 'chosen');

  const getRandom = createRandom(1);
  const pickOne = items => items[Math.floor(getRandom(0, items.length))];
  const actions = [
    () => clickButtons(tab, pickOne(TOGGLE_NAMES), pickOne(TOGGLE_NAMES)),
    () => typeGain(tab, pickOne(['Mid', 'Side']), getRandom(-60, 30).toFixed(2)),
    () => getSlider(tab, pickOne(['Mid', 'Side'])).dblclick(),
    () => clickButtons(tab, /^Output (on|muted)$/),
    () => clickButtons(tab, 'Audio Setup', 'Back'),
    () => clickButtons(tab, /^Presets/, 'Close'),
    () => clickButtons(tab, 'Check pair', 'Listen', 'Close'),
    () => tab.setViewportSize(pickOne(WINDOW_SIZES)).then(() => setTimeout(200)),
    async function changeMode() {
      if (await getButton(tab, /^Mode:/).isVisible()) {
        await clickButtons(tab, /^Mode:/);
      }
      await selectMode(tab, pickOne(['Inline', 'Decode', 'Encode']));
    },
    async function replugInput() {
      unplug.input();
      await expect(tab.getByRole('banner')).toContainText('No audio');
      await setTimeout(400);
      takeHeadphones();
      unplug.input = plug.input();
      await expect(tab.getByRole('banner')).toContainText(ROUTE_TEXT.chosen);
      await setTimeout(200);
      expect(countMsAbove(takeHeadphones(), -90)).toBe(0);
    },
  ];

  async function runActions(seconds) {
    for (const endMs = Date.now() + seconds * 1000; Date.now() < endMs;) {
      await pickOne(actions)();
      expect(countMsAbove(takeSpeaker(), -90)).toBe(0);
    }
  }

  async function measureMemoryAtDefaults() {
    await tab.setViewportSize(WINDOW_SIZES.at(-1));
    await setTimeout(200);
    await clickButtons(tab, /^Presets/, /^Load Default/);
    await expect(tab.getByRole('alert')).toHaveCount(0);
    await session.send('HeapProfiler.collectGarbage');
    const { usedSize } = await session.send('Runtime.getHeapUsage');
    const { nodes, jsEventListeners } = await session.send('Memory.getDOMCounters');
    return { heapMegabytes: Math.round(usedSize / 1e4) / 100, nodes, jsEventListeners };
  }

  // The warm-up compiles every code path, which takes memory once.
  for (const runAction of actions) {
    await runAction();
  }
  await runActions(SOAK_SECONDS / 3);
  const before = await measureMemoryAtDefaults();
  await runActions((2 * SOAK_SECONDS) / 3);
  const after = await measureMemoryAtDefaults();
  console.log('Memory:', before, '→', after);

  expect(after.heapMegabytes - before.heapMegabytes).toBeLessThan(3);
  // Chromium keeps the last clicked and last edited elements, each with a panel of some 250 nodes.
  expect(after.nodes - before.nodes).toBeLessThan(1000);
  expect(await countOpenContexts(tab)).toBe(1);
});
