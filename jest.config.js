// Set before the workers start. The zone has a daylight-saving change to test against.
process.env.TZ = 'Europe/Warsaw';

const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

const GENERATED_PATHS = ['<rootDir>/.firebase/'];

const defineNodeProject = name => ({
  displayName: name,
  testEnvironment: 'node',
  modulePathIgnorePatterns: GENERATED_PATHS,
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
  transformIgnorePatterns: ['/node_modules/'],
});

const definePhoneProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  modulePathIgnorePatterns: GENERATED_PATHS,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreens.js'],
  testMatch: ['<rootDir>/test/{platform,screens}/**/*.test.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
});

module.exports = {
  testTimeout: 60000,
  projects: [
    defineNodeProject('unit'),
    definePhoneProject('ios'),
    definePhoneProject('android'),
    defineNodeProject('backend'),
    defineNodeProject('native'),
  ],
};
