import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { PluginController } from '../../api/PluginController';
import { getInputLabels, getOutputLabels } from '../../api/processor/channelLabels';
import { Text } from '../common/Text';
import { useRouting } from '../plugin/useRouting';
import { tw } from '../theme';
import { ClipLamps } from './ClipLamps';
import { LEVEL_MARKS } from './levelScale';
import { MeterBar } from './MeterBar';
import { VerticalScale } from './VerticalScale';

const PAIRS = {
  in: { name: 'Input', getLabels: getInputLabels },
  out: { name: 'Output', getLabels: getOutputLabels },
};

interface MeterPairProps {
  controller: PluginController;
  direction: 'in' | 'out';
  isVertical?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function MeterPair({ controller, direction, isVertical = false, style }: MeterPairProps) {
  const { meters, parameters } = controller;
  const { name, getLabels } = PAIRS[direction];
  const [labelA, labelB] = getLabels(useRouting(parameters));
  const channels = [
    { label: labelA, meterId: `${direction}PeakA`, clipId: `${direction}ClipA` },
    { label: labelB, meterId: `${direction}PeakB`, clipId: `${direction}ClipB` },
  ] as const;
  const groupProps = { role: 'group', 'aria-label': `${name} meters ${labelA}/${labelB}` } as const;
  const lamps = (
    <ClipLamps meters={meters} name={name} channels={channels} isVertical={isVertical} />
  );

  if (!isVertical) {
    return (
      <View {...groupProps} style={[tw`h-11 flex-row items-center`, style]}>
        <Text variant="scale" style={tw`w-7 uppercase`}>
          {direction}
        </Text>
        <View style={tw`flex-1 gap-0.5`}>
          {channels.map(({ label, meterId }) => (
            <View key={meterId} style={tw`h-3 flex-row items-center`}>
              <Text variant="channel" style={tw`w-3.5`}>
                {label}
              </Text>
              <MeterBar
                meters={meters}
                meterId={meterId}
                isVertical={false}
                style={tw`h-2 flex-1`}
              />
            </View>
          ))}
        </View>
        {lamps}
      </View>
    );
  }

  return (
    <View {...groupProps} style={[tw`w-12`, style]}>
      <Text variant="section" style={tw`absolute inset-x-0 top-1 text-center`}>
        {direction}
      </Text>
      {lamps}
      <View style={tw`flex-1 flex-row`}>
        <MeterBar meters={meters} meterId={channels[0].meterId} isVertical style={tw`w-3.5`} />
        <VerticalScale marks={LEVEL_MARKS} textAlign="center" style={tw`flex-1`} />
        <MeterBar meters={meters} meterId={channels[1].meterId} isVertical style={tw`w-3.5`} />
      </View>
      <View style={tw`flex-row justify-between pt-1.5`}>
        {channels.map(({ label, meterId }) => (
          <Text key={meterId} variant="section" color="text" style={tw`w-3.5 text-center`}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
