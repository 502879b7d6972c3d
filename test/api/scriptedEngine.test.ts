import { CONTROL_CASES, runContractCase } from '../engine/engineContract';
import { createScriptedEngine, INTERFACE, MICROPHONE } from '../support/createScriptedEngine';

jest.useRealTimers();

test.each(Object.entries(CONTROL_CASES))('engine contract: %s', async (_name, runCase) => {
  const { engine, script } = createScriptedEngine();
  const harness = {
    engine,
    unplugInput: () => script.setDevices({ inputs: [MICROPHONE] }),
    replugInput: () => script.setDevices({ inputs: [INTERFACE, MICROPHONE] }),
    getOpenStreamCount: () => (script.stream ? 1 : 0),
  };
  expect(await runContractCase(runCase, harness)).toBe('passed');
});
