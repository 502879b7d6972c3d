import type { EventSubscription } from 'react-native';
import type { Unsubscribe } from '../state/Subscribe';

export function toUnsubscribe(subscription: EventSubscription): Unsubscribe {
  return () => subscription.remove();
}
