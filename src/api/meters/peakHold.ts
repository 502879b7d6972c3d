import { METER_FLOOR_DB } from './MeterFrame';

const HOLD_MS = 1500;
const FALL_DB_PER_SECOND = 20;

export interface PeakHold {
  /** The peak in dBFS when it was taken. */
  value: number;
  /** A timestamp in milliseconds. */
  heldAt: number;
}

export function getHeldLevelDb({ value, heldAt }: PeakHold, nowMs: number): number {
  const fallSeconds = Math.max(0, nowMs - heldAt - HOLD_MS) / 1000;
  return Math.max(METER_FLOOR_DB, value - fallSeconds * FALL_DB_PER_SECOND);
}

export function updatePeakHold(hold: PeakHold, peakDb: number, nowMs: number): PeakHold {
  return peakDb >= getHeldLevelDb(hold, nowMs) ? { value: peakDb, heldAt: nowMs } : hold;
}
