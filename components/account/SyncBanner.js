import { useSelector } from 'react-redux';
import { selectCurrentHousehold } from '../../store/selectors';
import { selectSyncStatus } from '../../store/syncSelectors';
import SyncStatus from './SyncStatus';

/** Routine syncing shows nothing, since a banner at every tap would move the cards. The first download does. */
const selectIsNoteworthy = (state, householdId) => {
  const status = selectSyncStatus(state, householdId);
  return status === 'syncing'
    ? !(householdId in state.sync.cursors)
    : !['local', 'synced'].includes(status);
};

const SyncBanner = () => {
  const householdId = useSelector(selectCurrentHousehold).id;
  const isShown = useSelector(state => selectIsNoteworthy(state, householdId));
  return isShown && <SyncStatus householdId={householdId} />;
};

export default SyncBanner;
