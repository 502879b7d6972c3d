import { clamp, toTenths } from './decibels';
import { commitEdit, type ParameterController } from './ParameterController';
import { GAIN_RANGE, type ProcessorState } from './ProcessorState';

export type GainId = 'midGainDb' | 'sideGainDb';

function getEditedIds(state: ProcessorState, id: GainId): GainId[] {
  return state.link ? ['midGainDb', 'sideGainDb'] : [id];
}

/** Moves `id` toward `targetDb`. With Link both gains move, and both stop when either is at a limit. */
export function getGainChanges(
  state: ProcessorState,
  id: GainId,
  targetDb: number,
): Partial<Record<GainId, number>> {
  const ids = getEditedIds(state, id);
  const currentTenths = ids.map(editedId => toTenths(state[editedId]));
  const deltaTenths = clamp(
    toTenths(targetDb) - toTenths(state[id]),
    toTenths(GAIN_RANGE.minDb) - Math.min(...currentTenths),
    toTenths(GAIN_RANGE.maxDb) - Math.max(...currentTenths),
  );
  return Object.fromEntries(
    ids.map(editedId => [editedId, (toTenths(state[editedId]) + deltaTenths) / 10]),
  );
}

export function setGain(controller: ParameterController, id: GainId, targetDb: number): void {
  commitEdit(controller, getGainChanges(controller.state.getState(), id, targetDb));
}

export function stepGain(controller: ParameterController, id: GainId, stepDb: number): void {
  setGain(controller, id, controller.state.getState()[id] + stepDb);
}

export interface GainDrag {
  /** `offsetDb` is the distance from where the drag began. */
  moveBy(offsetDb: number): void;
  end(): void;
}

export function beginGainDrag(controller: ParameterController, id: GainId): GainDrag {
  const startState = controller.state.getState();
  const ids = getEditedIds(startState, id);
  ids.forEach(editedId => controller.beginEdit(editedId));
  return {
    moveBy: offsetDb =>
      controller.setParameters(getGainChanges(startState, id, startState[id] + offsetDb)),
    end: () => ids.forEach(editedId => controller.endEdit(editedId)),
  };
}
