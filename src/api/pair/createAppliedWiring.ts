import { createStore } from 'zustand/vanilla';
import type { Monitor } from '../engine/createMonitor';
import type { PluginController } from '../PluginController';
import { commitEdit } from '../processor/ParameterController';
import type { SessionStore } from '../session/loadSession';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { correctsWiring, getWiringCorrection, type Wiring } from './Wiring';

/** Applies a verdict of the pair check, and keeps it in the session until the input changes. */
export interface AppliedWiring {
  isUndoneByPreset: ReadonlyStore<boolean>;
  apply(wiring: Wiring): void;
}

export function createAppliedWiring(
  { parameters, presets }: PluginController,
  monitor: Monitor,
  session: SessionStore,
): AppliedWiring {
  const isUndoneByPreset = createStore(() => false);

  function isUndone() {
    const { checkedWiring } = session.state.getState();
    return checkedWiring !== null && !correctsWiring(parameters.state.getState(), checkedWiring);
  }

  presets.onLoaded(() => isUndoneByPreset.setState(isUndone()));
  parameters.state.subscribe(() => isUndoneByPreset.setState(wasUndone => wasUndone && isUndone()));
  monitor.state.subscribe(({ stream }) => {
    const checked = session.state.getState().checkedWiring;
    // Names are compared, and not ids, which change on replugging.
    const isOtherInput =
      stream &&
      checked &&
      (stream.input.name !== checked.inputName ||
        stream.inputChannelPair !== checked.inputChannelPair);
    if (isOtherInput) {
      void session.update({ checkedWiring: null });
      isUndoneByPreset.setState(false);
    }
  });

  return {
    isUndoneByPreset,
    apply(wiring) {
      const { lastStream } = monitor.state.getState();
      const checkedWiring = lastStream && {
        ...wiring,
        inputName: lastStream.input.name,
        inputChannelPair: lastStream.inputChannelPair,
      };
      void session.update({ checkedWiring });
      commitEdit(parameters, getWiringCorrection(wiring));
    },
  };
}
