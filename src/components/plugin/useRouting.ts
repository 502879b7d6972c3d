import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { type Routing, selectRouting } from '../../api/processor/channelLabels';
import type { ParameterController } from '../../api/processor/ParameterController';

/** Mode, Swap and Bypass. A gain change does not render the caller. */
export function useRouting(parameters: ParameterController): Routing {
  return useStore(parameters.state, useShallow(selectRouting));
}
