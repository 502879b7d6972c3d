import { getResponse, type PolarPattern } from '../../api/pair/pickup';

const SEGMENT_COUNT = 96;

/** Returns SVG coordinates for an angle that is 0 upward and positive to the left. */
export function toPoint(angleRadians: number, radius: number) {
  const roundCoordinate = (value: number) => Math.round(value * 10) / 10;
  return {
    x: roundCoordinate(-radius * Math.sin(angleRadians)),
    y: roundCoordinate(-radius * Math.cos(angleRadians)),
  };
}

/** Returns the SVG path of `pattern` around the origin; a response of 1 lies at `scale`. */
export function tracePolarPattern(pattern: PolarPattern, scale: number): string {
  let points = '';
  for (let segment = 0; segment < SEGMENT_COUNT; segment++) {
    const angle = (2 * Math.PI * segment) / SEGMENT_COUNT;
    const { x, y } = toPoint(angle, scale * Math.abs(getResponse(pattern, angle)));
    points += ` ${x} ${y}`;
  }
  return `M${points}Z`;
}
