import { installAudioProbe } from '../../browser/support/audioProbe';
import { test as base, expect } from '../../browser/support/fixtures';
import { startChromium } from './startChromium';
import { startPulseAudio } from './startPulseAudio';

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async pulse({}, provide) {
    const pulse = await startPulseAudio();
    await provide(pulse);
    await pulse.stop();
  },

  /** A Chromium that uses the private sound server. */
  async chromium({ pulse, server }, provide) {
    const chromium = await startChromium(pulse.env, server.origin);
    await provide(chromium);
    await chromium.stop();
  },

  async tab({ chromium: { tab } }, provide) {
    const errors = [];
    tab.on('pageerror', error => errors.push(error.stack));
    await tab.addInitScript(installAudioProbe);
    await provide(tab);
    expect(errors).toEqual([]);
  },
});
