import { createContext, type ReactNode, use, useState } from 'react';
import type { Draft } from '../common/DecibelField';
import type { StripId } from './strips';

type Drafts = Partial<Record<StripId, Draft | null>>;
type DraftsState = [Drafts, (update: (drafts: Drafts) => Drafts) => void];

const DraftsContext = createContext<DraftsState>([{}, () => {}]);

/** Keeps half-typed gains above the layouts, which remount the fields when they change. */
export function GainDrafts({ children }: { children: ReactNode }) {
  return <DraftsContext value={useState<Drafts>({})}>{children}</DraftsContext>;
}

export function useGainDraft(strip: StripId) {
  const [drafts, setDrafts] = use(DraftsContext);
  return {
    draft: drafts[strip] ?? null,
    onDraftChange: (draft: Draft | null) => setDrafts(current => ({ ...current, [strip]: draft })),
  };
}

/** Returns a function that discards every half-typed gain. */
export function useDiscardDrafts(): () => void {
  const [, setDrafts] = use(DraftsContext);
  return () => setDrafts(() => ({}));
}
