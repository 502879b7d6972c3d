import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { PluginController } from '../../api/PluginController';
import type { SessionStore } from '../../api/session/loadSession';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useWindowRect } from '../hinge/useWindowRect';
import { tw } from '../theme';
import { CorrelationMeter } from './CorrelationMeter';
import { PickupSummary } from './PickupSummary';
import { Scope } from './Scope';

const MIN_HEIGHT_FOR_TITLE = 360;
const MIN_WIDTH_FOR_MICROPHONE_ANGLE = 250;

interface StereoImageProps {
  controller: PluginController;
  session: SessionStore;
  onCheckPair: () => void;
  style: StyleProp<ViewStyle>;
}

/** Two halves, side by side or one over the other: the pair's pickup, and the measured signal. */
export function StereoImage({ controller, session, onCheckPair, style }: StereoImageProps) {
  const [rect, measureProps] = useWindowRect();
  const { width = 0, height = 0 } = rect ?? {};
  const isRow = width > 0.8 * height;
  const halfWidth = isRow ? width / 2 : width;

  return (
    <View
      {...measureProps}
      role="region"
      aria-label="Stereo image"
      style={[tw`rounded-xl bg-panel p-3`, style]}
    >
      {height >= MIN_HEIGHT_FOR_TITLE && (
        <Text variant="section" style={tw`mb-2`}>
          Stereo image
        </Text>
      )}
      {rect && (
        <View style={tw.style('flex-1 gap-4', isRow && 'flex-row')}>
          <View style={tw`flex-1 gap-1.5`}>
            <PickupSummary
              parameters={controller.parameters}
              session={session}
              showsMicrophoneAngle={halfWidth >= MIN_WIDTH_FOR_MICROPHONE_ANGLE}
            />
            <Button label="Check pair" onPress={onCheckPair} />
          </View>
          <View style={tw`flex-1 gap-1`}>
            <Scope meters={controller.meters} />
            <View style={isRow && tw`h-18.5`}>
              <CorrelationMeter meters={controller.meters} />
            </View>
          </View>
        </View>
      )}
    </View>
  );
}
