import { useStore } from 'zustand';
import type { StandaloneApp } from '../../api/loadStandaloneApp';
import { getPickup, type Pickup } from '../../api/pair/pickup';

/** Returns null outside Decode, where the input is not a microphone pair. */
export function usePickup({ controller, session }: StandaloneApp): Pickup | null {
  const state = useStore(controller.parameters.state);
  const midPattern = useStore(session.state, saved => saved.midPattern);
  const sideSensitivityDb = useStore(session.state, saved => saved.sideSensitivityDb);
  // Where the pair check found the pair reversed, Invert side is what puts left on the left.
  const isReversed = useStore(session.state, saved => saved.checkedWiring?.isReversed ?? false);
  const sideInvert = state.sideInvert !== isReversed;
  return state.mode === 'decode'
    ? getPickup({ ...state, sideInvert }, midPattern, sideSensitivityDb)
    : null;
}
