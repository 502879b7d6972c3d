import type { Hinge } from '../hinge/HingeService';
import type { Services } from '../Services';
import type { Spec } from './NativeTwolobe';
import { toUnsubscribe } from './toUnsubscribe';

export function createNativeDisplayServices(module: Spec): Pick<Services, 'hinge' | 'wakeLock'> {
  return {
    hinge: {
      onHingeChanged(listener) {
        const subscription = module.onHingeChanged(event => listener(event.hinge as Hinge | null));
        module.observeHinge();
        return toUnsubscribe(subscription);
      },
    },
    wakeLock: { setEnabled: enabled => module.setWakeLockEnabled(enabled) },
  };
}
