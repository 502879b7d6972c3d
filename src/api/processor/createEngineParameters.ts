import { createStore } from 'zustand/vanilla';
import type { AudioEngine } from '../engine/AudioEngine';
import type { SessionStore } from '../session/loadSession';
import type { ParameterController } from './ParameterController';

/** The standalone app's parameters: sent to the engine at once, and stored when a gesture ends. */
export function createEngineParameters(
  engine: AudioEngine,
  session: SessionStore,
): ParameterController {
  const state = createStore(() => session.state.getState().lastState);
  engine.setParams(state.getState());

  return {
    state,
    beginEdit() {},
    setParameters(changes) {
      const next = { ...state.getState(), ...changes };
      engine.setParams(next);
      state.setState(next);
    },
    endEdit: () => void session.update({ lastState: state.getState() }),
  };
}
