import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { StandaloneApp } from '../../api/loadStandaloneApp';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useWindowRect } from '../hinge/useWindowRect';
import type { Size } from '../plugin/layout';
import { tw } from '../theme';
import { CorrelationMeter } from './CorrelationMeter';
import { PickupAngles } from './PickupAngles';
import { PickupPicture } from './PickupPicture';
import { Scope } from './Scope';

const TALL_MIN_HEIGHT = 380;
const COLUMNS_MIN_WIDTH = 290;
const MICROPHONE_ANGLE_MIN_WIDTH = 250;

interface StereoImageProps {
  app: StandaloneApp;
  onCheckPair: () => void;
  style: StyleProp<ViewStyle>;
}

/** The pair's pickup and the measured signal, arranged for the shape of the space. */
export function StereoImage({ app, onCheckPair, style }: StereoImageProps) {
  const [rect, measureProps] = useWindowRect();

  function renderContent({ width, height }: Size) {
    const hasColumns = width >= COLUMNS_MIN_WIDTH && width > 0.8 * height;

    const picture = <PickupPicture app={app} />;
    const angles = (
      <PickupAngles
        app={app}
        showsMicrophoneAngle={width / (hasColumns ? 2 : 1) >= MICROPHONE_ANGLE_MIN_WIDTH}
      />
    );
    const checkButton = <Button label="Check pair" onPress={onCheckPair} style={tw`mt-1.5`} />;
    const scope = <Scope meters={app.controller.meters} />;
    const correlation = <CorrelationMeter meters={app.controller.meters} />;

    if (hasColumns) {
      return (
        <View style={tw`flex-1 flex-row gap-4`}>
          <View style={tw`flex-1`}>
            {picture}
            {angles}
            {checkButton}
          </View>
          <View style={tw`flex-1`}>
            {scope}
            <View style={tw`h-18.5`}>{correlation}</View>
          </View>
        </View>
      );
    }
    const isTall = height >= TALL_MIN_HEIGHT;
    return (
      <>
        <View style={tw`flex-1 flex-row gap-1`}>
          {scope}
          {!isTall && picture}
        </View>
        <View style={tw.style(isTall ? 'mb-4' : 'mb-1')}>{correlation}</View>
        {isTall && picture}
        {angles}
        {checkButton}
      </>
    );
  }

  return (
    <View
      {...measureProps}
      role="region"
      aria-label="Stereo image"
      style={[tw`rounded-xl bg-panel p-3`, style]}
    >
      {rect && rect.height >= TALL_MIN_HEIGHT && (
        <Text variant="section" style={tw`mb-2`}>
          Stereo image
        </Text>
      )}
      {rect && renderContent(rect)}
    </View>
  );
}
