import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { selectFocusedText, SELECTS_TEXT_NATIVELY } from '../common/keyboard';
import { Text } from '../common/Text';
import { colors, tw } from '../theme';
import { PresetForm } from './PresetForm';

interface PresetNameFormProps {
  initialName: string;
  onSubmit: (name: string) => Promise<string | null>;
  onClose: () => void;
}

export function PresetNameForm({ initialName, onSubmit, onClose }: PresetNameFormProps) {
  const [name, setName] = useState(initialName);
  return (
    <PresetForm
      submitLabel="Save"
      onSubmit={() => onSubmit(name)}
      onClose={onClose}
      renderContent={submit => (
        <View style={tw`gap-1.5`}>
          <Text variant="caption">Preset name</Text>
          <TextInput
            aria-label="Preset name"
            value={name}
            onChangeText={setName}
            onSubmitEditing={submit}
            // The field keeps the focus, so that a refused name can be corrected at once.
            submitBehavior="submit"
            blurOnSubmit={false}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
            onFocus={selectFocusedText}
            autoFocus
            selectTextOnFocus={SELECTS_TEXT_NATIVELY}
            autoComplete="off"
            enterKeyHint="done"
            keyboardAppearance="dark"
            selectionColor={colors.side}
            style={tw`min-h-11 rounded-lg border border-line bg-page px-3 font-regular text-[16px] text-text`}
          />
        </View>
      )}
    />
  );
}
