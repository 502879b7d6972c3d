export interface Size {
  width: number;
  height: number;
}

const REGULAR_MIN_SIZE: Size = { width: 400, height: 260 };
const STACKED_MIN_HEIGHT = 444;
const TALL_MIN_HEIGHT = 490;
const STRIP_MIN_WIDTH = 480;
export const STRIP_HEIGHT = 240;
const TALL_PANE_MIN_WIDTH = 290;

/** From this width the Regular toolbar is one row, and a strip's buttons fit beside its fader. */
export const ONE_ROW_MIN_WIDTH = 580;

/**
 * Compact has horizontal faders: 'stacked' under their buttons, or beside them as a 'strip' where
 * the view is wide. Regular has vertical faders: 'tall' over their buttons, or 'short' beside them.
 */
export type Arrangement = 'stacked' | 'strip' | 'tall' | 'short';

export function getArrangement({ width, height }: Size, hasMeterPairs: boolean): Arrangement {
  // Without the input and output meters, vertical faders also fit a narrow pane.
  if (!hasMeterPairs && width >= TALL_PANE_MIN_WIDTH && height >= TALL_MIN_HEIGHT) {
    return 'tall';
  }
  if (width < REGULAR_MIN_SIZE.width || height < REGULAR_MIN_SIZE.height) {
    return width >= STRIP_MIN_WIDTH ? 'strip' : 'stacked';
  }
  return width >= ONE_ROW_MIN_WIDTH && height < STACKED_MIN_HEIGHT ? 'short' : 'tall';
}

export function isCompact(arrangement: Arrangement): boolean {
  return arrangement === 'stacked' || arrangement === 'strip';
}

export function isCompactWidth(width: number): boolean {
  return width < REGULAR_MIN_SIZE.width;
}

/** The height from which an upright PluginView of `width` needs no scrolling of its own. */
export function getUnscrolledHeight(width: number): number {
  return isCompactWidth(width) ? STACKED_MIN_HEIGHT : TALL_MIN_HEIGHT;
}
