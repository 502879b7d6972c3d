import { CLICK_FILTER } from '../../support/measurements';
import { buildTestProgram } from '../support/buildTestProgram';
import { runCommand } from '../support/runCommand';

function runDeviceTests(variant, filter) {
  const env = { ...process.env, CLICK_FILTER: CLICK_FILTER.join(' ') };
  return runCommand(buildTestProgram('device_tests', variant), [filter], { env });
}

const ALL_PASSED = /test cases: +([1-9]\d*) \| +\1 passed/;

test.each([
  ['ASan and UBSan', 'address'],
  ['TSan', 'thread'],
])('the device engine passes its C++ tests under %s', (_name, variant) => {
  expect(runDeviceTests(variant, '--test-suite-exclude=hour')).toMatch(ALL_PASSED);
});

// Each simulation has one thread, so TSan would add only time.
test('a simulated hour at ±200 ppm of drift passes under ASan and UBSan', () => {
  expect(runDeviceTests('address', '--test-suite=hour')).toMatch(ALL_PASSED);
});
