import { raceTimeout } from '../../models/timeout';
import {
  connectionChanged,
  connectionReset,
} from '../../store/connectionSlice';
import { selectUserId } from '../../store/selectors';
import { selectNextEntry } from '../../store/syncSelectors';
import { STALL_TIMEOUT_MS } from '../sync/queueSender';
import { startSubscription } from '../sync/subscription';
import { startSyncConnection } from '../sync/syncConnection';
import { observeStore } from './storeWorker';

/** A background launch gets only a few seconds from the system. */
export const FLUSH_TIMEOUT_MS = 5000;

/** Synchronizes while the SDK's user is userId, whose changes the queue holds. */
const followCredential = (runtime, userId) => {
  const { dispatch, getState } = runtime.store;
  let connection = null;
  let resolveChecked;
  const credentialChecked = new Promise(resolve => {
    resolveChecked = resolve;
  });

  const reportOffline = () =>
    dispatch(connectionChanged({ serverStatus: 'offline' }));

  const stallTimer = setTimeout(() => {
    if (getState().connection.serverStatus === 'connecting') {
      reportOffline();
    }
  }, STALL_TIMEOUT_MS);

  const observeCredential = async attempt => {
    const backend = await runtime.backend.load();
    const handleUserId = currentUserId => {
      // The SDK makes its first call even after an unsubscription.
      if (!attempt.isActive()) {
        return;
      }
      const isValid = currentUserId === userId;
      connection?.stop();
      dispatch(
        connectionReset({ isConfigured: true, isCredentialExpired: !isValid }),
      );
      connection = isValid ? startSyncConnection(runtime, backend) : null;
      resolveChecked();
    };
    if (attempt.isActive()) {
      attempt.addCleanup(backend.auth.observeUserId(handleUserId));
    }
  };
  const unsubscribe = startSubscription({
    attach: observeCredential,
    onFailure: reportOffline,
  });

  return {
    flush: () => credentialChecked.then(() => connection?.flush()),
    stop: () => {
      clearTimeout(stallTimer);
      unsubscribe();
      connection?.stop();
      connection = null;
      resolveChecked();
    },
  };
};

/** Synchronizes shared households while a user is signed in. Otherwise it loads and requests nothing. */
export const startSyncWorker = runtime => {
  const { platform, store } = runtime;
  const isConfigured = Boolean(platform.firebase);
  let follower = null;

  const unsubscribe = observeStore(
    store,
    state => [selectUserId(state)],
    () => {
      const userId = selectUserId(store.getState());
      follower?.stop();
      store.dispatch(connectionReset({ isConfigured }));
      follower =
        isConfigured && userId ? followCredential(runtime, userId) : null;
    },
  );

  return {
    flush: async () => {
      const state = store.getState();
      if (
        follower &&
        state.device.isConnected &&
        selectNextEntry(state, Date.now())
      ) {
        await raceTimeout(follower.flush(), FLUSH_TIMEOUT_MS);
      }
    },
    stop: () => {
      unsubscribe();
      follower?.stop();
      follower = null;
      runtime.backend.close();
    },
  };
};
