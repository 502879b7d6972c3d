import { View } from 'react-native';
import { useStore } from 'zustand';
import type { PairCheck } from '../../api/pair/createPairCheck';
import type { Wiring } from '../../api/pair/Wiring';
import type { InputNumbers } from '../../api/processor/channelLabels';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SheetBody } from '../common/SheetBody';
import { tw } from '../theme';
import { ExplanationText } from './ExplanationText';
import { PairCheckStep } from './PairCheckStep';
import { describeUndecided, describeWiring } from './pairCheckText';

interface PairCheckSheetProps {
  check: PairCheck;
  inputNumbers: InputNumbers;
  isShort: boolean;
  onApply: (wiring: Wiring) => void;
  onClose: () => void;
}

export function PairCheckSheet({
  check,
  inputNumbers,
  isShort,
  onApply,
  onClose,
}: PairCheckSheetProps) {
  const state = useStore(check.state);

  function renderPhase() {
    switch (state.phase) {
      case 'decided':
        return (
          <>
            <ExplanationText {...describeWiring(state.wiring, inputNumbers)} />
            <View style={tw`mt-1 flex-row gap-2`}>
              <Button label="Check again" onPress={check.reset} style={tw`flex-1`} />
              <Button
                label="Apply"
                tone="primary"
                onPress={() => onApply(state.wiring)}
                style={tw`flex-1`}
              />
            </View>
          </>
        );
      case 'undecided':
        return (
          <>
            <ExplanationText {...describeUndecided(state.reason, inputNumbers)} />
            <Button label="Try again" tone="primary" onPress={check.reset} style={tw`mt-1`} />
          </>
        );
      default:
        return <PairCheckStep state={state} isShort={isShort} onListen={check.listen} />;
    }
  }

  return (
    <Sheet
      title="Check pair"
      onClose={onClose}
      isBusy={state.phase !== 'ready' || state.step === 2}
    >
      <SheetBody>{renderPhase()}</SheetBody>
    </Sheet>
  );
}
