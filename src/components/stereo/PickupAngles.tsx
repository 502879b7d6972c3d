import type { StandaloneApp } from '../../api/loadStandaloneApp';
import { Text } from '../common/Text';
import { tw } from '../theme';
import { Readout } from './Readout';
import { usePickup } from './usePickup';

function formatAngle(degrees: number | null): string | null {
  return degrees === null ? null : `${Math.round(degrees)}°`;
}

export function PickupAngles(props: { app: StandaloneApp; showsMicrophoneAngle: boolean }) {
  const pickup = usePickup(props.app);
  if (!pickup) {
    return (
      <Text variant="caption" color="text" style={tw`py-1 text-center`}>
        Using a mid/side pair?
      </Text>
    );
  }
  return (
    <>
      <Readout label="Recording angle" value={formatAngle(pickup.recordingAngleDegrees)} />
      {props.showsMicrophoneAngle && (
        <Readout
          label="Between virtual microphones"
          value={formatAngle(pickup.microphoneAngleDegrees)}
        />
      )}
    </>
  );
}
