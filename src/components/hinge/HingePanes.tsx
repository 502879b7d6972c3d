import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Hinge } from '../../api/hinge/HingeService';
import { splitAtHinge } from '../../api/hinge/splitAtHinge';
import { tw } from '../theme';
import { useWindowRect } from './useWindowRect';

interface HingePanesProps {
  hinge: Hinge | null;
  /** Shown to the left of or above the hinge, and only where there is one. */
  firstPane?: ReactNode;
  /** Fills the other pane, or the whole view where no hinge crosses it. */
  renderMainPane: (isSplit: boolean) => ReactNode;
}

export function HingePanes({ hinge, firstPane, renderMainPane }: HingePanesProps) {
  const [rect, measureProps] = useWindowRect();
  const split = rect && splitAtHinge(rect, hinge);
  return (
    <View
      {...measureProps}
      style={[tw`flex-1`, split && { flexDirection: split.direction, gap: split.gapSize }]}
    >
      {split && <View style={{ flexBasis: split.firstSize }}>{firstPane}</View>}
      <View style={tw`flex-1`}>{renderMainPane(split !== null)}</View>
    </View>
  );
}
