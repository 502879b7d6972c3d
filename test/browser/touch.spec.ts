import {
  clickButtons,
  expectGain,
  getButton,
  getReadout,
  getSlider,
  savePreset,
  selectMode,
} from './support/controls';
import { expect, test } from './support/fixtures';

const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true };

async function getCenter(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function swipeControl(page, control, distanceX, distanceY) {
  const { x, y } = await getCenter(control);
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const touchPoints = [{ x: x + (distanceX * step) / 10, y: y + (distanceY * step) / 10 }];
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Presses `first`, and the button named `secondName` in the first frame in which it is uncovered. */
function pressInQuickSuccession(first, secondName) {
  return first.evaluate(async (button, name) => {
    button.click();
    while (button.isConnected) {
      await new Promise(requestAnimationFrame);
    }
    document.querySelector(`[aria-label="${name}"]`).click();
  }, secondName);
}

test('a drag discards a half-typed gain, which would otherwise apply later', async ({
  openApp,
}) => {
  const page = await openApp(PHONE);
  await getReadout(page, 'Mid').fill('20');
  await swipeControl(page, getSlider(page, 'Mid'), -100, 0);
  await getButton(page, 'Output muted').tap();
  await expect(getReadout(page, 'Mid')).toHaveValue(/^−(1|2)\d/);
});

test('a vertical swipe over a horizontal fader leaves the gain alone', async ({ openApp }) => {
  const page = await openApp({ ...PHONE, viewport: { width: 568, height: 320 } });
  await swipeControl(page, getSlider(page, 'Mid'), 0, -80);
  await expectGain(page, 'Mid', '0.0 dB');
});

test('a second tap on the mode button closes its menu and keeps the mode', async ({ openApp }) => {
  const page = await openApp(PHONE);
  await clickButtons(page, 'Mode: Inline');
  await selectMode(page, 'Decode');
  const { x, y } = await getCenter(getButton(page, 'Mode: Decode'));
  await page.touchscreen.tap(x, y);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.touchscreen.tap(x, y);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, 'Mode: Decode')).toBeVisible();
});

test('a double tap that closes a sheet does not unmute', async ({ openApp }) => {
  const page = await openApp(PHONE);
  await clickButtons(page, 'Check pair');
  await pressInQuickSuccession(getButton(page, 'Close'), 'Output muted');
  await expect(getButton(page, 'Output muted')).toBeEnabled();
});

test('a double tap on Delete does not skip the confirmation', async ({ openApp }) => {
  const page = await openApp(PHONE);
  await clickButtons(page, /^Presets/);
  await savePreset(page, 'Forest');
  await clickButtons(page, 'Actions for Forest');
  await pressInQuickSuccession(getButton(page, 'Delete'), 'Delete');
  await clickButtons(page, 'Cancel');
  await expect(getButton(page, /^Load Forest/)).toBeVisible();
});
