import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { ClipId, Meters } from '../../api/meters/createMeters';
import { Text } from '../common/Text';
import { tw } from '../theme';

interface ClipLampsProps {
  meters: Meters;
  /** "Input" or "Output". */
  name: string;
  channels: readonly { clipId: ClipId; label: string }[];
  /** The direction of the bars that the lamps belong to. */
  isVertical: boolean;
}

/** The two lamps of a meter pair. They share one touch target, which clears both. */
export function ClipLamps({ meters, name, channels, isVertical }: ClipLampsProps) {
  const indicators = useStore(meters.indicators);
  const clearLamps = () => meters.clearClips(channels.map(({ clipId }) => clipId));
  const tap = useTapGesture({ onActivate: clearLamps });
  const clipped = channels.filter(({ clipId }) => indicators[clipId]).map(({ label }) => label);

  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <View
        accessible
        focusable
        role="button"
        aria-label={
          clipped.length > 0
            ? `${name} ${clipped.join(' and ')} clipped. Clear`
            : `${name} not clipped`
        }
        // A screen reader activates without a touch: by an action on a phone, by a click in a browser.
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={clearLamps}
        {...{ onClick: clearLamps }}
        style={tw.style(
          'h-11 items-end',
          isVertical ? 'flex-row justify-between pb-1' : '-ml-6 w-11 justify-center gap-0.5',
        )}
      >
        {channels.map(({ clipId }) => (
          <View
            key={clipId}
            style={tw.style(
              'h-3 w-3.5 items-center rounded-sm',
              indicators[clipId] ? 'bg-clip' : 'bg-line',
            )}
          >
            {indicators[clipId] && (
              <Text variant="channel" color="page" allowFontScaling={false}>
                !
              </Text>
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}
