import AxeBuilder from '@axe-core/playwright';
import {
  clickButtons,
  expectGain,
  getButton,
  getSlider,
  savePreset,
  selectMode,
} from './support/controls';
import { expect, test } from './support/fixtures';

async function expectNoSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

/** Presses Tab until `control` has the focus, then presses `key`. */
async function tabToAndPress(page, control, key = 'Enter') {
  for (let count = 0; !(await control.evaluate(element => element.matches(':focus'))); count++) {
    expect(count, `Tab presses to reach ${control}`).toBeLessThan(40);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press(key);
}

for (const viewport of [
  { width: 1280, height: 800 },
  { width: 320, height: 568 },
]) {
  test(`axe finds nothing serious on any screen at a width of ${viewport.width}`, async ({
    openApp,
  }) => {
    const page = await openApp();
    await selectMode(page, 'Decode');
    await page.setViewportSize(viewport);
    await clickButtons(page, /^Presets/);
    await savePreset(page, 'Forest');
    for (const buttonNames of [
      [],
      ['Actions for Forest', 'Rename'],
      ['Close'],
      ['Check pair'],
      ['Close', 'Audio Setup', /^Mid pattern/],
    ]) {
      await clickButtons(page, ...buttonNames);
      await expectNoSeriousViolations(page);
    }
  });
}

test('settings are changed and saved as a preset by keyboard alone', async ({ openApp }) => {
  const page = await openApp();
  await tabToAndPress(page, page.getByRole('radio', { name: 'Decode' }), 'Space');
  await tabToAndPress(page, getButton(page, 'Link'), 'Space');
  await tabToAndPress(page, getSlider(page, 'Side'), 'ArrowDown');
  await expectGain(page, 'Mid', '−1.0 dB');
  await tabToAndPress(page, getButton(page, /^Presets/));
  await tabToAndPress(page, getButton(page, 'Save current as…'));
  await page.keyboard.type('Forest\n');
  await expect(getButton(page, 'Load Forest, loaded')).toContainText(
    'Decode · Mid −1.0 · Side −1.0',
  );
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Presets: Forest')).toBeFocused();
});

test('Audio Setup works by keyboard alone', async ({ openApp }) => {
  const page = await openApp();
  await tabToAndPress(page, getButton(page, 'Audio Setup'));
  await tabToAndPress(page, getButton(page, 'Mid pattern: Cardioid'));
  await tabToAndPress(page, page.getByRole('radio', { name: 'Omni' }));
  await expect(getButton(page, 'Mid pattern: Omni')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Check pair')).toBeVisible();
});

test('the browser’s Back closes a sheet and leaves the sound on', async ({ openApp }) => {
  const page = await openApp();
  await clickButtons(page, 'Output muted', /^Presets/);
  await expect(page).toHaveURL(/screen=Presets/);
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, 'Output on')).toBeVisible();
});
