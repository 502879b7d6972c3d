import type { StandaloneApp } from '../../api/loadStandaloneApp';
import { Drawing } from './Drawing';
import { PairSymbol } from './PairSymbol';
import { PickupDrawing } from './PickupDrawing';
import { usePickup } from './usePickup';

export function PickupPicture({ app }: { app: StandaloneApp }) {
  const pickup = usePickup(app);
  return pickup ? (
    <PickupDrawing pickup={pickup} />
  ) : (
    <Drawing label="A mid/side pair" viewBox="-130 -150 260 230">
      <PairSymbol strokeWidth={3} fillOpacity={0.12} />
    </Drawing>
  );
}
