/** Settles like `promise`, or with the outcome of onTimeout once timeoutMs has passed. */
export const raceTimeout = (promise, timeoutMs, onTimeout) => {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout.then(onTimeout)]).finally(() =>
    clearTimeout(timer),
  );
};
