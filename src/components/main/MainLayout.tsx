import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import type { Hinge } from '../../api/hinge/HingeService';
import { splitAtHinge } from '../../api/hinge/splitAtHinge';
import { clamp } from '../../api/processor/decibels';
import { useWindowRect } from '../hinge/useWindowRect';
import type { ControlPaneContent } from '../plugin/ControlPane';
import {
  getUnscrolledHeight,
  isCompactWidth,
  ONE_ROW_MIN_WIDTH,
  type Size,
  STRIP_HEIGHT,
} from '../plugin/layout';
import { PluginView } from '../plugin/PluginView';
import { tw } from '../theme';

const IMAGE_MARGIN = 8;
const IMAGE_MIN_WIDTH = 152;
const IMAGE_MAX_WIDTH = 380;
const IMAGE_MIN_HEIGHT = 210;

function getPluginMinHeight({ width, height }: Size): number {
  const unscrolledHeight = getUnscrolledHeight(width);
  if (width <= height || height >= unscrolledHeight) {
    return unscrolledHeight;
  }
  return width < ONE_ROW_MIN_WIDTH ? STRIP_HEIGHT : height;
}

function getStyles({ width, height }: Size): Record<'content' | 'plugin' | 'image', ViewStyle> {
  const isLandscape = width > height;
  const spareWidth = width - ONE_ROW_MIN_WIDTH - IMAGE_MARGIN;
  if (isLandscape && spareWidth >= IMAGE_MIN_WIDTH) {
    // The image is at most as wide as its two drawings, one over the other, can fill.
    const imageWidth = Math.min(spareWidth, clamp(0.6 * height, IMAGE_MIN_WIDTH, IMAGE_MAX_WIDTH));
    return {
      content: tw`flex-row`,
      plugin: {},
      image: { width: imageWidth, margin: IMAGE_MARGIN, marginLeft: 0 },
    };
  }

  // Spare height lengthens vertical faders; with horizontal ones it enlarges the drawings.
  const minHeight = getPluginMinHeight({ width, height });
  const maxImageHeight = (isCompactWidth(width) ? 0.7 : 0.5) * width;
  const imageHeight = Math.min(height - minHeight - IMAGE_MARGIN, maxImageHeight);
  return {
    content: {},
    plugin: { minHeight },
    image: { height: Math.max(imageHeight, IMAGE_MIN_HEIGHT), margin: IMAGE_MARGIN, marginTop: 0 },
  };
}

interface MainLayoutProps extends ControlPaneContent {
  hinge: Hinge | null;
  renderStereoImage: (style: ViewStyle) => ReactNode;
}

/** Places the stereo image beside PluginView, under it or, across a hinge, in its meter pane. */
export function MainLayout({ renderStereoImage, ...pluginProps }: MainLayoutProps) {
  const [rect, measureProps] = useWindowRect();
  const styles = rect && !splitAtHinge(rect, pluginProps.hinge) ? getStyles(rect) : null;

  return (
    <View {...measureProps} role="main" style={tw`flex-1`}>
      {rect && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[tw`grow`, styles?.content]}
        >
          <View style={[tw`flex-1`, styles?.plugin]}>
            <PluginView
              {...pluginProps}
              meterPaneContent={renderStereoImage(tw`min-h-40 flex-1`)}
              style={tw`absolute inset-0`}
            />
          </View>
          {styles && renderStereoImage(styles.image)}
        </ScrollView>
      )}
    </View>
  );
}
