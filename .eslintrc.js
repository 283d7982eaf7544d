const UI = ['navigation', 'screens', 'components', 'hooks', 'context'];

/** The project directories that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  ...Object.fromEntries(
    UI.map(directory => [
      directory,
      [...UI, 'theme', 'i18n', 'assets', 'services', 'store', 'models'],
    ]),
  ),
  'App.js': [...UI, 'theme'],
  services: ['store', 'repositories', 'models', 'i18n'],
  store: ['models'],
  repositories: ['firebase', 'models'],
  models: [],
  platform: ['specs', 'models', 'theme', 'firebase'],
  firebase: [],
  theme: [],
  i18n: [],
  functions: ['models', 'i18n', 'theme', 'assets'],
};

const ALL_DIRECTORIES = [
  ...Object.keys(ALLOWED_IMPORTS),
  'assets',
  'specs',
  'dev',
  'test',
];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
    target,
    from: ALL_DIRECTORIES.filter(
      directory => directory !== target && !allowed.includes(directory),
    ),
  })),
  { target: ['index.js', 'registerApp.js'], from: ['dev', 'test'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const forbidMembers = (object, properties) =>
  properties.map(property => ({ object, property, message: HERMES_MESSAGE }));

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'crypto', 'TextDecoder', 'Iterator'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    ...forbidMembers('Object', ['groupBy']),
    ...forbidMembers('Map', ['groupBy']),
    ...forbidMembers('Array', ['fromAsync']),
    ...forbidMembers('Intl', [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
    ]),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]',
      message: 'Hermes does not implement iterator helpers.',
    },
  ],
};

const forbidPackages = patterns => ({
  'no-restricted-imports': ['error', { patterns }],
});
const REACT_PACKAGES = ['react', 'react-*', '@react-*'];
const FIREBASE_PACKAGES = ['/firebase/*', 'firebase-*'];
const NATIVE_PACKAGES = [
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-notify-kit',
];

const toGlobs = directories => directories.map(name => `${name}/**`);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import', 'i18next'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'android/', 'ios/', 'test-results/'],
  rules: {
    'import/no-restricted-paths': ['error', { zones: importZones }],
    'import/named': 'error',
    'react/react-in-jsx-scope': 'off',
    'react-native/no-color-literals': 'error',
  },
  settings: { 'import/ignore': ['node_modules', '\\.json$'] },
  overrides: [
    {
      files: ['**/*.js'],
      excludedFiles: toGlobs(['dev', 'test', 'functions']),
      rules: hermesRules,
    },
    {
      files: ['App.js', ...toGlobs(UI)],
      rules: {
        ...forbidPackages([...FIREBASE_PACKAGES, ...NATIVE_PACKAGES]),
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                '(.*L|l)abel',
                '(.*H|h)int',
                '(sub)?title',
                'message',
                'placeholder',
              ],
            },
            'object-properties': { include: ['label', 'title', 'message'] },
          },
        ],
      },
    },
    {
      files: ['models/**'],
      rules: forbidPackages([
        ...REACT_PACKAGES,
        ...FIREBASE_PACKAGES,
        '@reduxjs/*',
      ]),
    },
    {
      files: toGlobs(['services', 'store', 'theme', 'i18n']),
      rules: forbidPackages([
        ...REACT_PACKAGES,
        ...FIREBASE_PACKAGES,
        ...NATIVE_PACKAGES,
      ]),
    },
    {
      files: toGlobs(['dev', 'test', 'functions']),
      env: { node: true, browser: true },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['*.mjs'],
      parserOptions: { sourceType: 'module', ecmaVersion: 2022 },
    },
  ],
};
