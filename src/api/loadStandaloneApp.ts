import { createMonitor, type Monitor } from './engine/createMonitor';
import { createMeters } from './meters/createMeters';
import { announceDeviceChanges } from './notices/announceDeviceChanges';
import { createBriefNotices } from './notices/createBriefNotices';
import { createInputDiagnosis, type InputDiagnosis } from './notices/createInputDiagnosis';
import { type AppliedWiring, createAppliedWiring } from './pair/createAppliedWiring';
import type { PluginController } from './PluginController';
import { createPresets } from './presets/createPresets';
import { createEngineParameters } from './processor/createEngineParameters';
import type { Services } from './Services';
import { loadSession, type SessionStore } from './session/loadSession';

/** Everything that the standalone screens call. */
export interface StandaloneApp {
  services: Services;
  session: SessionStore;
  monitor: Monitor;
  controller: PluginController;
  diagnosis: InputDiagnosis;
  appliedWiring: AppliedWiring;
  setForeground(isForeground: boolean): void;
  /** Stops the engine and removes every listener from it. */
  dispose(): void;
}

/** Reads the stored session and wires the parts together. `monitor.connect` then starts the audio. */
export async function loadStandaloneApp(services: Services): Promise<StandaloneApp> {
  const { engine, storage } = services;
  const notices = createBriefNotices();
  const session = await loadSession(storage, notices);

  const parameters = createEngineParameters(engine, session);
  const meters = createMeters(parameters.state);
  const presets = createPresets(storage, parameters, session.state.getState().loadedPresetId);
  const controller = { parameters, meters, presets, notices };
  presets.state.subscribe(({ loadedId }, previous) => {
    if (loadedId !== previous.loadedId) {
      void session.update({ loadedPresetId: loadedId });
    }
  });
  void presets.refresh().then(() => {
    const { readProblem } = presets.state.getState();
    if (readProblem) {
      notices.show(readProblem);
    }
  });

  const monitor = createMonitor(engine, session);
  const diagnosis = createInputDiagnosis();
  monitor.state.subscribe(({ stream }, previous) => {
    if (stream !== previous.stream) {
      diagnosis.reset();
    }
  });

  const cleanups = [
    engine.onMeter(meters.addFrame),
    engine.onMeter(diagnosis.addFrame),
    announceDeviceChanges(engine, monitor, notices),
    monitor.dispose,
  ];
  return {
    services,
    session,
    monitor,
    controller,
    diagnosis,
    appliedWiring: createAppliedWiring(controller, monitor, session),
    setForeground(isForeground) {
      // In the background Android queues view updates without applying them, so the queue would grow.
      meters.setPaused(!isForeground);
      monitor.setForeground(isForeground);
    },
    dispose: () => cleanups.forEach(cleanUp => cleanUp()),
  };
}
