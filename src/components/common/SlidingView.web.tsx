import { useImperativeHandle, useRef } from 'react';
import { View, type ViewStyle } from 'react-native';
import { tw } from '../theme';
import type { SlidingViewProps } from './SlidingView';

// A compositor layer of its own moves without a repaint.
const LAYER_STYLE = { willChange: 'transform' } as ViewStyle;

/** Sets the DOM style itself, because in a browser Animated renders at every change of value. */
export function SlidingView({ ref, isVertical, style, children }: SlidingViewProps) {
  const viewRef = useRef<View & HTMLElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      setOffset(fraction) {
        const percent = fraction * 100;
        const transform = isVertical ? `translateY(${-percent}%)` : `translateX(${percent}%)`;
        viewRef.current?.style.setProperty('transform', transform);
      },
    }),
    [isVertical],
  );

  return (
    <View ref={viewRef} style={[tw`absolute inset-0`, LAYER_STYLE, style]}>
      {children}
    </View>
  );
}
