import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import type { StreamInfo } from '../../api/engine/AudioEngine';
import type { Monitor } from '../../api/engine/createMonitor';
import { getInputNumbers } from '../../api/engine/deviceSelection';
import { formatInputNumbers, formatLatency, formatSampleRate } from '../../api/engine/formatStream';
import type { Hinge } from '../../api/hinge/HingeService';
import { splitAtHinge } from '../../api/hinge/splitAtHinge';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useDoubleTapGuard } from '../common/useDoubleTapGuard';
import { useWindowRect } from '../hinge/useWindowRect';
import { PairSymbol } from '../stereo/PairSymbol';
import { tw } from '../theme';

const MIN_WIDTH_FOR_NAME = 640;

function describeStream(stream: StreamInfo | null) {
  if (!stream) {
    return { route: 'No audio', format: 'No device is open' };
  }
  const { input, output, sampleRate, latencySeconds } = stream;
  const latency = latencySeconds === null ? '' : ` · ${formatLatency(latencySeconds)}`;
  return {
    route: `${input.name} ${formatInputNumbers(getInputNumbers(stream))} → ${output.name}`,
    format: formatSampleRate(sampleRate) + latency,
  };
}

interface TopBarProps {
  monitor: Monitor;
  hinge: Hinge | null;
  /** False while a sheet or another screen lies over the bar. */
  isExposed: boolean;
  onOpenSetup: () => void;
}

export function TopBar({ monitor, hinge, isExposed, onOpenSetup }: TopBarProps) {
  const { status, stream, isOutputMuted } = useStore(monitor.state);
  const [rect, measureProps] = useWindowRect();
  const split = rect && splitAtHinge(rect, hinge);
  const isGuarded = useDoubleTapGuard(isExposed);
  const { route, format } = describeStream(stream);

  function toggleOutputMute() {
    if (status === 'gestureRequired') {
      // This tap is the gesture. The stream opens muted, like every other.
      void monitor.connect();
    } else {
      monitor.setOutputMuted(!isOutputMuted);
    }
  }

  return (
    <View {...measureProps} role="banner" style={tw`flex-row items-center gap-1.5 pr-2 pt-2`}>
      <View
        style={[
          tw`mr-auto flex-1 flex-row items-center gap-2 pl-3`,
          split && { maxWidth: split.firstSize },
        ]}
      >
        {rect && rect.width >= MIN_WIDTH_FOR_NAME && (
          <>
            <Svg width={34} height={30} viewBox="-90 -108 180 156" aria-hidden>
              <PairSymbol strokeWidth={10} fillOpacity={0} />
            </Svg>
            <Text variant="title" role="heading" style={tw`mr-4`}>
              Twolobe
            </Text>
          </>
        )}
        <View accessible style={tw`flex-1`}>
          <Text numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {route}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {format}
          </Text>
        </View>
      </View>
      <Button
        label={isOutputMuted ? 'Output muted' : 'Output on'}
        icon={isOutputMuted ? 'speakerOff' : 'speakerOn'}
        tone={isOutputMuted ? 'danger' : 'plain'}
        disabled={isOutputMuted && isGuarded}
        onPress={toggleOutputMute}
        style={tw`min-w-35`}
      />
      <Button label="Audio Setup" text="" icon="gear" onPress={onOpenSetup} />
    </View>
  );
}
