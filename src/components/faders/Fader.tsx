import { useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PluginController } from '../../api/PluginController';
import { formatSigned } from '../../api/processor/decibels';
import { LEVEL_MARKS } from '../meters/levelScale';
import { MeterBar } from '../meters/MeterBar';
import { VerticalScale } from '../meters/VerticalScale';
import { tw } from '../theme';
import { FaderSlider, getGainFraction, getGainPosition } from './FaderSlider';
import { type StripId, STRIPS } from './strips';
import { useFaderGesture } from './useFaderGesture';

const GAIN_MARKS = [24, 12, 0, -12, -24, -36, -48].map(gainDb => ({
  label: formatSigned(gainDb, 0),
  fraction: getGainFraction(gainDb),
}));

interface FaderProps {
  controller: PluginController;
  strip: StripId;
  isVertical?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A gain fader over its level meter. Upright, gain is marked on the left and level on the right. */
export function Fader({ controller, strip, isVertical = false, style }: FaderProps) {
  const { gainId, meterId } = STRIPS[strip];
  const [trackLength, setTrackLength] = useState(Infinity);
  const gesture = useFaderGesture(controller.parameters, gainId, isVertical, trackLength);

  return (
    <GestureDetector gesture={gesture} touchAction={isVertical ? 'none' : 'pan-y'}>
      <View collapsable={false} style={[isVertical ? tw`w-22 py-3` : tw`h-11 px-2.5`, style]}>
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setTrackLength(isVertical ? layout.height : layout.width)
          }
          style={tw.style('flex-1 justify-center', isVertical && 'flex-row')}
        >
          {isVertical && (
            <VerticalScale
              marks={GAIN_MARKS}
              color={strip}
              textAlign="right"
              style={tw`mr-2.5 w-5.5`}
            />
          )}
          <MeterBar
            meters={controller.meters}
            meterId={meterId}
            isVertical={isVertical}
            color={strip}
            style={isVertical ? tw`w-6` : tw`h-3.5`}
          />
          {isVertical && (
            <VerticalScale marks={LEVEL_MARKS} textAlign="left" style={tw`ml-2.5 w-5.5`} />
          )}
          <View
            style={[
              tw.style(`absolute bg-${strip}`, isVertical ? 'left-6 h-px w-2' : 'top-1.5 h-2 w-px'),
              getGainPosition(0, isVertical),
            ]}
          />
          <FaderSlider parameters={controller.parameters} strip={strip} isVertical={isVertical} />
        </View>
      </View>
    </GestureDetector>
  );
}
