/* global host */
// The script that runScript.cpp runs on JavaScriptCore. It reports { case name: result } as JSON.
import { createNativeDisplayServices } from '../../../src/api/native/createNativeDisplayServices';
import { createNativeEngine } from '../../../src/api/native/createNativeEngine';
import { runContractCase } from '../../engine/engineContract';
import { BRIDGE_CASES } from './bridgeCases';

const timers = new Set();
globalThis.setTimeout = (callback, delayMs) =>
  timers.add({ callback, dueMs: Date.now() + delayMs });
globalThis.runDueTimers = () => {
  for (const timer of [...timers].filter(({ dueMs }) => dueMs <= Date.now())) {
    timers.delete(timer);
    timer.callback();
  }
};

async function runCases() {
  const harness = {
    ...host,
    ...createNativeDisplayServices(host.module),
    engine: createNativeEngine(host.module),
  };
  const results = {};
  for (const [name, runCase] of Object.entries(BRIDGE_CASES)) {
    results[name] = await runContractCase(runCase, harness);
  }
  return results;
}

runCases()
  .catch(error => ({ error: String(error) }))
  .then(results => host.finish(JSON.stringify(results)));
