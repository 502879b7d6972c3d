import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runCommand } from '../support/runCommand';
import { createOutputDirectory } from './support/createOutputDirectory';

const HERMES_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = path.join(
  PROJECT_ROOT,
  `node_modules/hermes-compiler/hermesc/${HERMES_HOST}/hermesc`,
);
const HERMES_BYTECODE_MAGIC = 0x1f1903c103bc1fc6n;

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  let bundlePath;
  let sourcePaths;

  beforeAll(() => {
    bundlePath = path.join(createOutputDirectory(`bundle-${platform}`), 'main.jsbundle');
    runCommand('node', [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in the Xcode and Gradle builds, Hermes does the minification.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    sourcePaths = sources.map(source => path.relative(PROJECT_ROOT, source));
  });

  test('compiles to Hermes bytecode', () => {
    runCommand(HERMES_COMPILER, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      `${bundlePath}.hbc`,
      bundlePath,
    ]);
    expect(readFileSync(`${bundlePath}.hbc`).readBigUInt64LE()).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('contains the app and the native engine binding', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining(['src/App.tsx', 'src/api/native/NativeTwolobe.ts']),
    );
  });

  test('contains no development or test code', () => {
    expect(sourcePaths.filter(source => /^(bench|dev|test)\//.test(source))).toEqual([]);
  });

  test('contains no browser code', () => {
    const browserPath =
      /^(web|plugin|engine\/wasm|node_modules\/react-(dom|native-web))\/|^src\/.*\.web\./;
    expect(sourcePaths.filter(source => browserPath.test(source))).toEqual([]);
  });
});
