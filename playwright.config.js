const { defineConfig } = require('@playwright/test');
const browserOptions = require('./test/e2e/browserOptions');

module.exports = defineConfig({
  ...browserOptions,
  testDir: 'test/e2e',
  outputDir: `test-results/${process.env.EMULATOR_PORT_OFFSET ?? 0}`,
  timeout: 60000,
  expect: { timeout: 20000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
});
