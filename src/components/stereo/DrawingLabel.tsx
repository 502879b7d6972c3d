import { Text } from 'react-native-svg';
import { colors, fontFamilies } from '../theme';

interface DrawingLabelProps {
  /** The centre of the text. */
  x: number;
  y: number;
  fontSize: number;
  color?: keyof typeof colors;
  children: string;
}

export function DrawingLabel({ x, y, fontSize, color = 'dim', children }: DrawingLabelProps) {
  return (
    <Text
      x={x}
      y={y + 0.36 * fontSize}
      fontSize={fontSize}
      fontFamily={fontFamilies.strong}
      fill={colors[color]}
      textAnchor="middle"
    >
      {children}
    </Text>
  );
}
