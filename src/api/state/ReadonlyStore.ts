import type { StoreApi } from 'zustand/vanilla';

/** A zustand store without `setState`: only the module that created it writes to it. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
