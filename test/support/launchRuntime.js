import { createRuntime } from '../../services/runtime';
import { createFakePlatform } from '../fakes/fakePlatform';
import { seedStorage } from './seedStorage';

const runningRuntimes = [];

/** Ends every runtime without a flush, as a kill of the process would. */
export const stopRuntimes = () =>
  runningRuntimes.splice(0).forEach(runtime => runtime.stop());

afterEach(stopRuntimes);

/** Launches on `platform`, after storing `data` (see seedStorage) if given. */
export const launchRuntime = async ({
  data,
  platform = createFakePlatform(),
} = {}) => {
  if (data) {
    await seedStorage(platform.storage, data);
  }
  const runtime = createRuntime(platform);
  runningRuntimes.push(runtime);
  await runtime.launch();
  await runtime.flush();
  return runtime;
};

/** Kills `runtime` and launches again on the same device. */
export const relaunchRuntime = runtime => {
  runtime.stop();
  return launchRuntime({ platform: runtime.platform });
};
