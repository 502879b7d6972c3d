import { View } from 'react-native';
import { useStore } from 'zustand';
import { getPickup } from '../../api/pair/pickup';
import type { ParameterController } from '../../api/processor/ParameterController';
import type { SessionStore } from '../../api/session/loadSession';
import { Text } from '../common/Text';
import { tw } from '../theme';
import { Drawing } from './Drawing';
import { PairSymbol } from './PairSymbol';
import { PickupDrawing } from './PickupDrawing';
import { Readout } from './Readout';

interface PickupSummaryProps {
  parameters: ParameterController;
  session: SessionStore;
  showsMicrophoneAngle: boolean;
}

function formatAngle(degrees: number | null): string | null {
  return degrees === null ? null : `${Math.round(degrees)}°`;
}

/** In Decode, the pickup drawing and its angles. In the other modes, an invitation to the check. */
export function PickupSummary({ parameters, session, showsMicrophoneAngle }: PickupSummaryProps) {
  const state = useStore(parameters.state);
  const midPattern = useStore(session.state, saved => saved.midPattern);
  const sideSensitivityDb = useStore(session.state, saved => saved.sideSensitivityDb);

  if (state.mode !== 'decode') {
    return (
      <View style={tw`flex-1 justify-center gap-2`}>
        <Drawing label="A mid/side pair" viewBox="-90 -108 180 156" style={tw`max-h-28 flex-1`}>
          <PairSymbol strokeWidth={3} fillOpacity={0.12} />
        </Drawing>
        <Text variant="caption" color="text" style={tw`text-center`}>
          Using a mid/side pair?
        </Text>
      </View>
    );
  }

  const pickup = getPickup(state, midPattern, sideSensitivityDb);
  return (
    <View style={tw`flex-1`}>
      <PickupDrawing pickup={pickup} />
      <Readout label="Recording angle" value={formatAngle(pickup.recordingAngleDegrees)} />
      {showsMicrophoneAngle && (
        <Readout
          label="Between virtual microphones"
          value={formatAngle(pickup.microphoneAngleDegrees)}
        />
      )}
    </View>
  );
}
