import { G, Path } from 'react-native-svg';
import { getAxisRadians, getPeakResponse, getResponse, type Pickup } from '../../api/pair/pickup';
import { colors } from '../theme';
import { Drawing } from './Drawing';
import { DrawingLabel } from './DrawingLabel';
import { toPoint, tracePolarPattern } from './tracePolarPattern';

const RADIUS = 100;
const MIN_LABEL_DISTANCE = 16;

function traceSector(angleDegrees: number): string {
  const { x, y } = toPoint((angleDegrees * Math.PI) / 360, RADIUS);
  return `M0 0L${x} ${y}A${RADIUS} ${RADIUS} 0 ${angleDegrees > 180 ? 1 : 0} 1 ${-x} ${y}Z`;
}

/** Each label sits in its lobe. Where the lobes nearly coincide, one label names both. */
function getLobeLabels([left, right]: Pickup['outputs'], scale: number) {
  const getPosition = (pattern: typeof left) =>
    toPoint(getAxisRadians(pattern), 0.78 * scale * getPeakResponse(pattern));
  const leftLabel = { text: 'L', ...getPosition(left) };
  const rightLabel = { text: 'R', ...getPosition(right) };
  return Math.hypot(leftLabel.x - rightLabel.x, leftLabel.y - rightLabel.y) < MIN_LABEL_DISTANCE
    ? [{ text: leftLabel.x <= rightLabel.x ? 'L R' : 'R L', x: 0, y: leftLabel.y }]
    : [leftLabel, rightLabel];
}

/** The two virtual microphones over the dashed mid and side, with the recording angle shaded. */
export function PickupDrawing({ pickup }: { pickup: Pickup }) {
  const { mid, side, outputs, recordingAngleDegrees } = pickup;
  const peakResponse = Math.max(...outputs.map(getPeakResponse));
  const scale = RADIUS / peakResponse;
  // An omni or a figure-8 mid needs as much room behind as in front.
  const hasRearLobe = Math.abs(getResponse(mid, Math.PI)) > 0.5 * getPeakResponse(mid);

  return (
    <Drawing
      label="Pickup pattern of the pair"
      viewBox={`-104 -104 208 ${hasRearLobe ? 208 : 164}`}
    >
      {peakResponse === 0 ? (
        <DrawingLabel x={0} y={0} fontSize={14}>
          Mid and side are muted
        </DrawingLabel>
      ) : (
        <G strokeLinejoin="round">
          {recordingAngleDegrees !== null && (
            <Path d={traceSector(recordingAngleDegrees)} fill={colors.line} />
          )}
          <G fill="none" strokeDasharray="3 3">
            <Path d={tracePolarPattern(mid, scale)} stroke={colors.mid} />
            <Path d={tracePolarPattern(side, scale)} stroke={colors.side} />
          </G>
          <G fill={colors.text} fillOpacity={0.07} stroke={colors.text} strokeWidth={1.4}>
            <Path d={tracePolarPattern(outputs[0], scale)} />
            <Path d={tracePolarPattern(outputs[1], scale)} />
          </G>
          {getLobeLabels(outputs, scale).map(({ text, x, y }) => (
            <DrawingLabel key={text} x={x} y={y} fontSize={13} color="text">
              {text}
            </DrawingLabel>
          ))}
        </G>
      )}
    </Drawing>
  );
}
