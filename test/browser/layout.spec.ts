import {
  clickButtons,
  getButton,
  getReadout,
  getSlider,
  selectMode,
  typeGain,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { doBoxesOverlap, emulateHinge, listControlBoxes, WINDOW_SIZES } from './support/layout';

async function listLayoutProblems(page) {
  const boxes = await listControlBoxes(page);
  return boxes.flatMap(box => [
    ...(box.left < 0 || box.right > page.viewportSize().width ? [`${box.name} is cut off`] : []),
    ...(Math.min(box.width, box.height) < 43.5 ? [`${box.name} is under 44 points`] : []),
    ...boxes
      .filter(other => other !== box && doBoxesOverlap(box, other))
      .map(other => `${box.name} overlaps ${other.name}`),
  ]);
}

for (const [screen, buttonNames] of Object.entries({
  Main: [],
  'Audio Setup': ['Audio Setup'],
  Presets: [/^Presets/],
  'Check pair': ['Check pair'],
})) {
  test(`on ${screen} no control is cut off, overlapped or too small at any size`, async ({
    openApp,
  }, testInfo) => {
    const page = await openApp();
    await selectMode(page, 'Decode');
    await clickButtons(page, ...buttonNames);
    for (const size of WINDOW_SIZES) {
      await page.setViewportSize(size);
      await page.screenshot({ path: testInfo.outputPath(`${size.width}x${size.height}.png`) });
      await expect.poll(() => listLayoutProblems(page), JSON.stringify(size)).toEqual([]);
    }
  });
}

test('the change at 399/400 points keeps a clip latch and a half-typed value', async ({
  openApp,
}) => {
  const page = await openApp({ viewport: { width: 400, height: 860 } });
  await typeGain(page, 'Side', '24');
  await expect(getButton(page, /^Output .* clipped. Clear/)).toBeVisible();
  await typeGain(page, 'Side', '0');
  await getReadout(page, 'Mid').fill('-1');
  await expect(getSlider(page, 'Mid')).toHaveAttribute('aria-orientation', 'vertical');

  await page.setViewportSize({ width: 399, height: 860 });
  await expect(getSlider(page, 'Mid')).toHaveAttribute('aria-orientation', 'horizontal');
  await expect(getButton(page, /^Output .* clipped. Clear/)).toBeVisible();
  await page.keyboard.type('2\n');
  await expect(getReadout(page, 'Mid')).toHaveValue('−12.0 dB');
});

test('in Compact the mode is a dropdown', async ({ openApp }) => {
  const page = await openApp({ viewport: { width: 360, height: 740 } });
  await clickButtons(page, 'Mode: Inline');
  await selectMode(page, 'Decode');
  await expect(getButton(page, 'Mode: Decode')).toBeFocused();
});

for (const [orientation, width, height, axis] of [
  ['vertical', 840, 700, 'x'],
  ['horizontal', 700, 840, 'y'],
]) {
  test(`a ${orientation} hinge parts the meters from the controls, with nothing under it`, async ({
    openApp,
  }) => {
    const page = await openApp();
    const hinge = await emulateHinge(page, orientation, width, height);
    await expect
      .poll(async () => (await getButton(page, 'Bypass').boundingBox())[axis])
      .toBeGreaterThan(hinge[axis]);
    expect(
      (await page.getByRole('group', { name: 'Output meters' }).boundingBox())[axis],
    ).toBeLessThan(hinge[axis]);

    await expect
      .poll(async () => (await listControlBoxes(page)).filter(box => doBoxesOverlap(box, hinge)))
      .toEqual([]);
  });
}
