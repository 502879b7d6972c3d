import { View } from 'react-native';
import type { PluginController } from '../../api/PluginController';
import { Text } from '../common/Text';
import { Fader } from '../faders/Fader';
import { GainField } from '../faders/GainField';
import { STRIP_IDS, STRIPS } from '../faders/strips';
import { StripToggles } from '../faders/StripToggles';
import { MeterPair } from '../meters/MeterPair';
import { tw } from '../theme';
import { ParameterToggle } from './ParameterToggle';
import { PresetButton } from './PresetButton';

interface StackedPanelProps {
  controller: PluginController;
  hasMeterPairs: boolean;
  onOpenPresets: () => void;
}

/** Compact in a narrow view. Link and the preset button sit here, as the toolbar is full. */
export function StackedPanel({ controller, hasMeterPairs, onOpenPresets }: StackedPanelProps) {
  return (
    <View
      style={tw.style(
        'grow justify-between rounded-xl bg-panel px-2 pb-2',
        !hasMeterPairs && 'pt-2',
      )}
    >
      {hasMeterPairs && <MeterPair controller={controller} direction="in" style={tw`px-1`} />}
      {STRIP_IDS.map(strip => (
        <View key={strip}>
          <View style={tw`flex-row items-center gap-1`}>
            <Text variant="label" color={strip} style={tw`flex-1 pl-1 uppercase`}>
              {STRIPS[strip].name}
            </Text>
            <GainField controller={controller} strip={strip} style={tw`w-24`} />
            <StripToggles controller={controller} strip={strip} />
          </View>
          <Fader controller={controller} strip={strip} />
        </View>
      ))}
      {hasMeterPairs && <MeterPair controller={controller} direction="out" style={tw`px-1`} />}
      <View style={tw`flex-row gap-1.5`}>
        <ParameterToggle controller={controller} id="link" />
        <PresetButton controller={controller} onPress={onOpenPresets} style={tw`flex-1`} />
      </View>
    </View>
  );
}
