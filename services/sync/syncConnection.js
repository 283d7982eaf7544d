import { selectSyncedHouseholds } from '../../store/syncSelectors';
import { observeStore } from '../workers/storeWorker';
import { subscribeToHouseholdList } from './householdListSubscription';
import { subscribeToHousehold } from './householdSubscription';
import { startQueueSender } from './queueSender';

const subscribeToEachHousehold = (runtime, repository) => {
  const { store } = runtime;
  const subscriptions = new Map();

  const keepOnly = householdIds =>
    subscriptions.forEach((unsubscribe, id) => {
      if (!householdIds.includes(id)) {
        subscriptions.delete(id);
        unsubscribe();
      }
    });

  const stopObserving = observeStore(
    store,
    state => [selectSyncedHouseholds(state)],
    () => {
      const ids = selectSyncedHouseholds(store.getState()).map(({ id }) => id);
      keepOnly(ids);
      ids
        .filter(id => !subscriptions.has(id))
        .forEach(id =>
          subscriptions.set(id, subscribeToHousehold(runtime, repository, id)),
        );
    },
  );

  return () => {
    stopObserving();
    keepOnly([]);
  };
};

/** Reconnects when the network returns, or when the app is opened while the server seems unreachable. */
const reconnectOnDeviceChange = ({ store }, repository) => {
  let previous = store.getState().device;
  return store.subscribe(() => {
    const { connection, device } = store.getState();
    const hasNetworkReturned = device.isConnected && !previous.isConnected;
    const hasOpened = device.isForeground && !previous.isForeground;
    const isUnreachable =
      connection.serverStatus === 'offline' || connection.isSendStalled;
    previous = device;
    if (hasNetworkReturned || (hasOpened && isUnreachable)) {
      repository.reconnect().catch(console.warn);
    }
  });
};

/** Runs the listeners and the queue for as long as one credential is valid. Returns { flush, stop }. */
export const startSyncConnection = (runtime, backend) => {
  const repository = backend.openHouseholdRepository();
  const sender = startQueueSender(runtime, repository);
  const cleanups = [
    sender.stop,
    subscribeToHouseholdList(runtime, repository),
    subscribeToEachHousehold(runtime, repository),
    reconnectOnDeviceChange(runtime, repository),
  ];
  return {
    flush: sender.flush,
    stop: () => {
      cleanups.forEach(cleanup => cleanup());
      repository.close().catch(console.warn);
    },
  };
};
