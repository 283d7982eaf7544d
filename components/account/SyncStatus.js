import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectHouseholdConnection,
  selectIsUploading,
  selectPendingCount,
  selectSyncStatus,
} from '../../store/syncSelectors';
import { rejectionDismissed } from '../../store/syncSlice';
import Banner from '../common/Banner';
import LinearProgress from '../common/LinearProgress';

const APPEARANCES = {
  synced: { tone: 'neutral', icon: 'cloud-done-outline' },
  syncing: { tone: 'neutral', icon: 'sync-outline' },
  uploading: { tone: 'neutral', icon: 'cloud-upload-outline' },
  offline: { tone: 'neutral', icon: 'cloud-offline-outline' },
  notSynced: { tone: 'danger' },
  expired: { tone: 'warning' },
};

const selectMessageKey = (state, householdId) => {
  const status = selectSyncStatus(state, householdId);
  if (status === 'offline' && selectIsUploading(state, householdId)) {
    return 'sync.offlineUploading';
  }
  return status === 'offline' && selectPendingCount(state, householdId) > 0
    ? 'sync.offlineWaiting'
    : `sync.${status}`;
};

/** The synchronization state of a shared household. */
const SyncStatus = ({ householdId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const status = useSelector(state => selectSyncStatus(state, householdId));
  const messageKey = useSelector(state => selectMessageKey(state, householdId));
  const count = useSelector(state => selectPendingCount(state, householdId));
  const progress = useSelector(
    state => selectHouseholdConnection(state, householdId).uploadProgress ?? 0,
  );
  const message = t(messageKey, { count });
  const actions = {
    notSynced: {
      label: t('sync.dismiss'),
      onPress: () => dispatch(rejectionDismissed(householdId)),
    },
    expired: {
      label: t('signIn.title'),
      onPress: () => navigation.navigate('SignIn'),
    },
  };
  return (
    <>
      <Banner
        message={message}
        action={actions[status]}
        {...APPEARANCES[status]}
      />
      {status === 'uploading' && (
        <LinearProgress label={message} progress={progress} />
      )}
    </>
  );
};

export default SyncStatus;
