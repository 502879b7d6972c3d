import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runCommand } from './runCommand';

/** Builds `sourceDirectory` in build/`buildName` with `-D` `variables`; returns the build directory. */
export function buildCMakeProject(sourceDirectory, buildName, variables = {}, target = 'all') {
  const buildDirectory = path.join(PROJECT_ROOT, 'build', buildName);
  // Test files run in parallel and share build directories, so each step takes a file lock.
  mkdirSync(buildDirectory, { recursive: true });
  const runCMake = args => runCommand('flock', [buildDirectory, 'cmake', ...args]);
  const definitions = Object.entries(variables).map(([name, value]) => `-D${name}=${value}`);
  runCMake(['-S', sourceDirectory, '-B', buildDirectory, ...definitions]);
  runCMake([
    '--build',
    buildDirectory,
    '--target',
    target,
    '--parallel',
    String(availableParallelism()),
  ]);
  return buildDirectory;
}
