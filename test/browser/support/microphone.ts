import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { createSine, interleave } from '../../support/signals';

/** Chromium passes a capture file on unchanged only if it is float32 at this rate. */
export const CAPTURE_RATE = 44_100;
export const MID_HZ = 300;
export const SIDE_HZ = 700;

export function createTones(seconds = 1, midAmplitude = 0.25, sideAmplitude = 0.125) {
  return [
    createSine(seconds * CAPTURE_RATE, MID_HZ, midAmplitude, CAPTURE_RATE),
    createSine(seconds * CAPTURE_RATE, SIDE_HZ, sideAmplitude, CAPTURE_RATE),
  ];
}

/** Writes `channels` to a WAV, and returns the flags that make Chromium loop it as its microphone. */
export function createMicrophoneFlags(channels, wavPath) {
  const wav = new WaveFile();
  wav.fromScratch(2, CAPTURE_RATE, '32f', interleave(channels));
  mkdirSync(path.dirname(wavPath), { recursive: true });
  writeFileSync(wavPath, wav.toBuffer());
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${wavPath}`];
}
