import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../common/Button';
import { NoticeBanner } from '../common/NoticeBanner';
import { SheetBody } from '../common/SheetBody';
import { useDoubleTapGuard } from '../common/useDoubleTapGuard';
import { tw } from '../theme';

interface PresetFormProps {
  submitLabel: string;
  isDestructive?: boolean;
  /** Resolves to null on success, or to the message to show. */
  onSubmit: () => Promise<string | null>;
  onClose: () => void;
  renderContent: (submit: () => void) => ReactNode;
}

/** A change to the presets with Cancel and a submit button. It stays open if the change fails. */
export function PresetForm({
  submitLabel,
  isDestructive,
  onSubmit,
  onClose,
  renderContent,
}: PresetFormProps) {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const isGuarded = useDoubleTapGuard(true);

  async function submitForm() {
    if (isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    const message = await onSubmit();
    setIsSubmitting(false);
    setError(message);
    if (message === null) {
      onClose();
    }
  }

  return (
    <SheetBody>
      {renderContent(submitForm)}
      {error !== null && <NoticeBanner notice={{ title: error, advice: '' }} />}
      <View style={tw`flex-row gap-2`}>
        <Button label="Cancel" onPress={onClose} style={tw`flex-1`} />
        <Button
          label={submitLabel}
          tone={isDestructive ? 'danger' : 'primary'}
          disabled={isDestructive && isGuarded}
          aria-busy={isSubmitting}
          onPress={submitForm}
          style={tw`flex-1`}
        />
      </View>
    </SheetBody>
  );
}
