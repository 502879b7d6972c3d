import { View } from 'react-native';
import type { PluginController } from '../../api/PluginController';
import { Text } from '../common/Text';
import { Fader } from '../faders/Fader';
import { GainField } from '../faders/GainField';
import { STRIP_IDS, STRIPS } from '../faders/strips';
import { StripToggles } from '../faders/StripToggles';
import { MeterPair } from '../meters/MeterPair';
import { tw } from '../theme';

interface StripPanelProps {
  controller: PluginController;
  hasMeterPairs: boolean;
}

/** Compact in a wide, low view: one row for each strip and one for the meters. */
export function StripPanel({ controller, hasMeterPairs }: StripPanelProps) {
  return (
    <View style={tw`grow justify-around rounded-xl bg-panel pl-3 pr-1`}>
      {STRIP_IDS.map(strip => (
        <View key={strip} style={tw`flex-row items-center gap-1 pt-1`}>
          <Text variant="label" color={strip} style={tw`w-4`}>
            {STRIPS[strip].name[0]}
          </Text>
          <Fader controller={controller} strip={strip} style={tw`flex-1`} />
          <GainField controller={controller} strip={strip} style={tw`w-22`} />
          <StripToggles controller={controller} strip={strip} />
        </View>
      ))}
      {hasMeterPairs && (
        <View style={tw`flex-row gap-4 pr-2`}>
          <MeterPair controller={controller} direction="in" style={tw`flex-1`} />
          <MeterPair controller={controller} direction="out" style={tw`flex-1`} />
        </View>
      )}
    </View>
  );
}
