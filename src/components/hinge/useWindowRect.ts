import { useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import type { Rect } from '../../api/hinge/splitAtHinge';

/** Returns the bounds in the window of the view that receives the returned props, once laid out. */
export function useWindowRect() {
  const ref = useRef<View>(null);
  const [rect, setRect] = useState<Rect | null>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen hidden under another has no size in a browser; it keeps its last layout.
    if (layout.width > 0) {
      ref.current?.measureInWindow((x, y) =>
        setRect({ x, y, width: layout.width, height: layout.height }),
      );
    }
  }

  return [rect, { ref, onLayout }] as const;
}
