import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { WaveFile } from 'wavefile';
import { getClickDb, getPeakDb } from '../../support/measurements';
import { runCommand } from '../support/runCommand';
import { buildPlugins } from './buildPlugins';

const ARDOUR_LIBRARY_DIRECTORY = '/usr/lib/ardour7';

let workDirectory;
let env;

beforeAll(async () => {
  workDirectory = mkdtempSync(path.join(tmpdir(), 'twolobe-ardour-'));
  const { lv2, vst3 } = buildPlugins(workDirectory);
  env = {
    PATH: process.env.PATH,
    HOME: workDirectory,
    LV2_PATH: `${lv2}:/usr/lib/lv2`,
    LD_LIBRARY_PATH: ARDOUR_LIBRARY_DIRECTORY,
  };
  // Ardour ignores a scan that is not at least a second newer than the plugin.
  await setTimeout(1100);
  runCommand(`${ARDOUR_LIBRARY_DIRECTORY}/ardour-vst3-scanner`, ['-f', `${vst3}/Twolobe.vst3`], {
    env,
  });
});

afterAll(() => rmSync(workDirectory, { recursive: true }));

describe.each([
  ['LV2', { Enabled: 0 }],
  ['VST3', { Bypass: 1 }],
])('the %s in Ardour', (format, bypassParameter) => {
  let printed;
  let recording;

  beforeAll(() => {
    const projectDirectory = path.join(workDirectory, format);
    const args = [path.join(__dirname, 'ardourSession.lua'), projectDirectory, format];
    const stdout = runCommand('ardour7-lua', args, { env, timeout: 90_000 });
    printed = Object.fromEntries(
      Array.from(stdout.matchAll(/^(.+)=(.+)$/gm), ([, name, value]) => [name, Number(value)]),
    );
    const wavPath = path.join(
      projectDirectory,
      `interchange/${format}/audiofiles/Take1_recording-1%L.wav`,
    );
    recording = new WaveFile(readFileSync(wavPath)).getSamples();
  });

  test('reports no latency', () => {
    expect(printed.latency).toBe(0);
  });

  test('follows a Side ramp down by 20 dB', () => {
    expect(
      getPeakDb(recording.subarray(60_000, 70_000)) - getPeakDb(recording.subarray(10_000, 20_000)),
    ).toBeCloseTo(-20, 1);
  });

  test('plays the ramp with no click', () => {
    expect(getClickDb(recording.subarray(10_000, 70_000))).toBeLessThan(-110);
  });

  test('restores all ten parameters from a saved project', () => {
    expect(printed).toMatchObject({
      ...bypassParameter,
      Mode: 2,
      'Swap L/R': 1,
      'Mid gain': expect.closeTo(-7.5, 4),
      'Side gain': expect.closeTo(4.5, 4),
      'Mute mid': 1,
      'Mute side': 1,
      'Invert mid': 1,
      'Invert side': 1,
      Link: 1,
    });
  });
});
