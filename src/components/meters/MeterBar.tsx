import { useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { MeterId, Meters } from '../../api/meters/createMeters';
import { SlidingView, type SlidingViewHandle } from '../common/SlidingView';
import { tw } from '../theme';
import { getLevelFraction, LEVEL_MARKS } from './levelScale';
import { useMeterReadings } from './useMeterReadings';

const LOUD_DB = -12;

interface MeterBarProps {
  meters: Meters;
  meterId: MeterId;
  isVertical: boolean;
  color?: 'level' | 'mid' | 'side';
  style: StyleProp<ViewStyle>;
}

/** The colours are drawn once at full length; a cover slides over the part above the level. */
export function MeterBar({ meters, meterId, isVertical, color = 'level', style }: MeterBarProps) {
  const coverRef = useRef<SlidingViewHandle>(null);
  const holdRef = useRef<SlidingViewHandle>(null);
  useMeterReadings(meters, ({ levels }) => {
    coverRef.current?.setOffset(getLevelFraction(levels[meterId].barDb));
    holdRef.current?.setOffset(getLevelFraction(levels[meterId].holdDb));
  });

  const getZoneStyle = (fraction: number): ViewStyle =>
    isVertical
      ? { ...tw`absolute inset-x-0 top-0`, bottom: `${fraction * 100}%` }
      : { ...tw`absolute inset-y-0 right-0`, left: `${fraction * 100}%` };

  return (
    <View testID={`${meterId}-bar`} style={[tw`overflow-hidden bg-page`, style]}>
      <View style={tw`absolute inset-px bg-${color}`}>
        {color === 'level' && (
          <View style={[getZoneStyle(getLevelFraction(LOUD_DB)), tw`bg-loud`]} />
        )}
        <View style={[getZoneStyle(getLevelFraction(0)), tw`bg-clip`]} />
      </View>
      <SlidingView ref={coverRef} isVertical={isVertical}>
        <View testID={`${meterId}-cover`} style={tw`flex-1 bg-page`} />
      </SlidingView>
      {LEVEL_MARKS.filter(({ fraction }) => fraction > 0).map(({ fraction }) => (
        <View
          key={fraction}
          style={[
            getZoneStyle(fraction),
            tw.style('border-line', isVertical ? 'border-b' : 'border-l'),
          ]}
        />
      ))}
      <SlidingView ref={holdRef} isVertical={isVertical}>
        <View
          style={tw.style(
            'absolute bg-text',
            isVertical ? 'inset-x-px -bottom-0.5 h-0.5' : 'inset-y-px -left-0.5 w-0.5',
          )}
        />
      </SlidingView>
    </View>
  );
}
