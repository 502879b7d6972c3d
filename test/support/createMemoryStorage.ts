import { createInProcessLock } from '../../src/api/storage/createInProcessLock';

/** In-memory storage. Set `failures.read` or `failures.write` to make those calls reject. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  const failures = { read: false, write: false };

  function checkAccess(operation) {
    if (failures[operation]) {
      throw new Error(`Simulated ${operation} failure`);
    }
  }

  return {
    items,
    failures,
    runExclusive: createInProcessLock(),
    async getItem(key) {
      checkAccess('read');
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      checkAccess('write');
      items.set(key, value);
    },
  };
}
