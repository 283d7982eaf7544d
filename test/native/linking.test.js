import fs from 'fs';
import { COMMAND_TASK_NAME } from '../../services/commandService';
import {
  APP_ID,
  createOutputDirectory,
  findMatches,
  listFiles,
  readJson,
  readText,
  resolvePath,
  runReactNative,
} from './support';

const CLI_TIMEOUT_MS = 3 * 60 * 1000;
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/appliancetimer';
const packageJson = readJson('package.json');

describe('autolinking', () => {
  let config;

  beforeAll(async () => {
    config = JSON.parse(await runReactNative(['config']));
  }, CLI_TIMEOUT_MS);

  test('finds the Android app', () => {
    expect(config.project.android).toMatchObject({
      applicationId: APP_ID,
      mainActivity: '.MainActivity',
    });
  });

  test.each(['ios', 'android'])(
    'links exactly the dependencies with a podspec on %s',
    platform => {
      const expectedNames = Object.keys(packageJson.dependencies).filter(
        name =>
          name !== 'react-native' &&
          fs
            .readdirSync(resolvePath('node_modules', name))
            .some(fileName => fileName.endsWith('.podspec')),
      );

      const linkedNames = Object.values(config.dependencies)
        .filter(({ platforms }) => platforms[platform])
        .map(({ name }) => name);

      expect(linkedNames.sort()).toEqual(expectedNames.sort());
    },
  );
});

describe('codegen', () => {
  const outputDirectory = createOutputDirectory();
  const readGenerated = pattern =>
    readText(listFiles(outputDirectory, pattern)[0]);
  const objcSource = readText(
    'ios/ApplianceTimer/SystemIntegration/RCTNativeSystemIntegration.mm',
  );

  beforeAll(
    () =>
      runReactNative([
        'codegen',
        '--platform=all',
        `--outputPath=${outputDirectory}`,
      ]),
    CLI_TIMEOUT_MS,
  );

  test('the Objective-C module has the signatures of the generated protocol', () => {
    const findSignatures = text =>
      findMatches(text, /^- \(void\)([^;{]+)/gm).map(signature =>
        signature.replace(/\s+/g, ' ').trim(),
      );
    const header = readGenerated(
      /\/SystemIntegrationSpec\/SystemIntegrationSpec\.h$/,
    );
    const [protocol] = findMatches(header, /@protocol([^@]+)@end/g);

    expect(findSignatures(protocol)).toContainEqual(
      expect.stringMatching(/^publishSnapshot:/),
    );
    expect(findSignatures(objcSource)).toEqual(findSignatures(protocol));
  });

  test('the module provider names the Objective-C class', () => {
    const [className] = findMatches(objcSource, /@implementation (\w+)/g);

    expect(readGenerated(/RCTModuleProviders\.mm$/)).toContain(
      `@"NativeSystemIntegration": @"${className}"`,
    );
  });

  test('the Kotlin module has the signatures of the generated class', () => {
    const javaSignatures = findMatches(
      readGenerated(/NativeSystemIntegrationSpec\.java$/),
      /public abstract void (.+);/g,
    ).map(signature => signature.replace(/(\w+) (\w+)/g, '$2:$1'));
    const kotlinSignatures = findMatches(
      readText(`${KOTLIN_DIRECTORY}/system/SystemIntegrationModule.kt`),
      /override fun ([^)]+\))/g,
    );
    const normalize = signature =>
      signature.replace(/\s|,(?=\s*\))/g, '').replace('boolean', 'Boolean');

    expect(kotlinSignatures).not.toEqual([]);
    expect(kotlinSignatures.map(normalize)).toEqual(
      javaSignatures.map(normalize),
    );
  });
});

test.each([
  'ios/ApplianceTimer/SceneDelegate.swift',
  `${KOTLIN_DIRECTORY}/MainActivity.kt`,
])('%s renders the component of app.json', filePath => {
  expect(readText(filePath)).toContain(`"${readJson('app.json').name}"`);
});

test('Android starts the Headless JS task under its JavaScript name', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/system/CommandTask.kt`)).toContain(
    `TASK_NAME = "${COMMAND_TASK_NAME}"`,
  );
});
