export const WINDOW_SIZES = [
  [320, 568],
  [360, 740],
  [412, 860],
  [844, 390],
  [820, 1180],
  [1280, 800],
].map(([width, height]) => ({ width, height }));

/** Makes Chromium report a folding screen with a 24 px hinge across its middle. Returns the hinge. */
export async function emulateHinge(page, orientation, width, height) {
  const isVertical = orientation === 'vertical';
  const offset = (isVertical ? width : height) / 2 - 12;
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setDeviceMetricsOverride', {
    width,
    height,
    deviceScaleFactor: 1,
    mobile: false,
    displayFeature: { orientation, offset, maskLength: 24 },
  });
  return isVertical
    ? { x: offset, y: 0, width: 24, height }
    : { x: 0, y: offset, width, height: 24 };
}

/** Returns the name and bounds of every control, drawing and meter on the top screen. */
export function listControlBoxes(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('input, [role=button], [role=radio], [role=slider], [role=img]')]
      .filter(element => !element.closest('[aria-hidden=true]'))
      .map(element => ({
        name: element.ariaLabel,
        role: element.role,
        ...element.getBoundingClientRect().toJSON(),
      })),
  );
}

export function doBoxesOverlap(first, second) {
  const getOverlap = (start, size) =>
    Math.min(first[start] + first[size], second[start] + second[size]) -
    Math.max(first[start], second[start]);
  return getOverlap('x', 'width') > 0.5 && getOverlap('y', 'height') > 0.5;
}
