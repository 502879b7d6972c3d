import { createStoredPresets } from '../support/createStoredPresets';
import { getPeakDb } from '../support/measurements';
import { recordOutput } from './support/audioProbe';
import { clickButtons, expectGain, getButton, savePreset, typeGain } from './support/controls';
import { expect, test } from './support/fixtures';
import { writeStoredValue } from './support/writeStoredValue';

const EMPTY_STATE = 'No presets yet. Save the current settings to reuse them.';

let page;
test.beforeEach(async ({ openApp }) => {
  page = await openApp();
});

test('acceptance check 11: no presets saved; save "Wide vocal", rename it to "Wide", then delete it: the empty state returns and the settings are unchanged', async () => {
  await typeGain(page, 'Side', '6');
  await clickButtons(page, 'Presets: Default, edited');
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
  await savePreset(page, 'Wide vocal');
  await clickButtons(page, 'Actions for Wide vocal', 'Rename');
  await page.getByRole('textbox', { name: 'Preset name' }).fill('Wide');
  await clickButtons(page, 'Save', 'Actions for Wide', 'Delete');
  await expect(page.getByText('Delete “Wide”?')).toBeVisible();
  await clickButtons(page, 'Delete');
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();

  await clickButtons(page, 'Close');
  await expectGain(page, 'Side', '+6.0 dB');
  await expect(getButton(page, 'Presets: Unsaved')).toBeVisible();
});

test('a preset survives a reload, and its name stays text', async () => {
  await typeGain(page, 'Side', '6');
  await clickButtons(page, /^Presets/);
  await savePreset(page, '<b>x</b>');
  await clickButtons(page, 'Load Default');
  await expectGain(page, 'Side', '0.0 dB');
  await expect(page).toHaveURL(/web\/$/);
  await page.reload();
  await clickButtons(page, /^Presets/, /^Load <b>x<\/b>/);
  await expectGain(page, 'Side', '+6.0 dB');
  await expect(getButton(page, /^Presets/)).toHaveText('<b>x</b>');
});

test('a refused name stays in the field, with the cause beside it', async () => {
  await clickButtons(page, /^Presets/);
  await savePreset(page, ' Wide ');
  await savePreset(page, 'wide');
  await expect(page.getByRole('alert')).toHaveText('A preset named “Wide” already exists.');
  await expect(page.getByRole('textbox', { name: 'Preset name' })).toHaveValue('wide');
});

test('two tabs saving in turn lose nothing', async () => {
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await clickButtons(page, /^Presets/);
  await clickButtons(otherTab, /^Presets/);
  await savePreset(page, 'One');
  await savePreset(otherTab, 'Two');
  await savePreset(page, 'Three');
  await expect(getButton(page, /^Load/)).toHaveText([/^Default/, /^Three/, /^Two/, /^One/]);
});

test('sound goes on behind the sheet', async () => {
  await clickButtons(page, 'Output muted', /^Presets/);
  expect(getPeakDb((await recordOutput(page))[0])).toBeCloseTo(-12, 0);
});

test('1,000 presets scroll to the end with few rows rendered, and one more is refused', async () => {
  await writeStoredValue(page, 'presets', createStoredPresets(1000));
  await clickButtons(page, /^Presets/);
  await expect(getButton(page, 'Load Preset 1000')).toBeVisible();
  await expect(async () => {
    await page.getByTestId('preset-list').evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(getButton(page, 'Load Preset 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await getButton(page, /^Load/).count()).toBeLessThan(100);
  await savePreset(page, 'One more');
  await expect(page.getByRole('alert')).toContainText('1,000 presets, which is the limit');
});
