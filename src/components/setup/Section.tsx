import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../common/Text';
import { tw } from '../theme';

/** The style of every row in a Section: each draws the line above itself. */
export const ROW_STYLE = tw`min-h-12 flex-row items-center gap-2 border-t border-line py-1`;

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={tw`gap-2`}>
      <Text variant="section" role="heading" aria-level={2}>
        {title}
      </Text>
      <View style={tw`overflow-hidden rounded-xl bg-panel px-3`}>
        {/* The margin hides the line above the first row. */}
        <View style={tw`-mt-px`}>{children}</View>
      </View>
    </View>
  );
}
