import mapValues from 'lodash/mapValues';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../models/limits';
import contract from './fixtures/contract.json';
import {
  findMatches,
  LANGUAGES,
  listFiles,
  readJson,
  readText,
} from './support';

const LIVE_ACTIVITY_LIMIT_BYTES = 4096;
const LOCALIZABLE_PATH = 'ios/Shared/Localizable.xcstrings';
const SHORTCUTS_PATH = 'ios/ApplianceTimer/Intents/AppShortcuts.xcstrings';

/** Replaces each string in `value` with its sorted placeholders. */
const extractPlaceholders = value =>
  typeof value === 'string'
    ? findMatches(value, /(?:\{\{|\$\{)(\w+)/g).sort()
    : mapValues(value, extractPlaceholders);

const readSystemStrings = language =>
  readJson(`i18n/locales/${language}/system.json`).system;

/** Converts Swift's interpolations to the placeholders of a string catalog. */
const toCatalogKey = literal =>
  literal.replace(/\\\((?:\\\.\$|\.)(\w+)\)/g, '$${$1}');

describe.each(LANGUAGES.filter(code => code !== 'en'))('%s', language => {
  test('has the keys and placeholders of the English system.json', () => {
    expect(extractPlaceholders(readSystemStrings(language))).toEqual(
      extractPlaceholders(readSystemStrings('en')),
    );
  });

  test.each([LOCALIZABLE_PATH, SHORTCUTS_PATH])(
    'has the keys and placeholders of English in %s',
    catalogPath => {
      const getPlaceholders = code =>
        mapValues(readJson(catalogPath).strings, ({ localizations }) =>
          extractPlaceholders(localizations[code]),
        );

      expect(getPlaceholders(language)).toEqual(getPlaceholders('en'));
    },
  );

  test.each(['app', 'wear'])('has every Android string of %s', moduleName => {
    const readNames = directory =>
      findMatches(
        readText(`android/${moduleName}/src/main/res/${directory}/strings.xml`),
        /name="(\w+)"/g,
      );

    expect(readNames(`values-${language}`)).toEqual(readNames('values'));
  });
});

test('Localizable.xcstrings holds exactly the localized Swift literals', () => {
  const pattern =
    /(?:localized: |[tT]itle: |name: |Resource = |(?:Summary|IntentDialog|DisplayName|description|navigationTitle)\()"([A-Z].*?)"/g;

  const keys = ['ApplianceTimer', 'Shared', 'Watch', 'Widgets']
    .flatMap(directory => listFiles(`ios/${directory}`, /\.swift$/))
    .flatMap(filePath => findMatches(readText(filePath), pattern))
    .map(toCatalogKey);

  expect(new Set(keys)).toEqual(
    new Set(Object.keys(readJson(LOCALIZABLE_PATH).strings)),
  );
});

test('AppShortcuts.xcstrings holds exactly the Siri phrases', () => {
  const phrases = findMatches(
    readText('ios/ApplianceTimer/Intents/ApplianceTimerShortcuts.swift'),
    /"(.*applicationName.*)"/g,
  ).map(toCatalogKey);

  const catalogPhrases = Object.values(
    readJson(SHORTCUTS_PATH).strings,
  ).flatMap(({ localizations }) => localizations.en.stringSet.values);

  expect(phrases.sort()).toEqual(catalogPhrases.sort());
});

test.each(LANGUAGES)('the longest live activity in %s fits 4 KB', language => {
  const buildText = codePointCount => '🧺'.repeat(codePointCount);
  const name = buildText(MAX_NAME_LENGTH);
  const state = {
    labels: readSystemStrings(language).labels.timer,
    session: {
      ...contract.snapshot.sessions.at(-1),
      applianceName: `${name} (${name}) (99)`,
      subtitle: `${name} · ${buildText(MAX_NOTE_LENGTH)}`,
    },
  };

  expect(Buffer.byteLength(JSON.stringify(state))).toBeLessThan(
    LIVE_ACTIVITY_LIMIT_BYTES,
  );
});
