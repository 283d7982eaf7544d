import { execFile } from 'child_process';
import fs from 'fs';
import os from 'os';
import path from 'path';
import { promisify } from 'util';
import plist from 'plist';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const APP_ID = 'app.appliancetimer';
export const LANGUAGES = ['de', 'en', 'es', 'fr', 'hi', 'it', 'ja', 'pl', 'ro'];

export const resolvePath = (...segments) =>
  path.resolve(ROOT_DIRECTORY, ...segments);

export const readText = filePath =>
  fs.readFileSync(resolvePath(filePath), 'utf8');

export const readJson = filePath => JSON.parse(readText(filePath));

export const readPlist = filePath => plist.parse(readText(filePath));

/** Returns the sorted paths, relative to the root, that are under `directory` and match `pattern`. */
export const listFiles = (directory, pattern) =>
  fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .map(name => path.posix.join(directory, name))
    .filter(filePath => pattern.test(filePath))
    .sort();

/** Returns the first capture group of each match of the global `pattern`. */
export const findMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Returns a new directory that is removed after the tests of the calling file. */
export const createOutputDirectory = () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'appliance-timer-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
};

/** Resolves to the standard output of the command. */
export const runCommand = async (executable, args) => {
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd: ROOT_DIRECTORY,
    // Jest's NODE_ENV would select the test configuration of Babel.
    env: { ...process.env, NODE_ENV: undefined },
    maxBuffer: Infinity,
  });
  return stdout;
};

export const runReactNative = args =>
  runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
