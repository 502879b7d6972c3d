import { useRef, useState } from 'react';
import { View } from 'react-native';
import { isLastingNegative, NO_CORRELATION } from '../../api/meters/correlation';
import type { Meters } from '../../api/meters/createMeters';
import { formatSigned } from '../../api/processor/decibels';
import { SlidingView, type SlidingViewHandle } from '../common/SlidingView';
import { Text } from '../common/Text';
import { useMeterReadings } from '../meters/useMeterReadings';
import { tw } from '../theme';
import { Readout } from './Readout';

/** A figure that changes more often than this cannot be read. */
const READOUT_INTERVAL_MS = 250;

function CorrelationReadout({ meters }: { meters: Meters }) {
  const [reading, setReading] = useState(NO_CORRELATION);
  const lastUpdateMs = useRef(0);
  useMeterReadings(meters, ({ correlation }) => {
    const nowMs = Date.now();
    if (
      correlation === NO_CORRELATION ||
      Math.abs(nowMs - lastUpdateMs.current) >= READOUT_INTERVAL_MS
    ) {
      lastUpdateMs.current = nowMs;
      setReading(correlation);
    }
  });

  const isWarning = isLastingNegative(reading);
  return (
    <Readout
      label={isWarning ? 'Out of phase' : 'Correlation'}
      value={reading.value === null ? null : formatSigned(reading.value, 2)}
      isWarning={isWarning}
    />
  );
}

/** A bar that grows from the centre: each half hides a fill that slides into view. */
export function CorrelationMeter({ meters }: { meters: Meters }) {
  const negativeRef = useRef<SlidingViewHandle>(null);
  const positiveRef = useRef<SlidingViewHandle>(null);
  useMeterReadings(meters, ({ correlation }) => {
    const value = correlation.value ?? 0;
    negativeRef.current?.setOffset(1 + Math.min(value, 0));
    positiveRef.current?.setOffset(Math.max(value, 0) - 1);
  });

  return (
    <View>
      <CorrelationReadout meters={meters} />
      <View style={tw`mt-2 h-2 flex-row items-center bg-page`}>
        <View style={tw`h-full flex-1 overflow-hidden`}>
          <SlidingView ref={negativeRef} isVertical={false} style={tw`bg-dim`} />
        </View>
        <View style={tw`h-3 w-px bg-dim`} />
        <View style={tw`h-full flex-1 overflow-hidden`}>
          <SlidingView ref={positiveRef} isVertical={false} style={tw`bg-level`} />
        </View>
      </View>
      <View aria-hidden style={tw`mt-1 flex-row justify-between`}>
        <Text variant="scale">−1</Text>
        <Text variant="scale">0</Text>
        <Text variant="scale">+1</Text>
      </View>
    </View>
  );
}
