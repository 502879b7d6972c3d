import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { PluginController } from '../../api/PluginController';
import { differsFromPreset, findLoadedPreset } from '../../api/presets/createPresets';
import { UNSAVED_NAME } from '../../api/presets/presetName';
import { Button } from '../common/Button';

interface PresetButtonProps {
  controller: PluginController;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PresetButton({ controller, ...props }: PresetButtonProps) {
  const preset = useStore(controller.presets.state, findLoadedPreset);
  const isEdited = useStore(
    controller.parameters.state,
    state => preset !== undefined && differsFromPreset(state, preset),
  );
  const name = preset?.name ?? UNSAVED_NAME;

  return (
    <Button
      label={`Presets: ${name}${isEdited ? ', edited' : ''}`}
      // The mark comes first, where the ellipsis of a long name cannot hide it.
      text={isEdited ? `• ${name}` : name}
      trailingIcon="chevronDown"
      {...props}
    />
  );
}
