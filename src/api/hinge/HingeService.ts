import type { Subscribe } from '../state/Subscribe';

/** The bounds of a fold or a gap between two screens, in window points. A fold has no thickness. */
export interface Hinge {
  /** A vertical hinge separates a left pane from a right pane. */
  orientation: 'vertical' | 'horizontal';
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface HingeService {
  /** Reports the current hinge soon after subscribing, then each change. Null means no hinge. */
  onHingeChanged: Subscribe<Hinge | null>;
}
