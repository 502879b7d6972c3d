import { appendFileSync, cpSync } from 'node:fs';
import { extractTone } from '../support/measurements';
import { recordOutput } from './support/audioProbe';
import { clickButtons, getButton, selectMode, waitForMeters } from './support/controls';
import { expect, test } from './support/fixtures';
import { CAPTURE_RATE, MID_HZ } from './support/microphone';
import { getGzippedScriptBytes, readScripts } from './support/scripts';
import { serveDirectory } from './support/serveDirectory';

function waitForServiceWorker(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller);
}

test('with the server stopped the app opens and decodes', async ({ openApp, server }) => {
  const page = await openApp();
  await waitForServiceWorker(page);
  server.close();
  await page.reload();
  await waitForMeters(page);
  await selectMode(page, 'Decode');
  await clickButtons(page, 'Output muted');
  const measureMidInRightEar = async () =>
    Math.max(...extractTone((await recordOutput(page))[1], MID_HZ, CAPTURE_RATE));
  await expect.poll(measureMidInRightEar).toBeCloseTo(0.25, 3);
});

test('Chromium finds the app installable', async ({ openApp }) => {
  const page = await openApp();
  const session = await page.context().newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // A test's browser profile is always a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await session.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Twolobe', startUrl: page.url() },
  });
});

test('the app never asks another origin for anything', async ({ createPage, server }) => {
  const page = await createPage();
  const origins = new Set();
  page.context().on('request', request => origins.add(new URL(request.url()).origin));
  await page.goto(`${server.origin}/web/`);
  await waitForMeters(page);
  await waitForServiceWorker(page);
  await clickButtons(
    page,
    'Output muted',
    /^Presets/,
    'Close',
    'Check pair',
    'Close',
    'Audio Setup',
  );
  expect([...origins]).toEqual([server.origin]);
});

test('an update waits and does not reload a page that is monitoring', async ({
  createPage,
}, testInfo) => {
  const siteDirectory = testInfo.outputPath('site');
  cpSync('dist/web', siteDirectory, { recursive: true });
  const server = await serveDirectory(siteDirectory);
  const page = await createPage();
  await page.goto(server.origin);
  await waitForMeters(page);
  await waitForServiceWorker(page);
  await clickButtons(page, 'Output muted');

  appendFileSync(`${siteDirectory}/sw.js`, '\n// next release');
  await page.evaluate(
    async () => (window.registration = await (await navigator.serviceWorker.ready).update()),
  );
  await page.waitForFunction(() => window.registration.waiting);
  await page.waitForTimeout(500);
  expect(await page.evaluate(() => window.registration.waiting.state)).toBe('installed');
  await expect(getButton(page, 'Output on')).toBeVisible();
  server.close();
});

test('the production builds hold nothing from dev/ or test/', () => {
  const scripts = [...readScripts('dist/web'), ...readScripts('dist/wam')].join();
  expect(scripts).toContain('Output muted');
  expect(scripts.match(/Demo pair|demo-pair|Simulated|audioProbe/)).toBeNull();
});

test('the app’s scripts are at most 300 kB gzipped', () => {
  expect(getGzippedScriptBytes('dist/web')).toBeLessThanOrEqual(300_000);
});
