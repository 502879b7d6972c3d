import { createStore } from 'zustand/vanilla';
import type { BriefNotices } from '../notices/createBriefNotices';
import type { Notice } from '../notices/Notice';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { parseStoredJson } from '../storage/parseStoredJson';
import { parseSession, type Session } from './Session';

export const SETTINGS_UNREADABLE_NOTICE: Notice = {
  title: 'Saved settings could not be read',
  advice: 'Defaults are used in their place.',
};

const WRITE_FAILED_NOTICE: Notice = {
  title: 'Settings could not be saved',
  advice: 'They stay in use until you close Twolobe.',
};

export interface SessionStore {
  state: ReadonlyStore<Session>;
  /** Applies `changes` at once. The promise resolves after the write, whether or not it failed. */
  update(changes: Partial<Session>): Promise<void>;
}

/** Returns the stored object, or null if the stored value is not an object. */
async function readStoredSession(storage: KeyValueStorage) {
  const value = parseStoredJson((await storage.getItem('session')) ?? '{}');
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? (value as Record<string, unknown>) : null;
}

export async function loadSession(
  storage: KeyValueStorage,
  notices: BriefNotices,
): Promise<SessionStore> {
  const stored = await readStoredSession(storage).catch(() => null);
  const { session, hasInvalidField } = parseSession(stored ?? {});
  if (!stored || hasInvalidField) {
    notices.show(SETTINGS_UNREADABLE_NOTICE);
  }

  const state = createStore(() => session);
  let unsavedChanges: Partial<Session> | null = null;

  // Writes only the changed fields over a fresh read. A field that could not be read at launch, or
  // that a newer version wrote, therefore stays as it is until the user changes it.
  async function writeChanges() {
    const changes = unsavedChanges;
    if (!changes) {
      return;
    }
    const merged = { ...(await readStoredSession(storage)), ...changes };
    await storage.setItem('session', JSON.stringify(merged));
    if (unsavedChanges === changes) {
      unsavedChanges = null;
    }
  }

  return {
    state,
    update(changes) {
      unsavedChanges = { ...unsavedChanges, ...changes };
      state.setState(changes);
      return storage
        .runExclusive('session', writeChanges)
        .catch(() => notices.show(WRITE_FAILED_NOTICE));
    },
  };
}
