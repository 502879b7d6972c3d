import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import sharp from 'sharp';
import appJson from '../../../app.json';
import packageJson from '../../../package.json';
import { PROJECT_ROOT, runCommand } from '../support/runCommand';
import {
  findMatches,
  hasProjectFile,
  listProjectFiles,
  readProjectFile,
} from './support/projectFiles';
import { readPlist } from './support/readPlist';

const PROJECT_PATH = 'ios/Twolobe.xcodeproj/project.pbxproj';
const SCHEME_PATH = 'ios/Twolobe.xcodeproj/xcshareddata/xcschemes/Twolobe.xcscheme';
const ASSET_CATALOG = 'ios/Twolobe/Images.xcassets';

const { objects } = parse(readProjectFile(PROJECT_PATH));
const info = readPlist('ios/Twolobe/Info.plist');

function findObject(type) {
  return Object.values(objects).find(object => object.isa === type);
}

function listBuildPhaseFiles(type) {
  return findObject(type).files.map(id => path.join('ios', objects[objects[id].fileRef].path));
}

describe('Xcode project', () => {
  const configurationList = objects[findObject('PBXNativeTarget').buildConfigurationList];
  const configurations = configurationList.buildConfigurations.map(id => objects[id]);

  test.each([PROJECT_PATH, SCHEME_PATH])('every object id in %s is defined', filePath => {
    const ids = findMatches(filePath, /\b([0-9A-F]{24})\b/g);
    expect(ids).not.toHaveLength(0);
    expect(ids.filter(id => !objects[id])).toEqual([]);
  });

  test('compiles exactly the Swift files in ios/', () => {
    expect(listBuildPhaseFiles('PBXSourcesBuildPhase').sort()).toEqual(
      listProjectFiles('ios/*.swift').sort(),
    );
  });

  test.each(listBuildPhaseFiles('PBXResourcesBuildPhase'))('the resource %s exists', filePath => {
    expect(hasProjectFile(filePath)).toBe(true);
  });

  test.each(configurations)(
    '$name builds this version for iPhone and iPad',
    ({ buildSettings }) => {
      expect(buildSettings).toMatchObject({
        INFOPLIST_FILE: 'Twolobe/Info.plist',
        MARKETING_VERSION: packageJson.version,
        PRODUCT_BUNDLE_IDENTIFIER: 'app.twolobe',
        TARGETED_DEVICE_FAMILY: '1,2',
      });
    },
  );
});

describe('engine pod', () => {
  const PODSPEC_PATH = 'TwolobeEngine.podspec';

  test('contains exactly the portable engine and the iOS ports', () => {
    const [patterns] = findMatches(PODSPEC_PATH, /source_files = (.+)/g);
    const podFiles = runCommand('ruby', ['-e', 'puts Dir.glob(ARGV)', ...JSON.parse(patterns)]);
    const expectedFiles = listProjectFiles(
      'engine/*.h',
      'engine/*.cpp',
      ':!engine/wasm',
      'ios/Ports',
    );
    expect(podFiles.trim().split('\n').sort()).toEqual(expectedFiles.sort());
  });

  test('is compiled with optimization and without fused multiply-add', () => {
    expect(findMatches(PODSPEC_PATH, /compiler_flags = "(.+)"/g)).toEqual([
      '-O3 -ffp-contract=off',
    ]);
  });
});

describe('launch', () => {
  test('the scene manifest names a scene delegate class that exists', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [className] = findMatches(
      'ios/Twolobe/SceneDelegate.swift',
      /^class (\w+):.*UIWindowSceneDelegate/gm,
    );
    expect(scene.UISceneDelegateClassName).toBe(`$(PRODUCT_MODULE_NAME).${className}`);
  });

  test('the app starts the registered component', () => {
    expect(findMatches('ios/Twolobe/AppDelegate.swift', /withModuleName: "(\w+)"/g)).toEqual([
      appJson.name,
    ]);
  });

  test('the launch screen names assets that exist', () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen;
    expect(hasProjectFile(ASSET_CATALOG, `${UIColorName}.colorset`)).toBe(true);
    expect(hasProjectFile(ASSET_CATALOG, `${UIImageName}.imageset`)).toBe(true);
  });
});

describe('assets', () => {
  test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('%s lists exactly its images', name => {
    const { images } = JSON.parse(readProjectFile(`${ASSET_CATALOG}/${name}/Contents.json`));
    const listedPaths = images.map(image => `${ASSET_CATALOG}/${name}/${image.filename}`);
    expect(listedPaths).toEqual(listProjectFiles(`${ASSET_CATALOG}/${name}/*.png`));
  });

  test('the icon is 1024 pixels square without alpha, as the App Store requires', async () => {
    const icon = sharp(path.join(PROJECT_ROOT, ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png'));
    expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  test('the registered fonts have the PostScript names that the theme uses', () => {
    const fontPaths = listBuildPhaseFiles('PBXResourcesBuildPhase').filter(filePath =>
      info.UIAppFonts.includes(path.basename(filePath)),
    );
    const names = runCommand('fc-scan', ['--format', '%{postscriptname}\n', ...fontPaths]);
    expect(names.trim().split('\n').sort()).toEqual(['Inter-Regular', 'Inter-SemiBold']);
  });
});

describe('Info.plist', () => {
  test('explains the microphone and asks for nothing else', () => {
    const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
    expect(descriptions).toEqual([
      ['NSMicrophoneUsageDescription', expect.stringContaining('microphone')],
    ]);
  });

  test('allows audio, and nothing else, in the background', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });

  test('supports all four orientations', () => {
    expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
  });
});

describe('privacy manifest', () => {
  const MANIFEST_PATH = 'ios/Twolobe/PrivacyInfo.xcprivacy';

  test('is bundled', () => {
    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toContain(MANIFEST_PATH);
  });

  test('declares no collection and no tracking', () => {
    expect(readPlist(MANIFEST_PATH)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });
});
