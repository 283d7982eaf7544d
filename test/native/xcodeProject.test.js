import fs from 'fs';
import path from 'path';
import { parse } from '@bacons/xcode/json';
import { APPLIANCE_TYPES } from '../../models/appliance';
import {
  APP_ID,
  findMatches,
  LANGUAGES,
  listFiles,
  readPlist,
  readText,
  resolvePath,
} from './support';

const APP = 'ApplianceTimer';
const WIDGETS = 'ApplianceTimerWidgets';
const WATCH = 'ApplianceTimerWatch';

/** A file belongs to exactly the targets that list its directory. */
const TARGET_DIRECTORIES = {
  [APP]: [
    'ios/ApplianceTimer',
    'ios/Shared',
    'ios/SharedWithWidgets',
    'assets/fonts',
  ],
  [WIDGETS]: ['ios/Widgets', 'ios/Shared', 'ios/SharedWithWidgets'],
  [WATCH]: ['ios/Watch', 'ios/Shared'],
};
const SOURCE_PATTERN = /\.(swift|m|mm)$/;
const RESOURCE_PATTERN = /\.(xcassets|xcstrings|xcprivacy|ttf)$/;

const projectText = readText('ios/ApplianceTimer.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);
const project = objects[rootObject];

const collectFilePaths = (id, directory) => {
  const { children, path: name = '' } = objects[id];
  const itemPath = path.posix.join(directory, name);
  return children
    ? children.flatMap(childId => collectFilePaths(childId, itemPath))
    : [[id, itemPath]];
};
const filePathsById = Object.fromEntries(
  collectFilePaths(project.mainGroup, 'ios'),
);

const getTargetId = name =>
  project.targets.find(id => objects[id].name === name);
const getTarget = name => objects[getTargetId(name)];

const getPhases = (targetName, isa) =>
  getTarget(targetName)
    .buildPhases.map(id => objects[id])
    .filter(phase => phase.isa === isa);

const getPhaseFiles = (targetName, isa) =>
  getPhases(targetName, isa)
    .flatMap(({ files }) => files.map(id => filePathsById[objects[id].fileRef]))
    .sort();

const listTargetFiles = (targetName, pattern) =>
  TARGET_DIRECTORIES[targetName]
    .flatMap(directory => listFiles(directory, pattern))
    .sort();

/** Returns the value of a build setting, which Debug and Release must share. */
const getSetting = (targetName, key) => {
  const { buildConfigurationList } = getTarget(targetName);
  const [debugValue, releaseValue] = objects[
    buildConfigurationList
  ].buildConfigurations.map(id => objects[id].buildSettings[key]);
  expect(releaseValue).toEqual(debugValue);
  return debugValue;
};

const readInfo = targetName =>
  readPlist(`ios/${getSetting(targetName, 'INFOPLIST_FILE')}`);

const readEntitlements = targetName =>
  readPlist(`ios/${getSetting(targetName, 'CODE_SIGN_ENTITLEMENTS')}`);

test('every object id in the project resolves', () => {
  const ids = findMatches(projectText, /\b([0-9A-F]{24})\b/g);

  expect(ids.filter(id => !objects[id])).toEqual([]);
});

describe.each([APP, WIDGETS, WATCH])('target %s', targetName => {
  test('compiles exactly the sources of its directories', () => {
    expect(getPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      listTargetFiles(targetName, SOURCE_PATTERN),
    );
  });

  test('copies exactly the resources of its directories', () => {
    expect(getPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toEqual(
      listTargetFiles(targetName, RESOURCE_PATTERN),
    );
  });

  test('has one entry point', () => {
    const entryPoints = listTargetFiles(targetName, SOURCE_PATTERN).filter(
      filePath => /^@main$/m.test(readText(filePath)),
    );

    expect(entryPoints).toHaveLength(1);
  });

  test('has one privacy manifest, without tracking', () => {
    const manifests = listTargetFiles(targetName, /\.xcprivacy$/);

    expect(manifests.map(readPlist)).toMatchObject([
      { NSPrivacyTracking: false },
    ]);
  });

  test('declares the nine languages', () => {
    expect(readInfo(targetName).CFBundleLocalizations.sort()).toEqual(
      LANGUAGES,
    );
  });

  test("inherits the project's version, as the App Store requires", () => {
    expect(getSetting(targetName, 'MARKETING_VERSION')).toBeUndefined();
    expect(getSetting(targetName, 'CURRENT_PROJECT_VERSION')).toBeUndefined();
  });
});

test.each([
  [WIDGETS, { dstSubfolderSpec: 13, dstPath: '' }],
  [WATCH, { dstSubfolderSpec: 16, dstPath: '$(CONTENTS_FOLDER_PATH)/Watch' }],
])('the app builds and embeds %s', (targetName, expectedDestination) => {
  const { productReference } = getTarget(targetName);

  const embedPhase = getPhases(APP, 'PBXCopyFilesBuildPhase').find(phase =>
    phase.files.some(id => objects[id].fileRef === productReference),
  );

  expect(embedPhase).toMatchObject(expectedDestination);
  expect(getTarget(APP).dependencies.map(id => objects[id].target)).toContain(
    getTargetId(targetName),
  );
});

test.each([
  [APP, APP_ID],
  [WIDGETS, `${APP_ID}.widgets`],
  [WATCH, `${APP_ID}.watchkitapp`],
])('%s has the bundle id %s', (targetName, expectedId) => {
  expect(getSetting(targetName, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(expectedId);
});

test('the watch app names the phone app as its companion', () => {
  expect(readInfo(WATCH).WKCompanionAppBundleIdentifier).toBe(APP_ID);
});

test.each([APP, WIDGETS])('%s has the App Group of AppGroup.swift', name => {
  const groupIds = findMatches(
    readText('ios/SharedWithWidgets/AppGroup.swift'),
    /identifier = "(.+)"/g,
  );

  expect(readEntitlements(name)).toMatchObject({
    'com.apple.security.application-groups': groupIds,
  });
});

test('the app may send time-sensitive reminders', () => {
  expect(readEntitlements(APP)).toMatchObject({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('the app declares live activities, backup and its deep link scheme', () => {
  expect(readInfo(APP)).toMatchObject({
    NSSupportsLiveActivities: true,
    RCTAsyncStorageExcludeFromBackup: false,
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['appliancetimer'] }],
  });
});

test('the app registers every font', () => {
  const fontNames = [
    'assets/fonts',
    'node_modules/@react-native-vector-icons/ionicons/fonts',
  ].flatMap(directory =>
    listFiles(directory, /\.ttf$/).map(filePath => path.basename(filePath)),
  );

  expect(readInfo(APP).UIAppFonts.sort()).toEqual(fontNames.sort());
});

test('the bridging header exists', () => {
  const headerPath = getSetting(APP, 'SWIFT_OBJC_BRIDGING_HEADER');

  expect(fs.existsSync(resolvePath('ios', headerPath))).toBe(true);
});

test('the asset catalogs hold every color and image that the app names', () => {
  const { UIColorName, UIImageName } = readInfo(APP).UILaunchScreen;
  const paletteNames = findMatches(
    readText('ios/Shared/Palette.swift'),
    /Color\("(\w+)"\)/g,
  );

  const assetNames = listTargetFiles(APP, /\.(color|image)set$/).map(
    filePath => path.parse(filePath).name,
  );

  expect(assetNames.sort()).toEqual(
    [UIColorName, UIImageName, ...paletteNames, ...APPLIANCE_TYPES].sort(),
  );
});
