import { View } from 'react-native';
import { Text } from '../common/Text';
import { useAnnouncement } from '../common/useAnnouncement';
import { tw } from '../theme';
import type { Explanation } from './pairCheckText';

export function ExplanationText({ heading, body }: Explanation) {
  useAnnouncement(heading);
  return (
    <View role="status" style={tw`shrink gap-1.5`}>
      <Text variant="heading">{heading}</Text>
      <Text color="dim">{body}</Text>
    </View>
  );
}
