import { clamp } from '../../api/processor/decibels';
import type { ScaleMark } from './VerticalScale';

const MIN_LEVEL_DB = -60;
const MAX_LEVEL_DB = 6;

/** The position of `levelDb` along a bar, from 0 to 1. */
export function getLevelFraction(levelDb: number): number {
  return clamp((levelDb - MIN_LEVEL_DB) / (MAX_LEVEL_DB - MIN_LEVEL_DB), 0, 1);
}

/** As on a recorder's meter, the labels are dB below full scale, without a sign. */
export const LEVEL_MARKS: ScaleMark[] = [0, 12, 24, 36, 48, 60].map(headroomDb => ({
  label: String(headroomDb),
  fraction: getLevelFraction(-headroomDb),
}));
