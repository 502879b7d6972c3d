import { chromium } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { findChromium } from '../../browser/support/launchChromium';

const FLAGS = [
  '--headless',
  '--remote-debugging-port=0',
  '--window-size=1280,900',
  '--no-first-run',
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
];

async function readEndpoint(stderr) {
  for await (const line of createInterface(stderr)) {
    if (line.startsWith('DevTools listening on ')) {
      return line.split(' ').at(-1);
    }
  }
  throw new Error('Chromium exited before it printed its DevTools endpoint');
}

/** A permission granted through DevTools would end with the connection; this one is the user's. */
function createProfile(directory, allowedOrigin) {
  const exceptions = { media_stream_mic: { [`${allowedOrigin},*`]: { setting: 1 } } };
  mkdirSync(`${directory}/Default`, { recursive: true });
  writeFileSync(
    `${directory}/Default/Preferences`,
    JSON.stringify({ profile: { content_settings: { exceptions } } }),
  );
  return directory;
}

/** Starts Chromium with one tab. Playwright's own launch would mute it and turn throttling off. */
export async function startChromium(env, allowedOrigin) {
  const profileDirectory = createProfile(`${env.HOME}/profile`, allowedOrigin);
  const child = spawn(
    findChromium(),
    [...FLAGS, `--user-data-dir=${profileDirectory}`, 'about:blank'],
    { env },
  );
  const endpoint = await readEndpoint(child.stderr);
  child.stderr.resume();
  const connect = async () => (await chromium.connectOverCDP(endpoint)).contexts()[0];

  return {
    tab: (await connect()).pages()[0],

    /** Runs `task` with `tab` behind another tab, and returns a new handle to `tab`. */
    async runWithTabHidden(tab, task) {
      await (await tab.context().newPage()).bringToFront();
      // A page counts as visible for as long as Playwright is attached to it.
      await tab.context().browser().close();
      await setTimeout(500);
      await task();
      return (await connect()).pages().find(page => page.url() === tab.url());
    },

    async stop() {
      child.kill();
      await once(child, 'close');
    },
  };
}
