import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

export function readScripts(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(name => name.endsWith('.js'))
    .map(name => readFileSync(`${directory}/${name}`, 'utf8'));
}

export function getGzippedScriptBytes(directory) {
  return readScripts(directory).reduce((sum, script) => sum + gzipSync(script).length, 0);
}
