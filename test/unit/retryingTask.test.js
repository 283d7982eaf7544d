import { createRetryingTask } from '../../services/workers/retryingTask';

/** Resolves to the delays between the runs of a task that always fails. */
const measureRetryDelays = async randomValue => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const runTimes = [];
  const task = createRetryingTask({
    run: () => {
      runTimes.push(Date.now());
      throw new Error('injected failure');
    },
  });
  await task.requestRun();
  await jest.advanceTimersByTimeAsync(120000);
  task.stop();
  return runTimes.slice(1, 10).map((time, index) => time - runTimes[index]);
};

afterEach(() => jest.restoreAllMocks());

test('the retry delay doubles up to 30 seconds', async () => {
  expect(await measureRetryDelays(0)).toEqual([
    250, 500, 1000, 2000, 4000, 8000, 16000, 30000, 30000,
  ]);
});

test('jitter shortens the retry delay, also at its cap', async () => {
  expect((await measureRetryDelays(0.5)).at(-1)).toBe(27000);
});
