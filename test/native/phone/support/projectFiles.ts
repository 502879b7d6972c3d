import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runCommand } from '../../support/runCommand';

/** Lists the files that match git pathspecs, without ignored build output such as ios/Pods. */
export function listProjectFiles(...patterns) {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', '--', ...patterns];
  return runCommand('git', args).split('\n').filter(Boolean);
}

export function readProjectFile(filePath) {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

export function hasProjectFile(...segments) {
  return existsSync(path.resolve(PROJECT_ROOT, ...segments));
}

/** Returns the first capture group of each match of the global `pattern` in a file. */
export function findMatches(filePath, pattern) {
  return [...readProjectFile(filePath).matchAll(pattern)].map(match => match[1]);
}
