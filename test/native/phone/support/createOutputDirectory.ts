import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../../support/runCommand';

/** Returns the empty directory build/phone/`name`. */
export function createOutputDirectory(name) {
  const directory = path.join(PROJECT_ROOT, 'build/phone', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}
