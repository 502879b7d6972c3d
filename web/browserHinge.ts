import type { Hinge, HingeService } from '../src/api/hinge/HingeService';

/** The Viewport Segments API, which only browsers for folding devices have. */
type FoldableWindow = Window & { viewport?: { segments: DOMRect[] | null } };

function getHinge(): Hinge | null {
  const [first, second] = (window as FoldableWindow).viewport?.segments ?? [];
  if (!first || !second) {
    return null;
  }
  return second.left >= first.right
    ? {
        orientation: 'vertical',
        x: first.right,
        y: first.y,
        width: second.left - first.right,
        height: first.height,
      }
    : {
        orientation: 'horizontal',
        x: first.x,
        y: first.bottom,
        width: first.width,
        height: second.top - first.bottom,
      };
}

export const browserHinge: HingeService = {
  onHingeChanged(listener) {
    const subscription = new AbortController();
    const reportHinge = () => listener(getHinge());
    const isFolded = matchMedia(
      '(horizontal-viewport-segments: 2), (vertical-viewport-segments: 2)',
    );
    isFolded.addEventListener('change', reportHinge, { signal: subscription.signal });
    window.addEventListener('resize', reportHinge, { signal: subscription.signal });
    reportHinge();
    return () => subscription.abort();
  },
};
