import type { InputNumbers } from '../processor/channelLabels';

export function formatInputNumbers([first, second]: InputNumbers): string {
  return first === second ? `${first} (mono)` : `${first}–${second}`;
}

export function formatSampleRate(sampleRate: number): string {
  return `${sampleRate / 1000} kHz`;
}

export function formatLatency(latencySeconds: number): string {
  return `about ${Math.round(latencySeconds * 1000)} ms`;
}
