import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useLinkStatus } from '../../hooks/useLinkStatus';
import { revokeLink } from '../../services/shareService';
import Banner from '../common/Banner';
import ConfirmDialog from '../common/ConfirmDialog';

const BANNERS = {
  live: { icon: 'link-outline', tone: 'neutral' },
  outdated: { icon: 'cloud-offline-outline', tone: 'neutral' },
  revoking: { icon: 'time-outline', tone: 'warning' },
};

/** Shows that `session` has a link, and revokes it. */
const ShareStatus = ({ session }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useLinkStatus(session);
  const [isAsking, setIsAsking] = useState(false);
  if (!BANNERS[status]) {
    return null;
  }
  const revokeAction = {
    label: t('share.revoke'),
    onPress: () => setIsAsking(true),
  };
  return (
    <>
      <Banner
        {...BANNERS[status]}
        message={t(`share.status.${status}`)}
        action={status === 'revoking' ? null : revokeAction}
      />
      {isAsking && (
        <ConfirmDialog
          isDestructive
          title={t('share.revokeTitle')}
          message={t('share.revokeMessage')}
          confirmLabel={t('share.revokeConfirm')}
          onConfirm={() => {
            setIsAsking(false);
            dispatch(revokeLink(session));
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default ShareStatus;
