import { realpathSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../../support/runCommand';

/** Returns the directory of the JDK whose `javac` is on PATH. */
export function findJavaHome() {
  return path.resolve(realpathSync(runCommand('which', ['javac']).trim()), '../..');
}
