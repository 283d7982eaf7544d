import { createRetryingTask } from '../workers/retryingTask';

/**
 * Keeps listeners attached: Firestore ends one for good after an error. `attach`
 * receives an attempt, { isActive, addCleanup, fail }, and is called again with
 * backoff after it rejects or the attempt fails. Returns the function that stops it.
 */
export const startSubscription = ({ attach, onFailure }) => {
  let endAttempt = null;
  let isStopped = false;

  const runAttempt = () =>
    new Promise((resolve, reject) => {
      const cleanups = [];
      let isActive = true;
      const createEndHandler = settle => outcome => {
        isActive = false;
        cleanups.splice(0).forEach(cleanup => cleanup());
        settle(outcome);
      };
      endAttempt = createEndHandler(resolve);
      const fail = createEndHandler(reject);
      const attempt = {
        isActive: () => isActive,
        addCleanup: cleanup => cleanups.push(cleanup),
        fail,
      };
      attach(attempt).catch(fail);
    });

  const task = createRetryingTask({
    run: () =>
      runAttempt().catch(async error => {
        await onFailure(error);
        if (!isStopped) {
          throw error;
        }
      }),
  });
  task.requestRun();

  return () => {
    isStopped = true;
    task.stop();
    endAttempt?.();
  };
};
