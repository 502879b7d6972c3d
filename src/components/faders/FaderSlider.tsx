import { Platform, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { formatDb, roundDb } from '../../api/processor/decibels';
import { stepGain } from '../../api/processor/gainEdits';
import type { ParameterController } from '../../api/processor/ParameterController';
import { GAIN_RANGE } from '../../api/processor/ProcessorState';
import { getSliderKeyboardProps } from '../common/keyboard';
import { tw } from '../theme';
import { type StripId, STRIPS } from './strips';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function getGainFraction(gainDb: number): number {
  return (gainDb - GAIN_RANGE.minDb) / (GAIN_RANGE.maxDb - GAIN_RANGE.minDb);
}

export function getGainPosition(gainDb: number, isVertical: boolean): ViewStyle {
  return { [isVertical ? 'bottom' : 'left']: `${getGainFraction(gainDb) * 100}%` };
}

interface FaderSliderProps {
  parameters: ParameterController;
  strip: StripId;
  isVertical: boolean;
}

/** The part of a fader that changes with the gain: its thumb and its accessible value. */
export function FaderSlider({ parameters, strip, isVertical }: FaderSliderProps) {
  const { name, gainId } = STRIPS[strip];
  const gainDb = useStore(parameters.state, state => state[gainId]);
  const stepBy = (stepDb: number) => stepGain(parameters, gainId, stepDb);

  return (
    <View
      accessible
      // VoiceOver lets a swipe adjust only this role; a browser reads it as "slider".
      accessibilityRole="adjustable"
      aria-label={`${name} gain`}
      aria-orientation={isVertical ? 'vertical' : 'horizontal'}
      aria-valuemin={GAIN_RANGE.minDb}
      aria-valuemax={GAIN_RANGE.maxDb}
      // The phones accept only integers here.
      aria-valuenow={Platform.OS === 'web' ? roundDb(gainDb) : Math.round(gainDb)}
      aria-valuetext={formatDb(gainDb)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        stepBy(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...getSliderKeyboardProps(stepBy)}
      style={[tw`absolute inset-0 rounded`, { cursor: 'pointer' }]}
    >
      <View
        style={[
          tw.style(
            'absolute items-center justify-center rounded-md border border-page bg-text',
            isVertical ? 'left-1/2 -mb-3 -ml-5 h-6 w-10' : 'inset-y-1 -ml-2.5 w-5',
          ),
          getGainPosition(gainDb, isVertical),
        ]}
      >
        <View style={tw.style('bg-page', isVertical ? 'h-0.5 w-6' : 'h-5 w-0.5')} />
      </View>
    </View>
  );
}
