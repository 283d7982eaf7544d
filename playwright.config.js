const { defineConfig } = require('@playwright/test');
const browserOptions = require('./test/e2e/browserOptions');

module.exports = defineConfig({
  ...browserOptions,
  testDir: 'test/e2e',
  outputDir: `test-results/${process.env.EMULATOR_PORT_OFFSET ?? 0}`,
  timeout: 60000,
  expect: { timeout: 20000 },
  fullyParallel: true,
  // The emulator can drop a write that commits while a listener attaches. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
});
