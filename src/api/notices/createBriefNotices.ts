import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import type { Notice } from './Notice';

const DEFAULT_DURATION_MS = 6000;

/** One notice about an event, which hides itself. A newer one replaces it. */
export interface BriefNotices {
  current: ReadonlyStore<Notice | null>;
  show(notice: Notice, durationMs?: number): void;
  hide(): void;
}

export function createBriefNotices(): BriefNotices {
  const current = createStore<Notice | null>(() => null);
  let hideTimer: ReturnType<typeof setTimeout> | undefined;

  function hide() {
    clearTimeout(hideTimer);
    current.setState(null, true);
  }

  return {
    current,
    hide,
    show(notice, durationMs = DEFAULT_DURATION_MS) {
      clearTimeout(hideTimer);
      current.setState(notice, true);
      hideTimer = setTimeout(hide, durationMs);
    },
  };
}
