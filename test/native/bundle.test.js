import fs from 'fs';
import path from 'path';
import {
  createOutputDirectory,
  readJson,
  resolvePath,
  ROOT_DIRECTORY,
  runCommand,
  runReactNative,
} from './support';

const BUNDLE_TIMEOUT_MS = 15 * 60 * 1000;
const MAX_BYTECODE_BYTES = 6e6;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const outputDirectory = createOutputDirectory();

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  let sourcePaths;

  beforeAll(async () => {
    await runReactNative([
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    sourcePaths = readJson(`${bundlePath}.map`).sources.map(source =>
      path.relative(ROOT_DIRECTORY, resolvePath(source)),
    );
  }, BUNDLE_TIMEOUT_MS);

  test('contains the app and the native module spec', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining(['App.js', 'specs/NativeSystemIntegration.js']),
    );
  });

  test('contains nothing from dev/, test/ or the browser preview', () => {
    const pattern = /^(dev|test|node_modules\/(react-native-web|react-dom))\//;

    expect(sourcePaths.filter(source => pattern.test(source))).toEqual([]);
  });

  // With two copies, Auth fails with "Component auth has not been registered yet".
  test('contains one copy of @firebase/app', () => {
    const copies = sourcePaths.filter(source =>
      source.includes('@firebase/app/dist/'),
    );

    expect(copies).toHaveLength(1);
  });

  test(
    'compiles to at most 6 MB of Hermes bytecode',
    async () => {
      const bytecodePath = `${bundlePath}.hbc`;
      const hermescPath = resolvePath(
        'node_modules/hermes-compiler/hermesc',
        HERMESC_PATHS[process.platform],
      );

      await runCommand(hermescPath, [
        '-O',
        '-w',
        '-emit-binary',
        '-output-source-map',
        `-out=${bytecodePath}`,
        bundlePath,
      ]);

      const byteCount = fs.statSync(bytecodePath).size;
      process.stdout.write(`${platform} bytecode: ${byteCount} bytes\n`);
      expect(byteCount).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
    },
    BUNDLE_TIMEOUT_MS,
  );
});
