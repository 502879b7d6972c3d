import type { Hinge } from './HingeService';

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The space kept free on each side of the hinge. */
const HINGE_MARGIN = 8;

export interface HingeSplit {
  direction: 'row' | 'column';
  /** Widths for a row and heights for a column. The three add up to the size of the view. */
  firstSize: number;
  gapSize: number;
  secondSize: number;
}

/** Returns the panes of `view`, in window points, or null if `hinge` does not cross it. */
export function splitAtHinge(view: Rect, hinge: Hinge | null): HingeSplit | null {
  if (!hinge) {
    return null;
  }
  const isRow = hinge.orientation === 'vertical';
  const firstSize = (isRow ? hinge.x - view.x : hinge.y - view.y) - HINGE_MARGIN;
  const gapSize = (isRow ? hinge.width : hinge.height) + 2 * HINGE_MARGIN;
  const secondSize = (isRow ? view.width : view.height) - firstSize - gapSize;
  if (firstSize <= 0 || secondSize <= 0) {
    return null;
  }
  return { direction: isRow ? 'row' : 'column', firstSize, gapSize, secondSize };
}
