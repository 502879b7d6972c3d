import * as v from 'valibot';
import type { Notice } from '../../src/api/notices/Notice';
import {
  DEFAULT_STATE,
  type ProcessorState,
  ProcessorStateSchema,
} from '../../src/api/processor/ProcessorState';
import { SETTINGS_UNREADABLE_NOTICE } from '../../src/api/session/loadSession';

const MAX_STATE_BYTES = 64_000;

/** Returns the state that a host restores, or the defaults and a notice that says why. */
export function parseHostState(stored: unknown): { state: ProcessorState; problem: Notice | null } {
  if (new Blob([JSON.stringify(stored)]).size > MAX_STATE_BYTES) {
    const problem = {
      ...SETTINGS_UNREADABLE_NOTICE,
      title: 'Saved settings are larger than 64 kB',
    };
    return { state: DEFAULT_STATE, problem };
  }
  const result = v.safeParse(ProcessorStateSchema, stored);
  return result.success
    ? { state: result.output, problem: null }
    : { state: DEFAULT_STATE, problem: SETTINGS_UNREADABLE_NOTICE };
}
