import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectSyncNotice } from '../../store/syncSelectors';
import { noticeDismissed } from '../../store/syncSlice';
import AppText from '../common/AppText';
import NoticePanel from './NoticePanel';

/**
 * Says why a household or a timer has disappeared, until the user dismisses it.
 * Not a Dialog: it can arrive while one is open, and iOS does not present a second.
 */
const SyncNotice = ({ style }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notice = useSelector(selectSyncNotice);
  if (!notice) {
    return null;
  }
  return (
    <NoticePanel
      fill="warningSurface"
      title={t(`sync.notices.${notice.kind}.title`, { name: notice.name })}
      actions={[
        {
          label: t('sync.acknowledge'),
          onPress: () => dispatch(noticeDismissed()),
        },
      ]}
      style={style}
    >
      <AppText variant="caption">
        {t(`sync.notices.${notice.kind}.message`)}
      </AppText>
    </NoticePanel>
  );
};

export default SyncNotice;
