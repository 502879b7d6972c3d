import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Hinge } from '../../api/hinge/HingeService';
import { splitAtHinge } from '../../api/hinge/splitAtHinge';
import { tw } from '../theme';
import { useWindowRect } from './useWindowRect';

/** Fills its parent or, where a hinge crosses that, the pane to the right of or below the hinge. */
export function SinglePane({ hinge, children }: { hinge: Hinge | null; children: ReactNode }) {
  const [rect, measureProps] = useWindowRect();
  const split = rect && splitAtHinge(rect, hinge);
  return (
    <View {...measureProps} style={[tw`flex-1`, { flexDirection: split?.direction }]}>
      {split && <View style={{ flexBasis: split.firstSize + split.gapSize }} />}
      <View style={tw`flex-1`}>{children}</View>
    </View>
  );
}
