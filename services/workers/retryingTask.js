const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30000;
const JITTER_FRACTION = 0.2;

/** A single failure is usually transient; from this count on, the user is told. */
export const PERSISTENT_FAILURE_COUNT = 3;

/** The jitter keeps devices that failed together from retrying together. */
const getRetryDelayMs = failureCount =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) *
  (1 - Math.random() * JITTER_FRACTION);

/**
 * Runs `run` one call at a time, merges requests that arrive meanwhile, and
 * retries a failed call with capped backoff. onSettled receives the number of
 * consecutive failures.
 */
export const createRetryingTask = ({ run, onSettled }) => {
  let lastRun = Promise.resolve(true);
  let isQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  const executeRun = async () => {
    isQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) {
      return false;
    }
    try {
      await run();
      failureCount = 0;
    } catch (error) {
      console.warn(error);
      failureCount += 1;
      if (!isStopped) {
        retryTimer = setTimeout(requestRun, getRetryDelayMs(failureCount));
      }
    }
    onSettled?.(failureCount);
    return failureCount === 0;
  };

  /** Resolves to whether the run that covers this request succeeded. */
  const requestRun = () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(executeRun);
    }
    return lastRun;
  };

  return {
    requestRun,
    /** Waits for the requested runs, retries once if the last failed, and resolves to its success. */
    flush: async () => (await lastRun) || requestRun(),
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
};
