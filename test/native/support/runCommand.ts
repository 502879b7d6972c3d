import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** Runs a program and returns its stdout. Throws with its output if it is missing or fails. */
export function runCommand(program, args, options = {}) {
  const result = spawnSync(program, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
    ...options,
  });
  if (result.error) {
    throw new Error(`Could not run ${program}: ${result.error.message}`);
  }
  if (result.status !== 0) {
    const exit = result.signal ?? result.status;
    throw new Error(
      `${program} ${args.join(' ')} exited with ${exit}\n${result.stdout}\n${result.stderr}`,
    );
  }
  return result.stdout;
}
