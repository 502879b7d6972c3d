import type { ReadonlyStore } from '../state/ReadonlyStore';
import type { ProcessorState } from './ProcessorState';

export type ParameterId = Exclude<keyof ProcessorState, 'schemaVersion'>;
export type ParameterChanges = Partial<Pick<ProcessorState, ParameterId>>;

/**
 * The parameters of one processor instance. The standalone app implements it with the audio
 * engine, and a plugin with its host.
 */
export interface ParameterController {
  state: ReadonlyStore<ProcessorState>;
  /** Starts a user gesture on `id`, such as a fader drag. */
  beginEdit(id: ParameterId): void;
  /** Writes `changes` in one update and leaves every other parameter untouched. */
  setParameters(changes: ParameterChanges): void;
  endEdit(id: ParameterId): void;
}

/** Writes `changes` as one complete gesture. Values are set as given: Link is not applied. */
export function commitEdit(controller: ParameterController, changes: ParameterChanges): void {
  const ids = Object.keys(changes) as ParameterId[];
  ids.forEach(id => controller.beginEdit(id));
  controller.setParameters(changes);
  ids.forEach(id => controller.endEdit(id));
}
