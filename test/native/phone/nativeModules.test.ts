import path from 'node:path';
import packageJson from '../../../package.json';
import { runCommand } from '../support/runCommand';
import { createOutputDirectory } from './support/createOutputDirectory';
import { findMatches, readProjectFile } from './support/projectFiles';

const CLI_PATH = 'node_modules/react-native/cli.js';

describe('codegen', () => {
  const IOS_OUTPUT = 'build/generated/ios/ReactCodegen';
  const ANDROID_OUTPUT =
    'android/app/build/generated/source/codegen/jni/react/renderer/components/TwolobeSpecs';
  let outputDirectory;

  beforeAll(() => {
    outputDirectory = createOutputDirectory('codegen');
    runCommand('node', [
      CLI_PATH,
      'codegen',
      '--platform',
      'all',
      '--source',
      'app',
      '--outputPath',
      outputDirectory,
    ]);
  });

  test.each([
    ['iOS', IOS_OUTPUT],
    ['Android', ANDROID_OUTPUT],
  ])('generates the C++ module specification for %s', (_platform, directory) => {
    const headerPath = path.join(outputDirectory, directory, 'TwolobeSpecsJSI.h');
    expect(findMatches(headerPath, /kModuleName = "(\w+)"/g)).toEqual(['NativeTwolobe']);
  });

  test('maps the module to the provider class in ios/Ports', () => {
    const [className] = findMatches('ios/Ports/TwolobeModuleProvider.mm', /@implementation (\w+)/g);
    const providers = readProjectFile(
      path.join(outputDirectory, IOS_OUTPUT, 'RCTModuleProviders.mm'),
    );
    expect(providers).toContain(`@"NativeTwolobe": @"${className}"`);
  });
});

describe('autolinking', () => {
  const nativeLibraries = Object.keys(packageJson.dependencies).filter(
    name =>
      name !== 'react-native' &&
      JSON.parse(readProjectFile(`node_modules/${name}/package.json`)).codegenConfig,
  );
  let config;

  beforeAll(() => {
    config = JSON.parse(runCommand('node', [CLI_PATH, 'config']));
  });

  test('finds both app projects', () => {
    expect(config.project).toMatchObject({
      android: { applicationId: 'app.twolobe', mainActivity: '.MainActivity' },
      ios: { xcodeProject: { name: expect.stringMatching(/^Twolobe\./) } },
    });
  });

  test.each(nativeLibraries)('links %s on both platforms', name => {
    expect(config.dependencies[name].platforms).toMatchObject({
      android: { packageInstance: expect.stringMatching(/^new \w+/) },
      ios: { podspecPath: expect.stringMatching(/\.podspec$/) },
    });
  });
});
