import { randomBytes } from 'node:crypto';
import { copyFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildFunctions } from '../../functions/bundler.mjs';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const readRootJson = async file =>
  JSON.parse(await readFile(path.join(ROOT_DIRECTORY, file), 'utf8'));

const formatDotenv = values =>
  Object.entries(values)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');

const buildEmulatorSettings = ({ host, ports }) => ({
  ...Object.fromEntries(
    ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'].map(name => [
      name,
      { host, port: ports[name] },
    ]),
  ),
  firestore: {
    host,
    port: ports.firestore,
    websocketPort: ports.firestoreWebsocket,
  },
  ui: { enabled: false },
  // The rules tests use a project of their own, in which no trigger runs.
  singleProjectMode: false,
});

/**
 * Writes a Firebase project with the current rules and functions, and returns its
 * path. The CLI reads ports, parameters and secrets only from files, so each port
 * offset needs a directory of its own.
 */
export const createProjectDirectory = async config => {
  const directory = path.join(ROOT_DIRECTORY, '.firebase', config.projectId);
  await rm(directory, { recursive: true, force: true });
  for (const name of ['configstore', 'functions']) {
    await mkdir(path.join(directory, name), { recursive: true });
  }

  const { firestore, functions } = await readRootJson('firebase.json');
  // Without the name, which Jest and Metro would report as a duplicate.
  const { main, dependencies } = await readRootJson('functions/package.json');
  const contentsByFile = {
    // The CLI downloads its message of the day unless it has a recent one.
    'configstore/firebase-tools.json': JSON.stringify({
      motd: { fetched: Date.now() },
    }),
    'firebase.json': JSON.stringify({
      firestore,
      functions,
      emulators: buildEmulatorSettings(config),
    }),
    'functions/package.json': JSON.stringify({ main, dependencies }),
    'functions/.env.local': formatDotenv({
      MAIL_FROM: 'sign-in@example.test',
      SESSION_PAGE_URL: `${config.functionsUrl}/sessionPage`,
    }),
    'functions/.secret.local': formatDotenv({
      SMTP_URL: `smtp://${config.host}:${config.ports.smtp}`,
      SIGN_IN_CODE_KEY: randomBytes(32).toString('hex'),
    }),
  };
  await Promise.all([
    buildFunctions(path.join(directory, 'functions')),
    ...[firestore.rules, firestore.indexes].map(file =>
      copyFile(path.join(ROOT_DIRECTORY, file), path.join(directory, file)),
    ),
    ...Object.entries(contentsByFile).map(([file, contents]) =>
      writeFile(path.join(directory, file), contents),
    ),
  ]);
  return directory;
};
