import { createStore } from 'zustand/vanilla';
import type { Hinge, HingeService } from '../src/api/hinge/HingeService';

const THICKNESS = 24;

function getCenteredHinge(orientation: Hinge['orientation']): Hinge {
  const { innerWidth: width, innerHeight: height } = window;
  return orientation === 'vertical'
    ? { orientation, x: (width - THICKNESS) / 2, y: 0, width: THICKNESS, height }
    : { orientation, x: 0, y: (height - THICKNESS) / 2, width, height: THICKNESS };
}

/** A hinge across the middle of the window, switched from the development panel. */
export function createFakeHinge() {
  const current = createStore<Hinge | null>(() => null);
  const setOrientation = (orientation: Hinge['orientation'] | undefined) =>
    current.setState(orientation ? getCenteredHinge(orientation) : null, true);
  window.addEventListener('resize', () => setOrientation(current.getState()?.orientation));

  const service: HingeService = {
    onHingeChanged(listener) {
      listener(current.getState());
      return current.subscribe(hinge => listener(hinge));
    },
  };
  return { current, setOrientation, service };
}

export type FakeHinge = ReturnType<typeof createFakeHinge>;
