import { setTimeout } from 'node:timers/promises';
import { getPeakDb } from '../support/measurements';
import { recordOutput } from './support/audioProbe';
import { clickButtons, getButton, getSlider, readBarDb, waitForMeters } from './support/controls';
import { test } from './support/devServerFixture';
import { expect } from './support/fixtures';

async function openDemo(createPage, devUrl) {
  const page = await createPage();
  await page.goto(devUrl);
  await clickButtons(page, 'Use demo pair', 'Demo controls');
  await expect(page.getByRole('banner')).toContainText('Demo pair');
  return page;
}

/** Resolves when the browser has refused to start audio. Any query of the page would count as a click. */
async function openWithoutMicrophone(createPage, devUrl) {
  const page = await createPage({ microphone: null, permissions: [] });
  await page.addInitScript(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  const refusal = page.waitForEvent('console', {
    predicate: message => message.text().includes('not allowed to start'),
    timeout: 60_000,
  });
  await page.goto(devUrl, { waitUntil: 'commit' });
  await refusal;
  return page;
}

test('a first run with no microphone meters the demo pair in Decode after one click', async ({
  createPage,
  devUrl,
}) => {
  const page = await openWithoutMicrophone(createPage, devUrl);
  await setTimeout(3000);
  await clickButtons(page, 'Output muted');
  await waitForMeters(page);
  await expect(page.getByRole('banner')).toContainText('Demo pair');
  await expect(page.getByRole('radio', { name: 'Decode' })).toBeChecked();
});

test('a click while the audio is still opening starts it too', async ({ createPage, devUrl }) => {
  const page = await openWithoutMicrophone(createPage, devUrl);
  await page.mouse.click(600, 130);
  await waitForMeters(page);
});

test('the pair check mends crossed leads and a reversed side, and the left ear ends up louder', async ({
  createPage,
  devUrl,
}) => {
  const page = await openDemo(createPage, devUrl);
  for (const label of ['Cross the leads', 'Reverse side', 'Front']) {
    await page.getByLabel(label, { exact: true }).check();
  }
  await clickButtons(page, 'Check pair', 'Listen');
  await expect(page.getByText('Step 2 of 2')).toBeVisible({ timeout: 30_000 });
  await page.getByLabel('Front left', { exact: true }).check();
  await clickButtons(page, 'Listen');
  await expect(
    page.getByText('The leads are crossed, and left and right are reversed'),
  ).toBeVisible({ timeout: 30_000 });
  await clickButtons(page, 'Apply', 'Output muted');

  await expect(async () => {
    const [leftDb, rightDb] = (await recordOutput(page)).map(getPeakDb);
    expect(leftDb).toBeGreaterThan(rightDb + 12);
  }).toPass();
});

test('unplugging the demo pair says so, and plugging it in again resumes muted', async ({
  createPage,
  devUrl,
}) => {
  const page = await openDemo(createPage, devUrl);
  await clickButtons(page, 'Output muted');
  await page.getByLabel('Unplug').check();
  await expect(page.getByRole('alert')).toContainText(
    'Audio device disconnected. Plug in Demo pair.',
  );
  await page.getByLabel('Unplug').uncheck();
  await expect(page.getByRole('banner')).toContainText('Demo pair');
  await expect(getButton(page, 'Output muted')).toBeVisible();
});

test('the plugin host page plays through both slots and moves the Side fader', async ({
  createPage,
  devUrl,
}) => {
  const page = await createPage();
  await page.goto(`${devUrl}host/`);
  const decodeSlot = page.locator('#decode');
  await expect(getSlider(decodeSlot, 'Side')).toBeVisible();
  await clickButtons(page, 'Play a Side ramp');
  await expect.poll(() => readBarDb(decodeSlot, 'outPeakA')).toBeGreaterThan(-40);
  await expect(getSlider(decodeSlot, 'Side')).toHaveAttribute('aria-valuetext', /−[12]\d/);
});
