import { raceTimeout } from '../../models/timeout';
import { selectCanShare } from '../../store/accountSelectors';
import { removeExpiredLinks, sendLinkChanges } from '../shareService';
import { startStoreWorker } from './storeWorker';
import { FLUSH_TIMEOUT_MS } from './syncWorker';

/** Keeps the links of local sessions up to date, and sends pending revocations. */
export const startShareWorker = ({ store }) => {
  const worker = startStoreWorker({
    store,
    selectInputs: state => [
      state.shares,
      state.device.isConnected,
      state.device.isForeground,
      selectCanShare(state),
    ],
    reconcile: () => {
      store.dispatch(removeExpiredLinks());
      return store.dispatch(sendLinkChanges());
    },
  });
  return {
    flush: () => raceTimeout(worker.flush(), FLUSH_TIMEOUT_MS),
    stop: worker.stop,
  };
};
