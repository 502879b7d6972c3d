import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { commitEdit, type ParameterController } from '../../api/processor/ParameterController';
import { MODE_LABELS, MODES } from '../../api/processor/ProcessorState';
import { Radio } from '../common/Radio';
import { Text } from '../common/Text';
import { tw } from '../theme';

interface ModeRadiosProps {
  parameters: ParameterController;
  onSelected?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ModeRadios({ parameters, onSelected, style }: ModeRadiosProps) {
  const currentMode = useStore(parameters.state, state => state.mode);
  return (
    <View role="radiogroup" aria-label="Mode" style={[tw`rounded-lg bg-control`, style]}>
      {MODES.map(mode => (
        <Radio
          key={mode}
          label={MODE_LABELS[mode]}
          isChecked={mode === currentMode}
          onSelect={() => {
            commitEdit(parameters, { mode });
            onSelected?.();
          }}
          style={tw.style(
            'h-11 min-w-19 grow items-center justify-center rounded-lg',
            mode === currentMode && 'bg-text',
          )}
        >
          <Text variant="label" color={mode === currentMode ? 'page' : 'text'}>
            {MODE_LABELS[mode]}
          </Text>
        </Radio>
      ))}
    </View>
  );
}
