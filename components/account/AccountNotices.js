import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectSyncNotice } from '../../store/syncSelectors';
import { noticeDismissed } from '../../store/syncSlice';
import Dialog from '../common/Dialog';

/** Says why a household or a timer has disappeared. A notice is stored until it has been read. */
const AccountNotices = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notice = useSelector(selectSyncNotice);
  if (!notice) {
    return null;
  }
  const dismissNotice = () => dispatch(noticeDismissed());
  return (
    <Dialog
      title={t(`sync.notices.${notice.kind}.title`, { name: notice.name })}
      message={t(`sync.notices.${notice.kind}.message`)}
      actions={[{ label: t('sync.acknowledge'), onPress: dismissNotice }]}
      onClose={dismissNotice}
    />
  );
};

export default AccountNotices;
