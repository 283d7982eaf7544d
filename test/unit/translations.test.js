import fs from 'fs';
import path from 'path';
import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { createI18n, loadLanguage } from '../../i18n';
import {
  findBestLanguage,
  findLocale,
  LANGUAGE_CODES,
  LANGUAGES,
} from '../../i18n/languages';
import english from '../../i18n/locales/en';
import { APPLIANCE_TYPES, CUSTOM_ICONS } from '../../models/appliance';
import { SUGGESTED_PROGRAMS } from '../../models/program';
import { ACTIVE_STATUSES, TERMINAL_STATUSES } from '../../models/session';
import { scanSourceKeys } from '../support/translationKeys';

const LOCALES_DIRECTORY = path.resolve(__dirname, '../../i18n/locales');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns [dotted key, text] for each text in the nested `resources`. */
const flattenResources = (resources, prefix = '') =>
  Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResources(value, `${prefix}${key}.`),
  );

const loadEntries = async language =>
  flattenResources((await LANGUAGES[language].importResources()).default);

const removePluralSuffix = key => key.replace(PLURAL_SUFFIX, '');

const getBaseKeys = entries =>
  uniq(entries.map(([key]) => removePluralSuffix(key)));

const getPluralKeys = entries =>
  entries.map(([key]) => key).filter(key => PLURAL_SUFFIX.test(key));

const getPlaceholders = text => uniq(text.match(/{{.*?}}/g)).sort();

const readTopLevelKeys = language => {
  const directory = path.join(LOCALES_DIRECTORY, language);
  return fs
    .readdirSync(directory)
    .filter(name => name.endsWith('.json'))
    .flatMap(name => Object.keys(require(path.join(directory, name))));
};

const ENGLISH_ENTRIES = flattenResources(english);
const ENGLISH_KEYS = getBaseKeys(ENGLISH_ENTRIES);
const ENGLISH_TEXTS = Object.fromEntries(
  ENGLISH_ENTRIES.map(([key, text]) => [removePluralSuffix(key), text]),
);

test('every locale directory is a registered language', () => {
  const directories = fs.readdirSync(LOCALES_DIRECTORY);

  expect(directories.sort()).toEqual([...LANGUAGE_CODES].sort());
});

describe.each(LANGUAGE_CODES)('the resources of %s', language => {
  let entries;

  beforeAll(async () => {
    entries = await loadEntries(language);
  });

  test('have every English key', () => {
    expect(difference(ENGLISH_KEYS, getBaseKeys(entries))).toEqual([]);
  });

  test('have no key that English lacks', () => {
    expect(difference(getBaseKeys(entries), ENGLISH_KEYS)).toEqual([]);
  });

  test('have no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('have exactly the CLDR plural forms of the language', () => {
    const rules = new Intl.PluralRules(language);
    const { pluralCategories } = rules.resolvedOptions();
    const expectedKeys = uniq(
      getPluralKeys(ENGLISH_ENTRIES).map(removePluralSuffix),
    ).flatMap(key => pluralCategories.map(category => `${key}_${category}`));

    expect(getPluralKeys(entries).sort()).toEqual(expectedKeys.sort());
  });

  test('keep the English placeholders', () => {
    const changedEntries = entries.filter(([key, text]) => {
      const englishText = ENGLISH_TEXTS[removePluralSuffix(key)] ?? text;
      return (
        getPlaceholders(text).join() !== getPlaceholders(englishText).join()
      );
    });

    expect(changedEntries).toEqual([]);
  });

  test('define each top-level key in one area only', () => {
    const areaCounts = Object.entries(countBy(readTopLevelKeys(language)));

    expect(areaCounts.filter(([, areaCount]) => areaCount > 1)).toEqual([]);
  });
});

describe('the keys in the source', () => {
  const { staticKeys, keyPatterns, segments } = scanSourceKeys(
    Object.keys(english),
  );

  // A static key may name a whole subtree, which returnObjects reads.
  const isCoveredBy = (key, staticKey) =>
    key === staticKey || key.startsWith(`${staticKey}.`);

  const isProducedBy = (key, pattern) =>
    pattern
      .exec(key)
      ?.slice(1)
      .every(segment => segments.has(segment));

  test('include every English key', () => {
    const unusedKeys = ENGLISH_KEYS.filter(
      key =>
        !staticKeys.some(staticKey => isCoveredBy(key, staticKey)) &&
        !keyPatterns.some(pattern => isProducedBy(key, pattern)),
    );

    expect(unusedKeys).toEqual([]);
  });

  test('exist in English when static', () => {
    const missingKeys = staticKeys.filter(
      staticKey => !ENGLISH_KEYS.some(key => isCoveredBy(key, staticKey)),
    );

    expect(missingKeys).toEqual([]);
  });

  test('match an English key when built from a template', () => {
    const unmatchedPatterns = keyPatterns.filter(
      pattern => !ENGLISH_KEYS.some(key => pattern.test(key)),
    );

    expect(unmatchedPatterns).toEqual([]);
  });

  test.each([
    ['applianceTypes', APPLIANCE_TYPES],
    ['icons', CUSTOM_ICONS],
    ['status', [...ACTIVE_STATUSES, ...TERMINAL_STATUSES]],
    [
      'suggestedPrograms',
      Object.values(SUGGESTED_PROGRAMS)
        .flat()
        .map(({ key }) => key),
    ],
  ])('exist in English for every value of %s', (prefix, values) => {
    expect(difference(values, Object.keys(english[prefix]))).toEqual([]);
  });
});

test.each([
  '{{duration}}',
  '{{savedDuration}}',
  '{{time}}',
  '{{- duration}}',
  '{{',
  '$t(appName)',
  '$t(a)',
  '$&',
  "$' $` $$",
  '<b>{{x}}</b> $t(a) & Co',
])('the name %s stays literal before further placeholders', async name => {
  const t = await loadLanguage(createI18n(), 'en');

  expect(
    t('offer.deviated', { name, duration: '1 h', savedDuration: '2 h' }),
  ).toBe(`${name} took 1 h instead of 2 h.`);
});

test.each([
  [['de-AT'], 'de', 'de-AT'],
  [['ar-EG'], 'en', 'en'],
  [['pt-BR', 'es-MX'], 'es', 'es-MX'],
  [['ja-JP', 'en-US'], 'ja', 'ja-JP'],
  [[], 'en', 'en'],
])(
  'the device languages %j select %s with the locale %s',
  (languageTags, expectedLanguage, expectedLocale) => {
    const language = findBestLanguage(languageTags);

    expect([language, findLocale(language, languageTags)]).toEqual([
      expectedLanguage,
      expectedLocale,
    ]);
  },
);
