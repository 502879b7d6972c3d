import { View } from 'react-native';
import { useStore } from 'zustand';
import { getMonoNotice } from '../../api/notices/getInputNotice';
import type { Notice } from '../../api/notices/Notice';
import type { PluginController } from '../../api/PluginController';
import { getRoutingCaption, type InputNumbers } from '../../api/processor/channelLabels';
import { NoticeBanner } from '../common/NoticeBanner';
import { Text } from '../common/Text';
import { tw } from '../theme';
import { useRouting } from './useRouting';

interface StatusLineProps {
  controller: PluginController;
  notice?: Notice | null;
  inputNumbers?: InputNumbers;
  isThin: boolean;
}

/** The most urgent notice, or else the mode's caption. Its fixed height keeps the faders still. */
export function StatusLine({ controller, notice, inputNumbers = [1, 2], isThin }: StatusLineProps) {
  const routing = useRouting(controller.parameters);
  const briefNotice = useStore(controller.notices.current);
  const isMono = useStore(controller.meters.indicators, state => state.monoDetected);
  const shownNotice =
    briefNotice ?? notice ?? (isMono ? getMonoNotice(routing, inputNumbers) : null);

  return (
    <View style={tw.style('my-1 justify-center', isThin ? 'h-7' : 'h-11')}>
      {shownNotice ? (
        <NoticeBanner notice={shownNotice} maxLineCount={isThin ? 2 : 3} style={tw`flex-1`} />
      ) : (
        <Text variant="caption" numberOfLines={2} style={tw`px-1`}>
          {getRoutingCaption(routing, inputNumbers)}
        </Text>
      )}
    </View>
  );
}
