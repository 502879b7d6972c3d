import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { Notice } from '../../api/notices/Notice';
import type { PluginController } from '../../api/PluginController';
import { formatDb } from '../../api/processor/decibels';
import { setGain } from '../../api/processor/gainEdits';
import { GAIN_RANGE } from '../../api/processor/ProcessorState';
import { DecibelField } from '../common/DecibelField';
import { useGainDraft } from './GainDrafts';
import { type StripId, STRIPS } from './strips';

const PROBLEM_DURATION_MS = 3000;

interface GainFieldProps {
  controller: PluginController;
  strip: StripId;
  style: StyleProp<ViewStyle>;
}

export function GainField({ controller: { parameters, notices }, strip, style }: GainFieldProps) {
  const { name, gainId } = STRIPS[strip];
  const gainDb = useStore(parameters.state, state => state[gainId]);
  const draftProps = useGainDraft(strip);
  const showProblem = (notice: Notice) => notices.show(notice, PROBLEM_DURATION_MS);

  function commitGain(typedDb: number) {
    setGain(parameters, gainId, typedDb);
    const reachedDb = parameters.state.getState()[gainId];
    if (reachedDb !== typedDb) {
      showProblem({
        title: `${name} gain stops at ${formatDb(reachedDb)}`,
        advice: 'The linked gain is at its limit.',
      });
    }
  }

  return (
    <DecibelField
      name={`${name} gain`}
      valueDb={gainDb}
      range={GAIN_RANGE}
      onCommit={commitGain}
      onProblem={showProblem}
      style={style}
      {...draftProps}
    />
  );
}
