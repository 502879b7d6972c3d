import { availableParallelism } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runCommand } from './runCommand';

/** Builds `sourceDirectory` in build/`buildName` with `-D` `variables`; returns the build directory. */
export function buildCMakeProject(sourceDirectory, buildName, variables = {}) {
  const buildDirectory = path.join(PROJECT_ROOT, 'build', buildName);
  const definitions = Object.entries(variables).map(([name, value]) => `-D${name}=${value}`);
  runCommand('cmake', ['-S', sourceDirectory, '-B', buildDirectory, ...definitions]);
  runCommand('cmake', ['--build', buildDirectory, '--parallel', String(availableParallelism())]);
  return buildDirectory;
}
