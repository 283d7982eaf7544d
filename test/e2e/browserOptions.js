const { execFileSync } = require('node:child_process');

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execFileSync('sh', [
    '-c',
    'command -v chromium || command -v chromium-browser',
  ])
    .toString()
    .trim();

const PORT = 5173 + Number(process.env.EMULATOR_PORT_OFFSET ?? 0);
const VITE_OPTIONS = '--config dev/vite.config.mjs --logLevel warn';

/** The Playwright settings that the tests and the screenshots share. */
module.exports = {
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Warsaw',
    launchOptions: { executablePath: findChromium() },
  },
  // A built preview loads several times faster than the development server.
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
    cwd: `${__dirname}/../..`,
    port: PORT,
    timeout: 300000,
    reuseExistingServer: !process.env.CI,
  },
};
