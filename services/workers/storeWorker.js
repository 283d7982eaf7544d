import { createRetryingTask } from './retryingTask';

/** Calls onChange now, and whenever an element of the array from selectInputs changes. */
export const observeStore = (store, selectInputs, onChange) => {
  let previousInputs = selectInputs(store.getState());
  const unsubscribe = store.subscribe(() => {
    const inputs = selectInputs(store.getState());
    if (inputs.some((input, index) => input !== previousInputs[index])) {
      previousInputs = inputs;
      onChange();
    }
  });
  onChange();
  return unsubscribe;
};

/** Returns a worker, { flush, stop }, that calls `reconcile` after each change of its inputs. */
export const startStoreWorker = ({
  store,
  selectInputs,
  reconcile,
  onSettled,
}) => {
  const task = createRetryingTask({ run: reconcile, onSettled });
  const unsubscribe = observeStore(store, selectInputs, task.requestRun);
  return {
    flush: task.flush,
    stop: () => {
      unsubscribe();
      task.stop();
    },
  };
};
