import { useRef, useState } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Meters } from '../../api/meters/createMeters';
import { createScopeTracer } from '../../api/meters/createScopeTracer';
import { useMeterReadings } from '../meters/useMeterReadings';
import { colors } from '../theme';
import { Drawing } from './Drawing';
import { DrawingLabel } from './DrawingLabel';
import { ScopeTrace, type ScopeTraceHandle } from './ScopeTrace';

// The units are fine enough for the trace to use whole numbers, which format quickly.
const TRACE_RADIUS = 470;
const AXES_PATH = 'M-500 0H500M0-500V500M-354-354L354 354M354-354L-354 354';

export function Scope({ meters }: { meters: Meters }) {
  const traceRef = useRef<ScopeTraceHandle>(null);
  const [traceFrame] = useState(() => createScopeTracer(TRACE_RADIUS));
  useMeterReadings(meters, ({ frame }) => traceRef.current?.setPathData(traceFrame(frame)));

  return (
    <Drawing label="Stereo scope" viewBox="-510 -510 1020 1020">
      <Circle r={500} fill={colors.page} stroke={colors.line} strokeWidth={7} />
      <Path d={AXES_PATH} stroke={colors.line} strokeWidth={5} />
      <DrawingLabel x={-425} y={-425} fontSize={68}>
        L
      </DrawingLabel>
      <DrawingLabel x={425} y={-425} fontSize={68}>
        R
      </DrawingLabel>
      <G stroke={colors.level} strokeWidth={5} strokeLinejoin="bevel">
        <ScopeTrace ref={traceRef} />
      </G>
    </Drawing>
  );
}
