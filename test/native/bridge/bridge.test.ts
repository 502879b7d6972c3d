import { buildTestProgram } from '../support/buildTestProgram';
import { runCommand } from '../support/runCommand';
import { BRIDGE_CASES } from './bridgeCases';

describe('the TurboModule and its TypeScript binding on JavaScriptCore', () => {
  let results;
  beforeAll(() => {
    const script = runCommand('npx', ['esbuild', '--bundle', 'test/native/bridge/script.ts']);
    const program = buildTestProgram('run_script', 'address');
    results = JSON.parse(runCommand(program, [], { input: script, timeout: 120_000 }));
  });

  test.each(Object.keys(BRIDGE_CASES))('%s', name => {
    expect(results[name] ?? results.error).toBe('passed');
  });
});
