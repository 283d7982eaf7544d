// Starts empty Firebase emulators and the mail server.
//
//   node dev/emulators/run.js             adds the test logins and runs until Ctrl-C
//   node dev/emulators/run.js COMMAND...  runs COMMAND, stops, and exits with its status
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { readEmulatorConfig } from './config.js';
import { buildEmulatorEnvironment } from './environment.js';
import { startMailServer } from './mailServer.js';
import { createProjectDirectory } from './projectDirectory.js';
import { createTestLogins } from './seed.js';

const READY_PATTERN = /All emulators ready/;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;
// Lines for every function and every call, which would bury the sign-in codes.
const NOISE_PATTERN =
  /Beginning execution of|Finished "|verification passed|function initialized/;

const config = readEmulatorConfig();
const [command, ...commandArguments] = process.argv.slice(2);
Object.assign(process.env, buildEmulatorEnvironment(config));

const outputLines = [];
let emulators;
let commandProcess;
let isStopping = false;

const isRunning = child =>
  child?.pid !== undefined &&
  child.exitCode === null &&
  child.signalCode === null;

/** Stopped while it is loading the functions, the CLI leaves that child running in its process group. */
const killRemainingProcesses = () => {
  if (emulators?.pid === undefined) {
    return;
  }
  try {
    process.kill(-emulators.pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') {
      console.warn(error);
    }
  }
};

const stopAndExit = async exitCode => {
  if (isStopping) {
    return;
  }
  isStopping = true;
  const children = [commandProcess, emulators].filter(isRunning);
  children.forEach(child => child.kill('SIGINT'));
  await Promise.all(children.map(child => once(child, 'exit')));
  killRemainingProcesses();
  process.exit(exitCode);
};

const reportFailure = message => {
  if (!isStopping) {
    console.error([...outputLines, message].join('\n'));
  }
  return stopAndExit(1);
};

/** Resolves when the emulators accept requests. With a command, their output shows only if they fail. */
const startEmulators = directory =>
  new Promise(resolve => {
    emulators = spawn(
      'firebase',
      [
        'emulators:start',
        '--only=auth,firestore,functions',
        `--project=${config.projectId}`,
        '--non-interactive',
      ],
      {
        cwd: directory,
        env: {
          ...process.env,
          NO_UPDATE_NOTIFIER: 'true',
          // Keeps the developer's Firebase login away from the emulators.
          XDG_CONFIG_HOME: directory,
          FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        },
        stdio: ['ignore', 'pipe', 'pipe'],
        // Keeps Ctrl-C from reaching the CLI twice; a second signal skips its cleanup.
        detached: true,
      },
    );
    const handleLine = line => {
      if (isStopping || NOISE_PATTERN.test(line)) {
        return;
      }
      if (command) {
        outputLines.push(line);
      } else {
        console.log(line);
      }
      if (LOAD_FAILURE_PATTERN.test(line)) {
        reportFailure('The functions did not load.');
      } else if (READY_PATTERN.test(line)) {
        resolve();
      }
    };
    [emulators.stdout, emulators.stderr].forEach(input =>
      createInterface({ input }).on('line', handleLine),
    );
    emulators.on('error', ({ message }) =>
      reportFailure(`${message}. The emulators need firebase-tools and Java.`),
    );
    emulators.on('close', exitCode =>
      reportFailure(`The emulators exited with status ${exitCode}.`),
    );
  });

const runCommand = async () => {
  commandProcess = spawn(command, commandArguments, { stdio: 'inherit' });
  const [exitCode] = await once(commandProcess, 'exit');
  return exitCode ?? 1;
};

// An interrupted command has not passed; an interrupted server has done its job.
['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal =>
  process.on(signal, () => stopAndExit(command ? 1 : 0)),
);
// A closed terminal or pipe must not end this process before the emulators.
process.stdout.on('error', () => stopAndExit(1));

try {
  await startMailServer(config);
  await startEmulators(await createProjectDirectory(config));
  if (command) {
    await stopAndExit(await runCommand());
  } else {
    await createTestLogins(config);
  }
} catch (error) {
  await reportFailure(error.stack);
}
