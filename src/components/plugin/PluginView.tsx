import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import type { Hinge } from '../../api/hinge/HingeService';
import { type HingeSplit, splitAtHinge } from '../../api/hinge/splitAtHinge';
import { GainDrafts } from '../faders/GainDrafts';
import { useWindowRect } from '../hinge/useWindowRect';
import { MeterPair } from '../meters/MeterPair';
import { tw } from '../theme';
import { ControlPane, type ControlPaneContent } from './ControlPane';
import type { Size } from './layout';

interface PluginViewProps extends ControlPaneContent {
  hinge?: Hinge | null;
  /** In Wide, this shares the pane of the input and output meters. */
  meterPaneContent?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function getControlPaneSize(viewSize: Size, split: HingeSplit | null): Size {
  return split
    ? { ...viewSize, [split.direction === 'row' ? 'width' : 'height']: split.secondSize }
    : viewSize;
}

/** The processor's controls and meters, for the app and the plugin. It lays out by its own size. */
export function PluginView({ hinge = null, meterPaneContent, style, ...content }: PluginViewProps) {
  const [rect, measureProps] = useWindowRect();
  const split = rect && splitAtHinge(rect, hinge);

  return (
    <View
      {...measureProps}
      testID="plugin-view"
      style={[
        tw`flex-1 bg-page`,
        split && { flexDirection: split.direction, gap: split.gapSize },
        style,
      ]}
    >
      {split && (
        <ScrollView
          nestedScrollEnabled
          alwaysBounceVertical={false}
          style={[tw`shrink-0 grow-0`, { flexBasis: split.firstSize }]}
          contentContainerStyle={tw`grow gap-2 p-2`}
        >
          {!content.meterReplacement && (
            <View style={tw`rounded-xl bg-panel px-3`}>
              <MeterPair controller={content.controller} direction="in" />
              <MeterPair controller={content.controller} direction="out" />
            </View>
          )}
          {meterPaneContent}
        </ScrollView>
      )}
      <GainDrafts>
        {rect && (
          <ControlPane {...content} size={getControlPaneSize(rect, split)} hasMeterPairs={!split} />
        )}
      </GainDrafts>
    </View>
  );
}
