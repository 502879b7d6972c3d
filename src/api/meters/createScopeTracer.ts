import type { MeterFrame } from './MeterFrame';

/** Sound below this magnitude, −66 dBFS, is not enlarged further, so noise stays a dot. */
const MIN_FULL_SCALE = 0.0005;
const ZOOM_IN_DB_PER_SECOND = 30;

/**
 * Returns a function that turns a frame into an SVG path within `radius` of the origin. Mid points
 * up and the left channel up to the left. The scale follows the level: out at once, in slowly.
 */
export function createScopeTracer(radius: number): (frame: MeterFrame | null) => string {
  let fullScale = MIN_FULL_SCALE;

  return frame => {
    const samples = frame?.scopeSamples ?? [];
    let peakSquare = 0;
    for (let index = 0; index < samples.length; index += 2) {
      peakSquare = Math.max(
        peakSquare,
        (samples[index] ?? 0) ** 2 + (samples[index + 1] ?? 0) ** 2,
      );
    }
    const zoom = 10 ** ((-ZOOM_IN_DB_PER_SECOND * (frame?.durationSeconds ?? 0)) / 20);
    fullScale = Math.max(MIN_FULL_SCALE, fullScale * zoom, Math.sqrt(peakSquare));

    const scale = (radius * Math.SQRT1_2) / fullScale;
    let points = '';
    for (let index = 0; index < samples.length; index += 2) {
      const left = samples[index] ?? 0;
      const right = samples[index + 1] ?? 0;
      points += ` ${Math.round((right - left) * scale)} ${Math.round(-(left + right) * scale)}`;
    }
    return `M${points || ' 0 0'}`;
  };
}
