import { View } from 'react-native';
import type { PluginController } from '../../api/PluginController';
import { ParameterToggle } from '../plugin/ParameterToggle';
import { tw } from '../theme';
import { type StripId, STRIPS } from './strips';

export function StripToggles({
  controller,
  strip,
}: {
  controller: PluginController;
  strip: StripId;
}) {
  const { muteId, invertId } = STRIPS[strip];
  return (
    <View style={tw`min-w-25 flex-row gap-1`}>
      <ParameterToggle controller={controller} id={muteId} text="Mute" style={tw`grow px-0`} />
      <ParameterToggle controller={controller} id={invertId} text="Ø" />
    </View>
  );
}
