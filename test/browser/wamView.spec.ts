/* global host */
import { readFileSync } from 'node:fs';
import { DEFAULT_STATE } from '../../src/api/processor/ProcessorState';
import format1 from '../api/fixtures/format1.json';
import {
  clickButtons,
  dragFader,
  expectGain,
  getButton,
  getReadout,
  getSlider,
  readBarDb,
  savePreset,
  typeGain,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { serveDirectory } from './support/serveDirectory';
import { openHostPage } from './support/openHostPage';

const ALL_CHANGED_STATE = format1.presets[0].state;

let page;
test.beforeEach(async ({ createPage, server }) => {
  page = await openHostPage(await createPage(), server.origin);
});

async function openPlugin(state) {
  const index = await page.evaluate(async initialState => {
    await host.addPlugin(initialState);
    await host.openView(host.plugins.length - 1);
    return host.plugins.length - 1;
  }, state);
  return page.locator(`#slot-${index}`);
}

function getHostState(index = 0) {
  return page.evaluate(pluginIndex => host.plugins[pluginIndex].audioNode.getState(), index);
}

function resizeSlot(slot, width, height) {
  return slot.evaluate((element, size) => Object.assign(element.style, size), {
    width: `${width}px`,
    height: `${height}px`,
  });
}

/** Schedules Side gain to fall to −20 dB over 3 s. */
function startSideRamp() {
  return page.evaluate(() => {
    const node = host.plugins[0].audioNode;
    for (let step = 1; step <= 100; step++) {
      node.scheduleEvents(
        host.createAutomationEvent('sideGainDb', -step / 5, node.context.currentTime + 0.03 * step),
      );
    }
  });
}

test('acceptance check 9: host automation, a ramp on Side gain: the fader follows the ramp, and Link moves nothing', async () => {
  const slot = await openPlugin({ ...DEFAULT_STATE, link: true });
  await startSideRamp();
  await expectGain(slot, 'Side', /^−1?\d\./);
  await expectGain(slot, 'Side', '−20.0 dB');
  await expectGain(slot, 'Mid', '0.0 dB');
});

test('acceptance check 12: plugin opened in a compact host slot, resized to full panel: sliders become vertical faders with no loss of state', async () => {
  const slot = await openPlugin(ALL_CHANGED_STATE);
  for (const [width, height, orientation] of [
    [600, 259, 'horizontal'],
    [600, 260, 'vertical'],
    [399, 600, 'horizontal'],
    [400, 600, 'vertical'],
  ]) {
    await resizeSlot(slot, width, height);
    await expect(getSlider(slot, 'Side')).toHaveAttribute('aria-orientation', orientation);
    await expectGain(slot, 'Side', '+4.2 dB');
  }
  expect(await getHostState()).toEqual(ALL_CHANGED_STATE);
});

test('all ten controls can be set in a slot of 320 × 180', async () => {
  const slot = await openPlugin();
  await resizeSlot(slot, 320, 180);
  await clickButtons(slot, 'Mode: Inline');
  await slot.getByRole('radio', { name: 'Decode' }).click();
  await typeGain(slot, 'Mid', '-1.5');
  await typeGain(slot, 'Side', '4.2');
  await clickButtons(
    slot,
    'Swap M/S',
    'Bypass',
    'Mute mid',
    'Mute side',
    'Invert mid',
    'Invert side',
    'Link',
  );
  expect(await getHostState()).toEqual(ALL_CHANGED_STATE);
});

test('with all ten parameters off their defaults, reopening the view and reloading the project change none', async () => {
  const slot = await openPlugin(ALL_CHANGED_STATE);
  await expectGain(slot, 'Mid', '−1.5 dB');
  await page.evaluate(() => host.closeView(0));
  await page.evaluate(() => host.openView(0));
  await expect(slot.getByRole('button', { pressed: true })).toHaveCount(7);

  const savedProject = JSON.stringify(await getHostState());
  const reloadedSlot = await openPlugin();
  await page.evaluate(text => host.plugins[1].audioNode.setState(JSON.parse(text)), savedProject);
  await expect(reloadedSlot.getByRole('button', { pressed: true })).toHaveCount(7);
  expect(await getHostState(1)).toEqual(ALL_CHANGED_STATE);
});

test('a linked drag reports both gains to the host', async () => {
  await openPlugin({ ...DEFAULT_STATE, link: true, sideGainDb: 6 });
  await page.evaluate(() => {
    window.reported = {};
    host.plugins[0].audioNode.addEventListener(
      'wam-automation',
      ({ detail }) => (window.reported[detail.data.id] = detail.data.value),
    );
  });
  await dragFader(page, 'Mid', -12);
  expect(await page.evaluate(() => window.reported)).toEqual({ midGainDb: -12, sideGainDb: -6 });
});

test('automation does not overwrite a value being typed', async () => {
  const slot = await openPlugin();
  await getReadout(slot, 'Side').fill('3,');
  await startSideRamp();
  await expectGain(slot, 'Side', /^−/);
  await expect(getReadout(slot, 'Side')).toHaveValue('3,');
});

test('an edit does not disturb another parameter’s automation', async () => {
  const slot = await openPlugin();
  await startSideRamp();
  await typeGain(slot, 'Mid', '5');
  await expect.poll(getHostState).toMatchObject({ midGainDb: 5, sideGainDb: -20 });
});

test('keys typed into a field do not reach the host’s shortcuts', async () => {
  const slot = await openPlugin();
  await page.evaluate(() => (document.onkeydown = event => event.preventDefault()));
  await typeGain(slot, 'Mid', '-6');
  await expectGain(slot, 'Mid', '−6.0 dB');
});

test('two instances share presets and nothing else', async () => {
  const first = await openPlugin();
  const second = await openPlugin();
  await typeGain(first, 'Side', '6');
  await clickButtons(first, /^Presets/);
  await savePreset(first, 'Wide');
  await clickButtons(first, 'Close');
  expect(await getHostState(1)).toEqual(DEFAULT_STATE);
  await clickButtons(second, 'Presets: Default', 'Load Wide');
  await expectGain(second, 'Side', '+6.0 dB');
});

test('the host page’s styles are untouched', async () => {
  const readStyles = () =>
    page.evaluate(() =>
      [document.documentElement, document.body].map(element =>
        [...element.computedStyleMap()].map(entry => entry.join(': ')),
      ),
    );
  const stylesBefore = await readStyles();
  await expect(getButton(await openPlugin(), 'Link')).toBeVisible();
  expect(await readStyles()).toEqual(stylesBefore);
});

for (const [name, state, noticeText] of [
  ['malformed', { mode: 'wide' }, 'could not be read'],
  ['newer', { ...ALL_CHANGED_STATE, schemaVersion: 2 }, 'could not be read'],
  ['oversized', { ...ALL_CHANGED_STATE, padding: 'x'.repeat(70_000) }, 'larger than 64 kB'],
]) {
  test(`${name} state gives the defaults, and a notice when the view opens`, async () => {
    const slot = await openPlugin(state);
    await expect(slot.getByRole('alert')).toContainText(noticeText);
    expect(await getHostState()).toEqual(DEFAULT_STATE);
  });
}

test('a mono track gets the mono notice', async () => {
  const slot = await openPlugin();
  await page.evaluate(() => {
    const oscillator = new OscillatorNode(host.plugins[0].audioContext);
    oscillator.connect(host.plugins[0].audioNode);
    oscillator.start();
  });
  await expect(slot.getByRole('alert')).toContainText('Input is mono');
});

test('it loads from another origin in the SDK’s own host page', async ({ server }, testInfo) => {
  const sdkServer = await serveDirectory('node_modules/@webaudiomodules/sdk');
  // That page loads its plugin from ../index.js, and a song from the internet: a local WAV replaces it.
  await page.route(`${sdkServer.origin}/index.js`, route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `export { default } from '${server.origin}/wam/index.js';`,
    }),
  );
  await page.route(/\.mp3$/, route =>
    route.fulfill({
      contentType: 'audio/wav',
      body: readFileSync(testInfo.outputPath('input.wav')),
    }),
  );
  await page.goto(`${sdkServer.origin}/host/`);
  await typeGain(page, 'Mid', '-6');
  await page.locator('#player').evaluate(player => player.play());
  await expect.poll(() => readBarDb(page, 'outPeakA')).toBeGreaterThan(-20);
  sdkServer.close();
});
