import { Linking, View } from 'react-native';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { tw } from '../theme';

interface PermissionCardProps {
  canOpenSettings: boolean;
  onRetry: () => void;
}

export function PermissionCard({ canOpenSettings, onRetry }: PermissionCardProps) {
  return (
    <View style={tw`grow items-center justify-center gap-3 rounded-xl bg-panel p-4`}>
      <View style={tw`flex-row items-center gap-2`}>
        <Icon name="microphone" color="mid" size={24} />
        <Text variant="heading" role="heading" style={tw`shrink`}>
          Allow the microphone
        </Text>
      </View>
      <Text color="dim" style={tw`max-w-110 text-center`}>
        Twolobe needs it to meter and monitor your input. Nothing is recorded, and no sound leaves
        this device.
      </Text>
      {canOpenSettings ? (
        <Button label="Open settings" tone="primary" onPress={() => void Linking.openSettings()} />
      ) : (
        <>
          <Text style={tw`max-w-110 text-center`}>
            Select the icon to the left of the address, allow Microphone, then try again.
          </Text>
          <Button label="Try again" tone="primary" onPress={onRetry} style={tw`px-8`} />
        </>
      )}
    </View>
  );
}
