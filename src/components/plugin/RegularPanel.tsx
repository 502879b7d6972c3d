import { View } from 'react-native';
import type { PluginController } from '../../api/PluginController';
import { Text } from '../common/Text';
import { Fader } from '../faders/Fader';
import { GainField } from '../faders/GainField';
import { type StripId, STRIPS } from '../faders/strips';
import { StripToggles } from '../faders/StripToggles';
import { MeterPair } from '../meters/MeterPair';
import { tw } from '../theme';
import { ParameterToggle } from './ParameterToggle';

interface RegularPanelProps {
  controller: PluginController;
  /** Puts each strip's buttons beside its fader. */
  isShort: boolean;
  isNarrow: boolean;
  hasMeterPairs: boolean;
}

export function RegularPanel({ controller, isShort, isNarrow, hasMeterPairs }: RegularPanelProps) {
  function renderStrip(strip: StripId) {
    const title = (
      <Text variant="label" color={strip} style={tw`py-0.5 text-center uppercase`}>
        {STRIPS[strip].name}
      </Text>
    );
    return (
      <View style={tw.style('flex-1 justify-center', isShort ? 'flex-row' : 'items-center gap-1')}>
        {!isShort && title}
        <Fader controller={controller} strip={strip} isVertical style={!isShort && tw`flex-1`} />
        <View style={tw.style('justify-center gap-1', isShort ? 'w-25' : 'w-full max-w-36')}>
          {isShort && title}
          <GainField controller={controller} strip={strip} style={tw`w-full`} />
          <StripToggles controller={controller} strip={strip} />
        </View>
      </View>
    );
  }

  return (
    <View
      style={tw.style(
        'flex-1 flex-row gap-1.5 rounded-xl bg-panel p-2',
        !isShort && !isNarrow && 'px-5 py-3',
        isShort ? 'min-h-34' : 'min-h-70',
      )}
    >
      {hasMeterPairs && <MeterPair controller={controller} direction="in" isVertical />}
      {renderStrip('mid')}
      <ParameterToggle controller={controller} id="link" style={tw`-mx-0.5 self-center px-0`} />
      {renderStrip('side')}
      {hasMeterPairs && <MeterPair controller={controller} direction="out" isVertical />}
    </View>
  );
}
