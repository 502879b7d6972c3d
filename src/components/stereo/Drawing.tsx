import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { tw } from '../theme';

interface DrawingProps {
  label: string;
  viewBox: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An SVG that fits, centred, in the space that the layout gives it and asks for none itself. */
export function Drawing({ label, viewBox, style = tw`flex-1`, children }: DrawingProps) {
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <Svg viewBox={viewBox} width="100%" height="100%" style={tw`absolute`}>
        {children}
      </Svg>
    </View>
  );
}
