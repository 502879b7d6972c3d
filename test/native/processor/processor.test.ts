import fc from 'fast-check';
import { PARAMETERS, toParameterValue } from '../../../src/api/processor/parameters';
import { DEFAULT_STATE } from '../../../src/api/processor/ProcessorState';
import { describeMeters } from '../../processor/suites/meterSuite';
import { describeSignal } from '../../processor/suites/signalSuite';
import { describeSmoothing } from '../../processor/suites/smoothingSuite';
import { describeStandalone } from '../../processor/suites/standaloneSuite';
import { renderWithWasm } from '../../processor/support/renderWithWasm';
import { arbitrarySettings } from '../../support/arbitraries';
import { createNoise } from '../../support/signals';
import { buildTestProgram } from '../support/buildTestProgram';
import { createProgramRenderer } from '../support/createProgramRenderer';
import { runCommand } from '../support/runCommand';

function toBytes({ outputs }) {
  return Buffer.concat(outputs.map(output => Buffer.from(output.buffer)));
}

describe.each([
  ['under ASan and UBSan', () => [buildTestProgram('render_processor', 'address')]],
  ['on 64-bit Arm', () => ['qemu-aarch64', buildTestProgram('render_processor', 'arm64')]],
])('the processor %s', (_name, buildCommand) => {
  let renderNatively;
  beforeAll(() => {
    renderNatively = createProgramRenderer(buildCommand());
  });
  const render = job => renderNatively(job);

  describeSignal(render);
  describeSmoothing(render);
  describeMeters(render);
  describeStandalone(render);

  test('agrees with the wasm bit for bit', () => {
    const inputs = [createNoise(6000, 1, 1), createNoise(6000, 1, 2)];
    const property = fc.property(
      fc.array(arbitrarySettings, { minLength: 1, maxLength: 6 }),
      fc.constantFrom(8000, 44_100, 48_000, 192_000),
      (settingsList, sampleRate) => {
        const job = {
          inputs,
          sampleRate,
          changes: settingsList.map((settings, index) => [index * 777, settings]),
        };
        expect(toBytes(render(job)).equals(toBytes(renderWithWasm(job)))).toBe(true);
      },
    );
    fc.assert(property, { numRuns: 50 });
  });
});

test('the C++ and TypeScript parameter tables are equal', () => {
  const lines = runCommand(buildTestProgram('print_parameters', 'address'), []).trim().split('\n');
  expect(lines.map(line => JSON.parse(line))).toEqual(
    PARAMETERS.map(parameter => ({
      ...parameter,
      default: toParameterValue(DEFAULT_STATE[parameter.id]),
    })),
  );
});
