import { createStore } from 'zustand/vanilla';
import type { StreamInfo } from '../engine/AudioEngine';
import type { Monitor } from '../engine/createMonitor';
import type { PluginController } from '../PluginController';
import { commitEdit } from '../processor/ParameterController';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { correctsWiring, getWiringCorrection, type Wiring } from './Wiring';

interface AppliedWiringState {
  /** The pair check's last applied verdict, until the input changes. */
  wiring: Wiring | null;
  isUndoneByPreset: boolean;
}

export interface AppliedWiring {
  state: ReadonlyStore<AppliedWiringState>;
  apply(wiring: Wiring): void;
}

/** Compares names and not ids, which change on replugging. */
function isSameInput(first: StreamInfo | null, second: StreamInfo | null): boolean {
  return (
    first?.input.name === second?.input.name && first?.inputChannelPair === second?.inputChannelPair
  );
}

export function createAppliedWiring(
  { parameters, presets }: PluginController,
  monitor: Monitor,
): AppliedWiring {
  const state = createStore<AppliedWiringState>(() => ({ wiring: null, isUndoneByPreset: false }));

  function isUndone() {
    const { wiring } = state.getState();
    return wiring !== null && !correctsWiring(parameters.state.getState(), wiring);
  }

  presets.onLoaded(() => state.setState({ isUndoneByPreset: isUndone() }));
  parameters.state.subscribe(() => {
    if (state.getState().isUndoneByPreset && !isUndone()) {
      state.setState({ isUndoneByPreset: false });
    }
  });
  monitor.state.subscribe((next, previous) => {
    if (!isSameInput(next.lastStream, previous.lastStream)) {
      state.setState({ wiring: null, isUndoneByPreset: false });
    }
  });

  return {
    state,
    apply(wiring) {
      state.setState({ wiring });
      commitEdit(parameters, getWiringCorrection(wiring));
    },
  };
}
