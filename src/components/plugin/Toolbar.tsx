import { View } from 'react-native';
import { useStore } from 'zustand';
import type { PluginController } from '../../api/PluginController';
import { MODE_LABELS } from '../../api/processor/ProcessorState';
import { Button } from '../common/Button';
import { tw } from '../theme';
import { type Arrangement, isCompact, ONE_ROW_MIN_WIDTH } from './layout';
import { ModeRadios } from './ModeRadios';
import { ParameterToggle } from './ParameterToggle';
import { PresetButton } from './PresetButton';

interface ToolbarProps {
  controller: PluginController;
  arrangement: Arrangement;
  width: number;
  onOpenModeMenu: () => void;
  onOpenPresets: () => void;
}

export function Toolbar({
  controller,
  arrangement,
  width,
  onOpenModeMenu,
  onOpenPresets,
}: ToolbarProps) {
  const mode = useStore(controller.parameters.state, state => state.mode);

  const hasTwoRows = !isCompact(arrangement) && width < ONE_ROW_MIN_WIDTH;

  return (
    <View style={tw.style('flex-row gap-1.5', hasTwoRows && 'flex-wrap')}>
      {isCompact(arrangement) ? (
        <Button
          label={`Mode: ${MODE_LABELS[mode]}`}
          text={MODE_LABELS[mode]}
          trailingIcon="chevronDown"
          onPress={onOpenModeMenu}
          style={arrangement === 'stacked' && tw`flex-1 px-1`}
        />
      ) : (
        <ModeRadios
          parameters={controller.parameters}
          style={tw.style('flex-row', hasTwoRows && 'w-full')}
        />
      )}
      <ParameterToggle controller={controller} id="swapLR" style={tw`min-w-24`} />
      <ParameterToggle controller={controller} id="bypass" />
      {arrangement === 'strip' && <ParameterToggle controller={controller} id="link" />}
      {arrangement !== 'stacked' && (
        <PresetButton
          controller={controller}
          onPress={onOpenPresets}
          style={tw.style('flex-1', !hasTwoRows && 'ml-auto max-w-60')}
        />
      )}
    </View>
  );
}
