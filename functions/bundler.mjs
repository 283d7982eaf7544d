import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const FUNCTIONS_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));

const bundleForBrowser = async entryPoint => {
  const { outputFiles } = await build({
    absWorkingDir: FUNCTIONS_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    target: ['chrome80', 'firefox78', 'safari14.1'],
    write: false,
  });
  return outputFiles[0].text.trim();
};

/**
 * Writes the bundle to `main` of functions/package.json, under outputDirectory.
 * Only that file's dependencies are installed on the server, so everything else
 * is bundled, the app's models and translations included.
 */
export const buildFunctions = async (outputDirectory = FUNCTIONS_DIRECTORY) => {
  const { main, dependencies } = JSON.parse(
    await readFile(path.join(FUNCTIONS_DIRECTORY, 'package.json'), 'utf8'),
  );
  const [script, style] = await Promise.all(
    ['src/page/browser.js', 'src/page/page.css'].map(bundleForBrowser),
  );
  await build({
    absWorkingDir: FUNCTIONS_DIRECTORY,
    entryPoints: ['src/index.js'],
    outfile: path.join(outputDirectory, main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    loader: { '.svg': 'text' },
    define: {
      PAGE_SCRIPT: JSON.stringify(script),
      PAGE_STYLE: JSON.stringify(style),
    },
  });
};
