import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export const toLinear = decibels => 10 ** (decibels / 20);
export const toDecibels = magnitude => 20 * Math.log10(magnitude);

/** Returns a seeded function that gives uniform numbers in [min, max). */
export function createRandom(seed) {
  const generator = mersenne(seed);
  return (min = 0, max = 1) => min + (max - min) * uniformFloat64(generator);
}

export function createConstant(length, value) {
  return new Float32Array(length).fill(value);
}

export function createSine(length, frequency, amplitude, sampleRate = 48_000) {
  const radiansPerFrame = (2 * Math.PI * frequency) / sampleRate;
  const { sin } = Math;
  return new Float32Array(length).map((_, index) => amplitude * sin(radiansPerFrame * index));
}

/** Uniform white noise with peaks at `amplitude`. */
export function createNoise(length, amplitude, seed) {
  const getRandom = createRandom(seed);
  return new Float32Array(length).map(() => getRandom(-amplitude, amplitude));
}

export function concatenateSignals(...parts) {
  const samples = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

export function interleave(channels) {
  return new Float32Array(2 * channels[0].length).map(
    (_, index) => channels[index % 2][index >> 1],
  );
}

export function deinterleave(samples) {
  return [0, 1].map(channel =>
    new Float32Array(samples.length >> 1).map((_, frame) => samples[2 * frame + channel]),
  );
}

export function decodeMidSide([mid, side]) {
  return [1, -1].map(sign => mid.map((sample, index) => sample + sign * side[index]));
}
