import { useStore } from 'zustand';
import { getPickup, type Pickup } from '../../api/pair/pickup';
import type { ParameterController } from '../../api/processor/ParameterController';
import type { SessionStore } from '../../api/session/loadSession';

export interface PickupSource {
  parameters: ParameterController;
  session: SessionStore;
}

/** Returns null outside Decode, where the input is not a microphone pair. */
export function usePickup({ parameters, session }: PickupSource): Pickup | null {
  const state = useStore(parameters.state);
  const midPattern = useStore(session.state, saved => saved.midPattern);
  const sideSensitivityDb = useStore(session.state, saved => saved.sideSensitivityDb);
  return state.mode === 'decode' ? getPickup(state, midPattern, sideSensitivityDb) : null;
}
