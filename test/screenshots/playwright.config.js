const { defineConfig } = require('@playwright/test');
const testConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...testConfig,
  testDir: '.',
  outputDir: '../../test-results/screenshots',
});
