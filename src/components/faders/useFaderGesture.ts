import { useEffect, useState } from 'react';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { beginGainDrag, type GainDrag, type GainId, setGain } from '../../api/processor/gainEdits';
import type { ParameterController } from '../../api/processor/ParameterController';
import { GAIN_RANGE } from '../../api/processor/ProcessorState';

/** A finger that moves less than this is tapping. It is below the distance that starts a scroll. */
const DRAG_THRESHOLD: [number, number] = [-5, 5];

function createDragTracker(parameters: ParameterController, gainId: GainId) {
  let drag: GainDrag | null = null;
  let startFraction = 0;
  return {
    beginDrag(fraction: number) {
      startFraction = fraction;
      drag = beginGainDrag(parameters, gainId);
    },
    moveDrag(fraction: number) {
      drag?.moveBy((fraction - startFraction) * (GAIN_RANGE.maxDb - GAIN_RANGE.minDb));
    },
    endDrag() {
      drag?.end();
      drag = null;
    },
  };
}

/** A drag moves the gain relative to where it was; a double tap resets it to 0 dB. */
export function useFaderGesture(
  parameters: ParameterController,
  gainId: GainId,
  isVertical: boolean,
  trackLength: number,
) {
  const [tracker] = useState(() => createDragTracker(parameters, gainId));
  // A new layout can unmount the fader in mid-drag.
  useEffect(() => tracker.endDrag, [tracker]);

  const getFraction = (event: { translationX: number; translationY: number }) =>
    (isVertical ? -event.translationY : event.translationX) / trackLength;
  const pan = usePanGesture({
    ...(isVertical ? { activeOffsetY: DRAG_THRESHOLD } : { activeOffsetX: DRAG_THRESHOLD }),
    maxPointers: 1,
    onActivate: event => tracker.beginDrag(getFraction(event)),
    onUpdate: event => tracker.moveDrag(getFraction(event)),
    onFinalize: tracker.endDrag,
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: () => setGain(parameters, gainId, 0),
  });
  return useCompetingGestures(pan, doubleTap);
}
