import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DemoSettings {
  /** Positive to the left. Null sweeps the source from left to right and back. */
  sourceDegrees: number | null;
  areLeadsCrossed: boolean;
  isMidReversed: boolean;
  isSideReversed: boolean;
  isMidSilent: boolean;
  isSideSilent: boolean;
  isUnplugged: boolean;
}

export type DemoSettingsStore = StoreApi<DemoSettings>;

export function createDemoSettings(): DemoSettingsStore {
  return createStore<DemoSettings>(() => ({
    sourceDegrees: null,
    areLeadsCrossed: false,
    isMidReversed: false,
    isSideReversed: false,
    isMidSilent: false,
    isSideSilent: false,
    isUnplugged: false,
  }));
}
