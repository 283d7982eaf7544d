import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';
const WORKLET_PACKAGES =
  /node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/;

// A second preview, such as that of the tests, shifts its port with the emulators'.
const portOffset = Number(process.env.EMULATOR_PORT_OFFSET ?? 0);

/** Dependency pre-bundling skips Babel, and these packages need their worklets compiled. */
const compileWorklets = {
  name: 'compile-worklets',
  transform: {
    filter: { id: WORKLET_PACKAGES },
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [WORKLETS_PLUGIN],
      });
      return result.code;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: `../node_modules/.vite/${portOffset}`,
  envPrefix: 'EMULATOR_',
  clearScreen: false,
  plugins: [rnw({ babel: { plugins: [WORKLETS_PLUGIN] } })],
  optimizeDeps: { rolldownOptions: { plugins: [compileWorklets] } },
  server: { port: 5173 + portOffset, strictPort: true },
  preview: { port: 5173 + portOffset, strictPort: true },
  build: {
    outDir: `../build/preview-${portOffset}`,
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
});
