import {
  clickButtons,
  dragFader,
  expectGain,
  getButton,
  getReadout,
  getSlider,
  selectMode,
  typeGain,
} from './support/controls';
import { expect, test } from './support/fixtures';

let page;
test.beforeEach(async ({ openApp }) => {
  page = await openApp();
});

test('acceptance check 5: Mid at 0 dB and Side at +6 dB, Link on, drag Mid to +20 dB: Side stops at +24 dB and Mid at +18 dB', async () => {
  await typeGain(page, 'Side', '6');
  await clickButtons(page, 'Link');
  await dragFader(page, 'Mid', 20);
  await expectGain(page, 'Side', '+24.0 dB');
  await expectGain(page, 'Mid', '+18.0 dB');
});

test('acceptance check 6: type "30" in the Mid readout: the value becomes +24.0 dB', async () => {
  await getReadout(page, 'Mid').click();
  await page.keyboard.type('30\n', { delay: 30 });
  await expect(getReadout(page, 'Mid')).toHaveValue('+24.0 dB');
  await expect(page.getByRole('alert')).toContainText('Mid gain stops at +24.0 dB');
});

test('acceptance check 8: switch modes: the meters are labelled M/S and L/R by what they carry', async () => {
  for (const [mode, inputLabels, outputLabels] of [
    ['Decode', 'M/S', 'L/R'],
    ['Encode', 'L/R', 'M/S'],
    ['Inline', 'L/R', 'L/R'],
  ]) {
    await selectMode(page, mode);
    await expect(page.getByRole('group', { name: `Input meters ${inputLabels}` })).toContainText(
      inputLabels.replace('/', ''),
    );
    await expect(page.getByRole('group', { name: `Output meters ${outputLabels}` })).toContainText(
      outputLabels.replace('/', ''),
    );
  }
});

test('in Decode with Swap and Bypass, inputs and outputs are labelled S/M', async () => {
  await selectMode(page, 'Decode');
  await clickButtons(page, 'Swap M/S', 'Bypass');
  await expect(getButton(page, 'Swap M/S')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByRole('group', { name: 'meters S/M' })).toHaveCount(2);
});

test('a drag moves the gain relative to where it was', async () => {
  await dragFader(page, 'Side', -12);
  await expectGain(page, 'Side', '−12.0 dB');
});

test('a tap never moves the gain', async () => {
  await typeGain(page, 'Side', '3,5');
  await getSlider(page, 'Side').click();
  await expectGain(page, 'Side', '+3.5 dB');
});

test('a double tap resets the gain', async () => {
  await typeGain(page, 'Side', '−6 dB');
  await getSlider(page, 'Side').dblclick();
  await expectGain(page, 'Side', '0.0 dB');
});

test('arrow keys step 1 dB, or 0.1 dB with Shift', async () => {
  await getSlider(page, 'Mid').press('ArrowUp');
  await getSlider(page, 'Mid').press('Shift+ArrowDown');
  await expectGain(page, 'Mid', '+0.9 dB');
});

test('text that is not a number is refused, and the value stays', async () => {
  await typeGain(page, 'Mid', '-6');
  await typeGain(page, 'Mid', '3abc');
  await expect(page.getByRole('alert')).toContainText('Mid gain needs a number');
  await expect(getReadout(page, 'Mid')).toHaveValue('−6.0 dB');
});

test('Escape discards a half-typed value', async () => {
  await getReadout(page, 'Mid').fill('12');
  await page.keyboard.press('Escape');
  await page.keyboard.press('Tab');
  await expect(getReadout(page, 'Mid')).toHaveValue('0.0 dB');
});
