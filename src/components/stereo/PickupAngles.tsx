import { Text } from '../common/Text';
import { tw } from '../theme';
import { Readout } from './Readout';
import { type PickupSource, usePickup } from './usePickup';

function formatAngle(degrees: number | null): string | null {
  return degrees === null ? null : `${Math.round(degrees)}°`;
}

export function PickupAngles(props: PickupSource & { showsMicrophoneAngle: boolean }) {
  const pickup = usePickup(props);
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
