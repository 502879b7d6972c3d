import path from 'node:path';
import appJson from '../../../app.json';
import { runCommand } from '../support/runCommand';
import {
  findMatches,
  hasProjectFile,
  listProjectFiles,
  readProjectFile,
} from './support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/app/twolobe`;
const APP_BUILD_SCRIPT = 'android/app/build.gradle';

/** Returns the values of `attribute` on each `element` of a manifest. Throws if there is none. */
function readAttributes(element, attribute, sourceSet = 'main') {
  const manifestPath = `android/app/src/${sourceSet}/AndroidManifest.xml`;
  const xpath = `//${element}/@*[name()="${attribute}"]`;
  const output = runCommand('xmllint', ['--xpath', xpath, manifestPath]);
  return [...output.matchAll(/"([^"]*)"/g)].map(match => match[1]);
}

/** Returns each resource as "type/name". */
function listDefinedResources() {
  return listProjectFiles(`${MAIN_DIRECTORY}/res`).flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') return [`${type}/${path.parse(filePath).name}`];
    const values = readProjectFile(filePath).matchAll(/<(color|string|style) name="(\w+)"/g);
    return [...values].map(([, valueType, name]) => `${valueType}/${name}`);
  });
}

function listReferencedResources() {
  const fromXml = listProjectFiles('android/*.xml').flatMap(filePath =>
    findMatches(filePath, /@(\w+\/\w+)/g),
  );
  const fromKotlin = listProjectFiles('android/*.kt').flatMap(filePath =>
    findMatches(filePath, /\bR\.(\w+\.\w+)/g),
  );
  return [...fromXml, ...fromKotlin.map(reference => reference.replace('.', '/'))];
}

describe('release build', () => {
  test('asks only for the microphone and its foreground service', () => {
    expect(readAttributes('uses-permission', 'android:name')).toEqual([
      'android.permission.RECORD_AUDIO',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    ]);
  });

  test('removes the network permission that a library might add', () => {
    expect(readAttributes('uses-permission', 'android:name', 'release')).toEqual([
      'android.permission.INTERNET',
    ]);
    expect(readAttributes('uses-permission', 'tools:node', 'release')).toEqual(['remove']);
  });

  test('disables backup', () => {
    expect(readAttributes('application', 'android:allowBackup')).toEqual(['false']);
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', section => {
    const [resource] = readAttributes('application', 'android:dataExtractionRules');
    const rulesPath = `${MAIN_DIRECTORY}/res/${resource.slice(1)}.xml`;
    const output = runCommand('xmllint', [
      '--xpath',
      `//${section}/exclude[@path="."]/@domain`,
      rulesPath,
    ]);
    expect(output.match(/\w+(?=")/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  test('has no signing key in the repository', () => {
    expect(listProjectFiles('*.jks', '*.keystore', '*.p12')).toEqual([]);
  });

  test('has no password in the build script', () => {
    expect(readProjectFile(APP_BUILD_SCRIPT)).not.toMatch(/Password\s*=?\s*['"]/);
  });
});

describe('manifest', () => {
  test('declares a microphone foreground service', () => {
    expect(readAttributes('service', 'android:foregroundServiceType')).toEqual(['microphone']);
  });

  test('keeps the keyboard from resizing the layout', () => {
    expect(readAttributes('activity', 'android:windowSoftInputMode')).toEqual(['adjustPan']);
  });

  test('does not lock the orientation', () => {
    expect(readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`)).not.toContain(
      'screenOrientation',
    );
  });

  test.each(['application', 'activity', 'service'])('the %s class exists', element => {
    const [className] = readAttributes(element, 'android:name');
    expect(hasProjectFile(`${KOTLIN_DIRECTORY}${className.replaceAll('.', '/')}.kt`)).toBe(true);
  });
});

describe('project', () => {
  test('requires API level 28, the first with input presets in AAudio', () => {
    expect(findMatches('android/build.gradle', /minSdkVersion = (\d+)/g)).toEqual(['28']);
  });

  test('starts the registered component', () => {
    const names = findMatches(
      `${KOTLIN_DIRECTORY}/MainActivity.kt`,
      /getMainComponentName.*"(\w+)"/g,
    );
    expect(names).toEqual([appJson.name]);
  });

  test('defines exactly the resources that it references', () => {
    expect(new Set(listDefinedResources())).toEqual(new Set(listReferencedResources()));
  });

  test.each(findMatches(APP_BUILD_SCRIPT, /\bfile\("(.+?)"\)/g))(
    'the build input %s exists',
    filePath => {
      expect(hasProjectFile('android/app', filePath)).toBe(true);
    },
  );

  test('the native build points to the engine directory', () => {
    const [relativePath] = findMatches(
      `${MAIN_DIRECTORY}/jni/CMakeLists.txt`,
      /set\(ENGINE_DIR \$\{\w+\}(.+)\)/g,
    );
    expect(path.join(MAIN_DIRECTORY, 'jni', relativePath)).toBe('engine');
  });
});
