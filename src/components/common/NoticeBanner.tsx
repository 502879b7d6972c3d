import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import type { Notice } from '../../api/notices/Notice';
import { tw } from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeBannerProps {
  notice: Notice;
  /** For a banner of fixed height: on a phone, the text shrinks to fit this many lines. */
  maxLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function NoticeBanner({ notice, maxLineCount, style }: NoticeBannerProps) {
  const { title, advice, action } = notice;
  useAnnouncement(`${title}. ${advice}`);
  return (
    <View role="alert" style={[tw`flex-row items-center rounded-lg bg-notice-panel`, style]}>
      <Text
        variant="caption"
        color="notice"
        numberOfLines={maxLineCount}
        adjustsFontSizeToFit={maxLineCount !== undefined}
        style={tw.style('flex-1 px-2.5', maxLineCount ? 'leading-[14px]' : 'py-2.5')}
      >
        <Text variant="caption" color="notice" style={tw`font-strong leading-[14px]`}>
          {advice ? `${title}. ` : title}
        </Text>
        {advice}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          hitSlop={8}
          style={({ pressed }) =>
            tw.style(
              'justify-center self-stretch rounded-lg bg-notice px-3',
              pressed && 'opacity-70',
            )
          }
        >
          <Text variant="label" color="page">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
