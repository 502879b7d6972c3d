import { useStore } from 'zustand';
import type { StandaloneApp } from '../api/loadStandaloneApp';
import { getInputNotice } from '../api/notices/getInputNotice';
import { getOutputNotice } from '../api/notices/getOutputNotice';
import { getStatusNotice } from '../api/notices/getStatusNotice';
import type { Notice } from '../api/notices/Notice';
import { useRouting } from '../components/plugin/useRouting';

/** Returns the most urgent lasting notice: device, then input, then wiring, then output. */
export function useMainNotice(app: StandaloneApp, openSetup: () => void): Notice | null {
  const monitorState = useStore(app.monitor.state);
  const routing = useRouting(app.controller.parameters);
  const faults = useStore(app.diagnosis.faults);
  const isMono = useStore(app.controller.meters.indicators, state => state.monoDetected);
  const wiring = useStore(app.session.state, saved => saved.checkedWiring);
  const isUndoneByPreset = useStore(app.appliedWiring.isUndoneByPreset);

  const { stream } = monitorState;
  if (!stream) {
    // The saved devices change only together with the monitor's state.
    const session = app.session.state.getState();
    return getStatusNotice(monitorState, session, { connect: app.monitor.connect, openSetup });
  }
  const wiringNotice =
    wiring && isUndoneByPreset
      ? {
          title: 'This preset undoes the pair check',
          advice: '',
          action: { label: 'Restore', onPress: () => app.appliedWiring.apply(wiring) },
        }
      : null;
  return getInputNotice(stream, routing, faults, isMono) ?? wiringNotice ?? getOutputNotice(stream);
}
