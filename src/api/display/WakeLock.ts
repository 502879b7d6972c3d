export interface WakeLock {
  /** While enabled, the screen does not dim or lock. */
  setEnabled(enabled: boolean): void;
}
