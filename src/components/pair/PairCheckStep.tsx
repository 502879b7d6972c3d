import { View } from 'react-native';
import type { PairCheckState, Step } from '../../api/pair/createPairCheck';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { tw } from '../theme';
import { ExplanationText } from './ExplanationText';
import { STEP_TEXT } from './pairCheckText';
import { TalkerDrawing } from './TalkerDrawing';

type StepState = Extract<PairCheckState, { step: Step }>;

function getButtonLabel(state: StepState): string {
  switch (state.phase) {
    case 'ready':
      return 'Listen';
    case 'countdown':
      return `Get into place… ${state.secondsLeft}`;
    case 'listening':
      return 'Listening… speak now';
  }
}

interface PairCheckStepProps {
  state: StepState;
  /** Puts the drawing beside the text. */
  isShort: boolean;
  onListen: () => void;
}

export function PairCheckStep({ state, isShort, onListen }: PairCheckStepProps) {
  const percent = state.phase === 'listening' ? Math.round(state.fraction * 100) : 0;
  return (
    <>
      <View style={tw`min-h-4.5 flex-row items-center gap-1.5`}>
        <Text variant="caption" style={tw`flex-1`}>{`Step ${state.step} of 2`}</Text>
        {state.step === 2 && <Icon name="check" color="level" />}
        <Text variant="caption" color={state.step === 2 ? 'level' : 'dim'}>
          {state.step === 2 ? 'Heard from the front' : 'Output is muted for the check'}
        </Text>
      </View>
      <View style={tw.style('gap-3', isShort && 'flex-row items-center')}>
        <TalkerDrawing step={state.step} style={isShort ? tw`h-34 w-2/5` : tw`h-48`} />
        <ExplanationText {...STEP_TEXT[state.step]} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Speech heard"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={tw`h-1.5 rounded-full bg-page`}
      >
        <View style={[tw`h-full rounded-full bg-level`, { width: `${percent}%` }]} />
      </View>
      <Button
        label={getButtonLabel(state)}
        tone={state.phase === 'ready' ? 'primary' : 'plain'}
        aria-busy={state.phase !== 'ready'}
        onPress={onListen}
      />
    </>
  );
}
