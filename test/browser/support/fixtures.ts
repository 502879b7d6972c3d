import { test as base, expect } from '@playwright/test';
import { installAudioProbe } from './audioProbe';
import { waitForMeters } from './controls';
import { launchChromium } from './launchChromium';
import { createMicrophoneFlags, createTones } from './microphone';
import { serveDirectory } from './serveDirectory';

export { expect };

export const test = base.extend({
  /** Serves dist/, so the app runs from the subdirectory /web/ and the plugin from /wam/. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async server({}, provide) {
    const server = await serveDirectory('dist');
    await provide(server);
    server.close();
  },

  /** Opens a page in a new Chromium. The test fails on any uncaught error or console error. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async createPage({}, provide, testInfo) {
    const browsers = [];
    const errors = [];
    await provide(async ({ microphone = createTones(), launchOptions, ...contextOptions } = {}) => {
      const args = microphone
        ? createMicrophoneFlags(microphone, testInfo.outputPath('input.wav'))
        : [];
      const browser = await launchChromium({ args, ...launchOptions });
      browsers.push(browser);
      const context = await browser.newContext({
        viewport: { width: 1280, height: 800 },
        permissions: ['microphone'],
        ...contextOptions,
      });
      context.setDefaultTimeout(15_000);
      context.on('weberror', webError => errors.push(webError.error().stack));
      context.on('console', message => message.type() === 'error' && errors.push(message.text()));
      await context.addInitScript(installAudioProbe);
      return context.newPage();
    });
    await Promise.all(browsers.map(browser => browser.close()));
    expect(errors).toEqual([]);
  },

  /** Opens the production build and waits until its meters show the microphone. */
  async openApp({ server, createPage }, provide) {
    await provide(async options => {
      const page = await createPage(options);
      await page.goto(`${server.origin}/web/`);
      await waitForMeters(page);
      return page;
    });
  },
});
