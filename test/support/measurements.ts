import { toDecibels } from './signals';

// In Jest's sandbox each access to a global is slow, which matters in per-sample loops.
const { abs, max } = Math;

export function getPeakDb(samples) {
  return toDecibels(samples.reduce((peak, sample) => max(peak, abs(sample)), 0));
}

/** The peak of `actual` minus `expected`. */
export function getNullDb(actual, expected) {
  return getPeakDb(Float64Array.from(actual).map((sample, index) => sample - expected[index]));
}

/** The null of a two-channel recording that starts at an unknown frame of a periodic signal. */
export function getPeriodicNullDb(recording, expected, periodFrames) {
  const nullsDb = Array.from({ length: periodFrames }, (_, offset) =>
    max(
      ...recording.map((samples, channel) =>
        getNullDb(samples, expected[channel].subarray(offset)),
      ),
    ),
  );
  return Math.min(...nullsDb);
}

function getBesselI0(x) {
  let sum = 1;
  for (let k = 1, term = 1; k < 60; k++) {
    term *= (x / (2 * k)) ** 2;
    sum += term;
  }
  return sum;
}

function createClickFilter() {
  const halfLength = 288;
  const cutoff = (2 * Math.PI * 3500) / 48_000;
  const lowPass = new Float64Array(2 * halfLength + 1).map((_, index) => {
    const n = index - halfLength;
    const sinc = n === 0 ? cutoff : Math.sin(cutoff * n) / n;
    return sinc * getBesselI0(18.9 * Math.sqrt(1 - (n / halfLength) ** 2));
  });
  const dcGain = lowPass.reduce((sum, tap) => sum + tap);
  return lowPass.map((tap, index) => (index === halfLength ? 1 : 0) - tap / dcGain);
}

/** A 577-tap Kaiser high-pass for 48 kHz: β 18.9, −6 dB at 3.5 kHz. */
export const CLICK_FILTER = createClickFilter();

/** The peak above 4 kHz of a 48 kHz signal whose content lies at or below 1 kHz. */
export function getClickDb(samples) {
  const taps = CLICK_FILTER;
  const filtered = new Float64Array(samples.length - taps.length).map((_, start) => {
    let sum = 0;
    for (let tap = 0; tap < taps.length; tap++) {
      sum += taps[tap] * samples[start + tap];
    }
    return sum;
  });
  return getPeakDb(filtered);
}

/** Returns the part of `samples` at `frequency`. The length must be a whole number of its cycles. */
export function extractTone(samples, frequency, sampleRate) {
  const getPhase = index => (2 * Math.PI * frequency * index) / sampleRate;
  const getCoefficient = basis =>
    (2 / samples.length) *
    samples.reduce((sum, sample, index) => sum + sample * basis(getPhase(index)), 0);
  const sine = getCoefficient(Math.sin);
  const cosine = getCoefficient(Math.cos);
  return Array.from(
    samples,
    (_, index) => sine * Math.sin(getPhase(index)) + cosine * Math.cos(getPhase(index)),
  );
}
