import { createDeviceStorage } from '../src/api/storage/createDeviceStorage';
import type { KeyValueStorage } from '../src/api/storage/KeyValueStorage';

/** Web Locks span every tab and plugin instance of an origin, as the database does. */
export function createBrowserStorage(): KeyValueStorage {
  return createDeviceStorage(
    async (key, task) => await navigator.locks.request(`twolobe:${key}`, task),
  );
}
