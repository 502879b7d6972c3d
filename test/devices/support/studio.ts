import { expect } from '@playwright/test';
import { clickButtons, selectMode } from '../../browser/support/controls';
import { MID_HZ, SIDE_HZ } from '../../browser/support/microphone';
import { getPeakDb } from '../../support/measurements';
import { createSine } from '../../support/signals';
import { SAMPLE_RATE } from './startPulseAudio';

export const PAIR = [
  createSine(SAMPLE_RATE, MID_HZ, 0.125),
  createSine(SAMPLE_RATE, SIDE_HZ, 0.0625),
];
export const WINDOW_FRAMES = SAMPLE_RATE / 100;
export const ROUTE_TEXT = {
  chosen: 'Interface 1–2 → Headphones',
  default: 'System input 1–2 → System output',
};

/** A laptop's own devices, and an interface with headphones, which are the system defaults. */
export function createStudio(pulse) {
  pulse.plugOutput('Speaker');
  pulse.plugOutput('RoomFeed');
  pulse.plugOutput('PairFeed');
  pulse.plugInput('BuiltIn', 'RoomFeed');
  pulse.playLoop('RoomFeed', [
    createSine(SAMPLE_RATE, 1000, 0.9),
    createSine(SAMPLE_RATE, 1100, 0.05),
  ]);
  pulse.playLoop('PairFeed', PAIR);
  const plug = {
    input: () => pulse.plugInput('Interface', 'PairFeed'),
    output: () => pulse.plugOutput('Headphones'),
  };
  const unplug = { input: plug.input(), output: plug.output() };
  pulse.runPactl('set-default-source', 'Interface');
  pulse.runPactl('set-default-sink', 'Headphones');
  return { plug, unplug };
}

export async function startMonitoring(tab, server, selection) {
  await tab.goto(`${server.origin}/web/`);
  await selectMode(tab, 'Decode');
  if (selection === 'chosen') {
    await clickButtons(tab, 'Audio Setup');
    await tab.getByRole('radio', { name: /^Interface/ }).click();
    await tab.getByRole('radio', { name: /^Headphones/ }).click();
    await clickButtons(tab, 'Back');
  }
  await expect(tab.getByRole('banner')).toContainText(ROUTE_TEXT[selection]);
  await clickButtons(tab, 'Output muted');
}

export function countMsAbove([left], thresholdDb) {
  let windowCount = 0;
  for (let start = 0; start < left.length; start += WINDOW_FRAMES) {
    windowCount += getPeakDb(left.subarray(start, start + WINDOW_FRAMES)) > thresholdDb ? 1 : 0;
  }
  return 10 * windowCount;
}
