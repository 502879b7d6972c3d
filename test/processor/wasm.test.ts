import { createConstant } from '../support/signals';
import { describeMeters } from './suites/meterSuite';
import { describeSignal } from './suites/signalSuite';
import { describeSmoothing } from './suites/smoothingSuite';
import { describeStandalone } from './suites/standaloneSuite';
import { processorModule, renderWithWasm, wasmModule } from './support/renderWithWasm';

describeSignal(renderWithWasm);
describeSmoothing(renderWithWasm);
describeMeters(renderWithWasm);
describeStandalone(renderWithWasm);

test('the module imports nothing', () => {
  expect(WebAssembly.Module.imports(wasmModule)).toEqual([]);
});

test.each([7999, 384_001])('a sample rate of %i is refused', sampleRate => {
  expect(() => processorModule.createPlugin(sampleRate)).toThrow('between 8000 and 384000');
});

test('a processor keeps working after other instances have grown the memory', () => {
  const block = [0.5, 0.25, 0, 0].map(value => createConstant(128, value));
  const first = processorModule.createPlugin(48_000);
  first.process(...block);
  for (let count = 0; count < 64; count++) {
    processorModule.createPlugin(48_000).setParameter(0, 1);
  }
  block[2].fill(0);
  first.process(...block);
  expect(block[2]).toEqual(block[0]);
});
