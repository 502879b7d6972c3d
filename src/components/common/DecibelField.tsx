import { useEffect, useRef } from 'react';
import {
  type FocusEvent,
  Platform,
  type StyleProp,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';
import type { Notice } from '../../api/notices/Notice';
import { type DecibelRange, formatDb, parseDb } from '../../api/processor/decibels';
import { colors, tw } from '../theme';
import { selectFocusedText, SELECTS_TEXT_NATIVELY } from './keyboard';

// The keyboard must have a minus sign, which iOS number pads lack, in Safari too.
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

/** The text of a field that has the focus. */
export interface Draft {
  text: string;
  isEdited: boolean;
}

interface DecibelFieldProps {
  /** What the value is, such as "Mid gain". */
  name: string;
  valueDb: number;
  range: DecibelRange;
  /** The parent keeps the draft, so that it survives when a new layout remounts the field. */
  draft: Draft | null;
  onDraftChange: (draft: Draft | null) => void;
  onCommit: (valueDb: number) => void;
  /** Says why the typed text was refused or clamped. */
  onProblem: (notice: Notice) => void;
  style?: StyleProp<ViewStyle>;
}

export function DecibelField(props: DecibelFieldProps) {
  const { name, valueDb, range, draft, onDraftChange, onCommit, onProblem, style } = props;

  const inputRef = useRef<TextInput>(null);
  const hasDraft = draft !== null;
  // When a draft is discarded, the keyboard goes too.
  useEffect(() => {
    if (!hasDraft) {
      inputRef.current?.blur();
    }
  }, [hasDraft]);

  function beginDraft(event: FocusEvent) {
    if (!draft?.isEdited) {
      onDraftChange({ text: formatDb(valueDb), isEdited: false });
      selectFocusedText(event);
    }
  }

  function commitDraft() {
    onDraftChange(null);
    if (!draft?.isEdited) {
      return;
    }
    const parsed = parseDb(draft.text, range);
    if (!parsed) {
      onProblem({ title: `${name} needs a number`, advice: 'Type one such as −6 or 3.5.' });
      return;
    }
    if (parsed.wasClamped) {
      onProblem({
        title: `${name} stops at ${formatDb(parsed.valueDb)}`,
        advice: 'That is its limit.',
      });
    }
    onCommit(parsed.valueDb);
  }

  // The input is out of the flow, so that a changing value does not lay the whole screen out again.
  return (
    <View style={[tw`h-11`, style]}>
      <TextInput
        ref={inputRef}
        aria-label={`${name} in dB`}
        value={draft?.text ?? formatDb(valueDb)}
        onFocus={beginDraft}
        onChangeText={text => onDraftChange({ text, isEdited: true })}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onDraftChange(null)}
        // The return key blurs the field, which commits.
        onBlur={commitDraft}
        autoFocus={hasDraft}
        selectTextOnFocus={SELECTS_TEXT_NATIVELY && !draft?.isEdited}
        keyboardType={KEYBOARD_TYPE}
        keyboardAppearance="dark"
        enterKeyHint="done"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        maxFontSizeMultiplier={1.2}
        selectionColor={colors.side}
        style={tw`absolute inset-0 h-full w-full rounded-lg bg-page p-0 text-center font-strong text-[14px] tabular-nums text-text`}
      />
    </View>
  );
}
