import { useRef, useState } from 'react';
import { BackendError, getErrorKey } from '../models/backendError';

/**
 * The state of a form's requests, one at a time. `busyName` is the name that
 * was passed to `run`, for a form in which several buttons can show a spinner.
 */
export const useRequest = () => {
  const [busyName, setBusyName] = useState(null);
  const [errorKey, setErrorKey] = useState(undefined);
  const isRunning = useRef(false);

  const run = async (sendRequest, name = 'submit') => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusyName(name);
    setErrorKey(undefined);
    try {
      await sendRequest();
    } catch (error) {
      if (!(error instanceof BackendError)) {
        console.warn(error);
      }
      setErrorKey(getErrorKey(error));
    }
    isRunning.current = false;
    setBusyName(null);
  };

  return { run, busyName, errorKey, isBusy: busyName !== null };
};
