import type { StyleProp, ViewStyle } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';
import type { Step } from '../../api/pair/createPairCheck';
import { Drawing } from '../stereo/Drawing';
import { DrawingLabel } from '../stereo/DrawingLabel';
import { PairSymbol } from '../stereo/PairSymbol';
import { toPoint } from '../stereo/tracePolarPattern';
import { colors } from '../theme';

const TALKER_DISTANCE = 170;
const SOUND_WAVES_PATH = 'M-12-149a24 24 0 0 0 24 0M-18-139a36 36 0 0 0 36 0';

/** The pair from above, and where to stand for `step`. */
export function TalkerDrawing({ step, style }: { step: Step; style: StyleProp<ViewStyle> }) {
  const angleDegrees = step === 1 ? 0 : 45;
  const talker = toPoint((angleDegrees * Math.PI) / 180, TALKER_DISTANCE);

  return (
    <Drawing
      label={step === 1 ? 'You, in front of the pair' : 'You, at the front left of the pair'}
      viewBox="-175 -188 350 234"
      style={style}
    >
      <PairSymbol strokeWidth={2.5} fillOpacity={0.14} />
      <G transform={`rotate(${-angleDegrees})`}>
        <Circle cy={-TALKER_DISTANCE} r={13} fill={colors.text} />
        <Path
          d={SOUND_WAVES_PATH}
          fill="none"
          stroke={colors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </G>
      <DrawingLabel x={talker.x - 36} y={talker.y} fontSize={13}>
        YOU
      </DrawingLabel>
      <DrawingLabel x={0} y={-114} fontSize={13}>
        FRONT
      </DrawingLabel>
    </Drawing>
  );
}
