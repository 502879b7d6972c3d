import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getSlider = (scope, strip) => scope.getByRole('slider', { name: `${strip} gain` });
export const getReadout = (scope, strip) =>
  scope.getByRole('textbox', { name: `${strip} gain in dB` });

export async function clickButtons(scope, ...names) {
  for (const name of names) {
    await getButton(scope, name).click();
  }
}

export function selectMode(scope, name) {
  return scope.getByRole('radio', { name }).click();
}

export async function typeGain(scope, strip, text) {
  await getReadout(scope, strip).click({ delay: 30 });
  await getReadout(scope, strip).pressSequentially(text);
  await getReadout(scope, strip).press('Enter');
}

export function expectGain(scope, strip, text) {
  return expect(getSlider(scope, strip)).toHaveAttribute('aria-valuetext', text);
}

/** Drags a vertical fader by `distanceDb`, after the short movement that starts a drag. */
export async function dragFader(page, strip, distanceDb) {
  const { x, y, width, height } = await getSlider(page, strip).boundingBox();
  const startY = y + height / 2;
  await page.mouse.move(x + width / 2, startY + 8 * Math.sign(distanceDb));
  await page.mouse.down();
  await page.mouse.move(x + width / 2, startY);
  await page.mouse.move(x + width / 2, startY - (distanceDb / 72) * height, { steps: 5 });
  await page.mouse.up();
}

/** The level that a bar shows, from −60 to +6 dBFS. */
export async function readBarDb(scope, meterId) {
  const fraction = await scope
    .getByTestId(`${meterId}-bar`)
    .last()
    .evaluate(bar => {
      const barBox = bar.getBoundingClientRect();
      const coverBox = bar.querySelector('[data-testid$="-cover"]').getBoundingClientRect();
      return (coverBox.x - barBox.x) / barBox.width + (barBox.y - coverBox.y) / barBox.height;
    });
  return 66 * fraction - 60;
}

export function waitForMeters(page) {
  return expect
    .poll(() => readBarDb(page, 'inPeakA'), { intervals: [50], timeout: 20_000 })
    .toBeGreaterThan(-59);
}

export async function savePreset(scope, name) {
  await getButton(scope, 'Save current as…').click();
  await scope.getByRole('textbox', { name: 'Preset name' }).fill(name);
  await getButton(scope, 'Save').click();
}
