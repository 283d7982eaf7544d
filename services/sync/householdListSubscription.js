import {
  connectionChanged,
  householdConnectionChanged,
} from '../../store/connectionSlice';
import { selectUserId } from '../../store/selectors';
import {
  selectHouseholdConnection,
  selectSyncedHouseholds,
} from '../../store/syncSelectors';
import { createRetryingTask } from '../workers/retryingTask';
import { adoptHousehold, verifyMembership } from './membership';
import { startSubscription } from './subscription';

/** Keeps the store's shared households equal to those that list the user. Returns the function that stops it. */
export const subscribeToHouseholdList = ({ store }, repository) => {
  const { dispatch, getState } = store;
  let latestSnapshot;
  let isStopped = false;

  const isLeaving = householdId =>
    selectHouseholdConnection(getState(), householdId).isLeaving;

  const reconcileHouseholds = async () => {
    const { ids, values } = latestSnapshot;
    // A snapshot from before the user left must not bring the household back.
    const households = values.filter(({ id }) => !isLeaving(id));
    await Promise.all(households.map(item => dispatch(adoptHousehold(item))));

    const absentIds = selectSyncedHouseholds(getState())
      .map(({ id }) => id)
      .filter(id => !isStopped && !ids.includes(id));
    await Promise.all(absentIds.map(id => dispatch(verifyMembership(id))));

    Object.keys(getState().connection.households)
      .filter(id => isLeaving(id) && !ids.includes(id))
      .forEach(householdId =>
        dispatch(householdConnectionChanged({ householdId, isLeaving: false })),
      );
  };
  const task = createRetryingTask({ run: reconcileHouseholds });

  const handleSnapshot = snapshot => {
    // Offline, the SDK reports an empty snapshot from its cache.
    const serverStatus = snapshot.isFromCache ? 'offline' : 'online';
    dispatch(connectionChanged({ serverStatus }));
    if (!snapshot.isFromCache) {
      latestSnapshot = snapshot;
      task.requestRun();
    }
  };

  const stopListener = startSubscription({
    attach: async ({ addCleanup, fail }) =>
      addCleanup(
        repository.observeHouseholds(
          selectUserId(getState()),
          handleSnapshot,
          fail,
        ),
      ),
    onFailure: () => dispatch(connectionChanged({ serverStatus: 'offline' })),
  });

  return () => {
    isStopped = true;
    stopListener();
    task.stop();
  };
};
