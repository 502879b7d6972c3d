import { useEffect, useState } from 'react';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { beginGainDrag, type GainDrag, type GainId, setGain } from '../../api/processor/gainEdits';
import type { ParameterController } from '../../api/processor/ParameterController';
import { GAIN_RANGE } from '../../api/processor/ProcessorState';
import { useDiscardDrafts } from './GainDrafts';

/** A finger that moves less than this is tapping. It is below the distance that starts a scroll. */
const DRAG_THRESHOLD: [number, number] = [-5, 5];

function createDragTracker(parameters: ParameterController, gainId: GainId) {
  let drag: GainDrag | null = null;
  let startPosition = 0;
  let dbPerPoint = 0;
  return {
    beginDrag(position: number, trackLength: number) {
      startPosition = position;
      dbPerPoint = (GAIN_RANGE.maxDb - GAIN_RANGE.minDb) / trackLength;
      drag = beginGainDrag(parameters, gainId);
    },
    moveDrag(position: number) {
      drag?.moveBy((position - startPosition) * dbPerPoint);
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

  // A touch does not blur a text field, whose text would later replace the gain set here.
  const discardDrafts = useDiscardDrafts();

  const getPosition = (event: { translationX: number; translationY: number }) =>
    isVertical ? -event.translationY : event.translationX;
  const pan = usePanGesture({
    ...(isVertical ? { activeOffsetY: DRAG_THRESHOLD } : { activeOffsetX: DRAG_THRESHOLD }),
    maxPointers: 1,
    onActivate: event => {
      discardDrafts();
      tracker.beginDrag(getPosition(event), trackLength);
    },
    onUpdate: event => tracker.moveDrag(getPosition(event)),
    onFinalize: tracker.endDrag,
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: () => {
      discardDrafts();
      setGain(parameters, gainId, 0);
    },
  });
  return useCompetingGestures(pan, doubleTap);
}
