import type { KeyValueStorage } from './KeyValueStorage';

/** Runs tasks one after another. That suffices where one JavaScript context owns the storage. */
export function createInProcessLock(): KeyValueStorage['runExclusive'] {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (_key, task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
