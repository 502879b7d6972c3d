import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Notice } from '../../api/notices/Notice';
import { MID_PATTERN_IDS, MID_PATTERNS, SIDE_SENSITIVITY_RANGE } from '../../api/pair/pickup';
import type { SessionStore } from '../../api/session/loadSession';
import { DecibelField, type Draft } from '../common/DecibelField';
import { NoticeBanner } from '../common/NoticeBanner';
import { Text } from '../common/Text';
import { tw } from '../theme';
import { ROW_STYLE, Section } from './Section';
import { SelectRow } from './SelectRow';

export function MicrophonePairSection({ session }: { session: SessionStore }) {
  const { midPattern, sideSensitivityDb } = useStore(session.state);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [problem, setProblem] = useState<Notice | null>(null);

  return (
    <View style={tw`gap-2`}>
      <Section title="Microphone pair">
        <SelectRow
          label="Mid pattern"
          valueText={MID_PATTERNS[midPattern].label}
          options={MID_PATTERN_IDS.map(value => ({ label: MID_PATTERNS[value].label, value }))}
          selectedValue={midPattern}
          onSelect={value => session.update({ midPattern: value })}
        />
        <View style={ROW_STYLE}>
          <Text style={tw`flex-1`}>Side sensitivity against mid</Text>
          <DecibelField
            name="Side sensitivity"
            valueDb={sideSensitivityDb}
            range={SIDE_SENSITIVITY_RANGE}
            draft={draft}
            onDraftChange={nextDraft => {
              setDraft(nextDraft);
              setProblem(null);
            }}
            onCommit={valueDb => session.update({ sideSensitivityDb: valueDb })}
            onProblem={setProblem}
            style={tw`w-22`}
          />
        </View>
        {problem && <NoticeBanner notice={problem} style={tw`mb-3`} />}
      </Section>
      <Text variant="caption">
        The pair’s settings shape the angle display only, never the sound.
      </Text>
    </View>
  );
}
