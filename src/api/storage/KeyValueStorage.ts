export type StorageKey = 'presets' | 'session';

/** Persistent storage. A failed read or write rejects; a missing key reads as null. */
export interface KeyValueStorage {
  getItem(key: StorageKey): Promise<string | null>;
  setItem(key: StorageKey, value: string): Promise<void>;
  /** Runs `task` while no other task holds `key`, in any tab or plugin instance. */
  runExclusive<Result>(key: StorageKey, task: () => Promise<Result>): Promise<Result>;
}
