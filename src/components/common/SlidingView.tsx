import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { Animated, type StyleProp, useAnimatedValue, type ViewStyle } from 'react-native';
import { tw } from '../theme';

export interface SlidingViewHandle {
  /** Moves the view by `fraction` of its own length, up or to the right, without a render. */
  setOffset(fraction: number): void;
}

export interface SlidingViewProps {
  ref: Ref<SlidingViewHandle>;
  isVertical: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A view that fills its parent and is moved through its ref. */
export function SlidingView({ ref, isVertical, style, children }: SlidingViewProps) {
  const fraction = useAnimatedValue(0, { useNativeDriver: true });
  const length = useAnimatedValue(0, { useNativeDriver: true });
  const [offset] = useState(() => Animated.multiply(fraction, length));
  useImperativeHandle(ref, () => ({ setOffset: value => fraction.setValue(value) }), [fraction]);

  return (
    <Animated.View
      onLayout={({ nativeEvent: { layout } }) =>
        length.setValue(isVertical ? -layout.height : layout.width)
      }
      style={[
        tw`absolute inset-0`,
        style,
        { transform: [isVertical ? { translateY: offset } : { translateX: offset }] },
      ]}
    >
      {children}
    </Animated.View>
  );
}
