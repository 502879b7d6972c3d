import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { PluginController } from '../../api/PluginController';
import { commitEdit } from '../../api/processor/ParameterController';
import { PARAMETERS } from '../../api/processor/parameters';
import { ToggleButton } from '../common/ToggleButton';

interface ParameterToggleProps {
  controller: PluginController;
  id: 'swapLR' | 'bypass' | 'link' | `${'mid' | 'side'}${'Mute' | 'Invert'}`;
  /** The visible text, where it is shorter than the parameter's name. */
  text?: string;
  style?: StyleProp<ViewStyle>;
}

export function ParameterToggle({
  controller: { parameters },
  id,
  ...props
}: ParameterToggleProps) {
  const isOn = useStore(parameters.state, state => state[id]);
  const swapsMidSide = useStore(
    parameters.state,
    ({ mode }) => id === 'swapLR' && mode === 'decode',
  );
  const name = PARAMETERS.find(parameter => parameter.id === id)?.name ?? id;

  return (
    <ToggleButton
      label={swapsMidSide ? 'Swap M/S' : name}
      isOn={isOn}
      onPress={() => commitEdit(parameters, { [id]: !isOn })}
      {...props}
    />
  );
}
