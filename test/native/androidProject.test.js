import path from 'path';
import { DOMParser } from '@xmldom/xmldom';
import {
  APP_ID,
  findMatches,
  LANGUAGES,
  listFiles,
  readText,
  runCommand,
} from './support';

const APPLICATION_MODULES = ['app', 'wear'];

const getSourceDirectory = moduleName => `android/${moduleName}/src/main`;

const readElements = (moduleName, filePath, tagName) =>
  Array.from(
    new DOMParser()
      .parseFromString(
        readText(`${getSourceDirectory(moduleName)}/${filePath}`),
        'text/xml',
      )
      .getElementsByTagName(tagName),
  );

const readManifestElements = (moduleName, tagName) =>
  readElements(moduleName, 'AndroidManifest.xml', tagName);

const getName = element => element.getAttribute('android:name');

const findActivity = name =>
  readManifestElements('app', 'activity').find(
    activity => getName(activity) === name,
  );

const readGradleValue = (moduleName, key) =>
  findMatches(
    readText(`android/${moduleName}/build.gradle`),
    new RegExp(`${key} "(.+)"`, 'g'),
  )[0];

/** Returns the module's resources as "type/name". */
const listResources = moduleName =>
  listFiles(`${getSourceDirectory(moduleName)}/res`, /\.\w+$/).flatMap(
    filePath => {
      const { dir, ext, name } = path.parse(filePath);
      const [type] = path.basename(dir).split('-');
      const text = ext === '.xml' ? readText(filePath) : '';
      if (type !== 'values') {
        return [`${type}/${name}`, ...findMatches(text, /@\+(id\/\w+)/g)];
      }
      return [
        ...text.matchAll(
          /<(?:string-)?(string|color|style|array) name="(.+?)"/g,
        ),
      ].map(([, valueType, valueName]) => `${valueType}/${valueName}`);
    },
  );

/** Returns the first capture group of `pattern` in each of the module's files with `extension`. */
const findInSources = (moduleName, extension, pattern) =>
  listFiles(
    getSourceDirectory(moduleName),
    new RegExp(`\\.${extension}$`),
  ).flatMap(filePath => findMatches(readText(filePath), pattern));

const listClassNames = moduleName =>
  listFiles(getSourceDirectory(moduleName), /\.kt$/).flatMap(filePath => {
    const source = readText(filePath);
    const [packageName] = findMatches(source, /^package (.+)$/gm);
    return findMatches(source, /^class (\w+)/gm).map(
      className => `${packageName}.${className}`,
    );
  });

test('settings.gradle includes every module', () => {
  expect(readText('android/settings.gradle')).toContain(
    "include ':app', ':shared', ':wear'",
  );
});

describe.each([...APPLICATION_MODULES, 'shared'])('module %s', moduleName => {
  test('defines every resource that its XML references', () => {
    const resources = [moduleName, 'shared'].flatMap(listResources);
    // AppCompat defines the resources whose names begin with abc_.
    const pattern = /[">]@(\w+\/(?!abc_)[\w.]+)/g;

    const references = findInSources(moduleName, 'xml', pattern);

    expect(references.filter(name => !resources.includes(name))).toEqual([]);
  });

  // An R class holds only the resources of its own module.
  test.each([
    ['R', moduleName],
    ['SharedR', 'shared'],
  ])('references through %s only resources of %s', (className, ownerName) => {
    const resources = listResources(ownerName);
    const pattern = new RegExp(`\\b${className}\\.(\\w+\\.\\w+)`, 'g');

    const references = findInSources(moduleName, 'kt', pattern).map(name =>
      name.replace('.', '/'),
    );

    expect(references.filter(name => !resources.includes(name))).toEqual([]);
  });
});

describe.each(APPLICATION_MODULES)('application %s', moduleName => {
  test('has the app id', () => {
    expect(readGradleValue(moduleName, 'applicationId')).toBe(APP_ID);
  });

  test('defines every class that its manifest names', () => {
    const namespace = readGradleValue(moduleName, 'namespace');

    const classNames = ['application', 'activity', 'service', 'receiver']
      .flatMap(tagName => readManifestElements(moduleName, tagName))
      .filter(getName)
      .map(element => namespace + getName(element));

    expect(classNames).not.toEqual([]);
    expect(listClassNames(moduleName)).toEqual(
      expect.arrayContaining(classNames),
    );
  });

  test('takes its release key only from signing.gradle', () => {
    const gradleText = readText(`android/${moduleName}/build.gradle`);

    expect(gradleText).toContain('rootProject.file("signing.gradle")');
    expect(gradleText).not.toContain('signingConfig');
  });
});

test('the repository holds no keystore', async () => {
  const output = await runCommand('git', ['ls-files', '*.keystore', '*.jks']);

  expect(output).toBe('');
});

test('the app declares the permissions of exact reminders', () => {
  expect(readManifestElements('app', 'uses-permission').map(getName)).toEqual(
    expect.arrayContaining([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
    ]),
  );
});

test('rotating or folding does not restart the main activity', () => {
  const configChanges = findActivity('.MainActivity')
    .getAttribute('android:configChanges')
    .split('|');

  expect(configChanges).toEqual(
    expect.arrayContaining([
      'orientation',
      'screenLayout',
      'screenSize',
      'smallestScreenSize',
    ]),
  );
});

test('no other app can launch the activity that starts a timer', () => {
  const activity = findActivity('.shortcuts.StartProgramActivity');

  expect(activity.getAttribute('android:exported')).toBe('false');
});

test('each voice capability targets an exported activity', () => {
  const exportedValues = readElements('app', 'res/xml/shortcuts.xml', 'intent')
    .map(intent => intent.getAttribute('android:targetClass'))
    .map(className => findActivity(className.replace(APP_ID, '')))
    .map(activity => activity.getAttribute('android:exported'));

  expect(exportedValues).toEqual(['true', 'true']);
});

test('the phone listens on the path that the watch writes commands to', () => {
  const commandPrefixes = findInSources(
    'shared',
    'kt',
    /COMMAND_PREFIX = "(.+)"/g,
  );

  const pathPrefixes = findInSources('app', 'xml', /pathPrefix="(.+)"/g);

  expect(pathPrefixes).toEqual(commandPrefixes);
});

test.each(['backup_rules', 'data_extraction_rules'])(
  '%s includes only the default AsyncStorage database',
  fileName => {
    const includes = readElements('app', `res/xml/${fileName}.xml`, 'include');

    const paths = includes.map(
      include =>
        `${include.getAttribute('domain')}/${include.getAttribute('path')}`,
    );

    expect(new Set(paths)).toEqual(
      new Set(['database/AsyncStorage', 'database/AsyncStorage-wal']),
    );
  },
);

test('the app declares the nine languages', () => {
  const locales = readElements('app', 'res/xml/locale_config.xml', 'locale');

  expect(locales.map(getName).sort()).toEqual(LANGUAGES);
});
