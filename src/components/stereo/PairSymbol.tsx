import { G, Path } from 'react-native-svg';
import { createMidPattern, createSidePattern } from '../../api/pair/pickup';
import { colors } from '../theme';
import { tracePolarPattern } from './tracePolarPattern';

const MID_PATH = tracePolarPattern(createMidPattern('cardioid', 1), 100);
const SIDE_PATH = tracePolarPattern(createSidePattern(1), 82);

/** A cardioid over a figure-8, for use inside an Svg: 164 wide, from y = −100 to 41. */
export function PairSymbol(props: { strokeWidth: number; fillOpacity: number }) {
  return (
    <G strokeLinejoin="round" {...props}>
      <Path d={SIDE_PATH} stroke={colors.side} fill={colors.side} />
      <Path d={MID_PATH} stroke={colors.mid} fill={colors.mid} />
    </G>
  );
}
