import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useRequest } from '../../hooks/useRequest';
import { signOut } from '../../services/accountService';
import { copyOwnedHouseholds } from '../../services/localCopyService';
import { revokeLocalLinks } from '../../services/shareService';
import { selectLocalLinkCount } from '../../store/shareSelectors';
import { selectUnsentCount } from '../../store/syncSelectors';
import Banner from '../common/Banner';
import ConfirmDialog from '../common/ConfirmDialog';
import FieldError from '../common/FieldError';
import KeepCopySwitch from './KeepCopySwitch';

const SignOutDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const request = useRequest();
  const unsentCount = useSelector(selectUnsentCount);
  const hasLinks = useSelector(selectLocalLinkCount) > 0;
  const [isKeepingCopy, setIsKeepingCopy] = useState(false);
  const [hasRevokeFailed, setHasRevokeFailed] = useState(false);

  const handleConfirm = () =>
    request.run(async () => {
      if (
        hasLinks &&
        !hasRevokeFailed &&
        !(await dispatch(revokeLocalLinks()))
      ) {
        setHasRevokeFailed(true);
        return;
      }
      if (isKeepingCopy) {
        await dispatch(copyOwnedHouseholds());
      }
      onClose();
      await dispatch(signOut());
    });

  return (
    <ConfirmDialog
      title={t('account.signOutTitle')}
      message={t('account.signOutMessage')}
      confirmLabel={
        hasRevokeFailed ? t('account.signOutAnyway') : t('account.signOut')
      }
      isDestructive={unsentCount > 0}
      isBusy={request.isBusy}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Banner message={t('account.unsentChanges', { count: unsentCount })} />
      )}
      {hasLinks && (
        <Banner
          icon="link-outline"
          tone={hasRevokeFailed ? 'warning' : 'neutral'}
          message={
            hasRevokeFailed
              ? t('account.linksNotRevoked')
              : t('account.linksRevoked')
          }
        />
      )}
      <KeepCopySwitch isOn={isKeepingCopy} onChange={setIsKeepingCopy} />
      <FieldError error={request.errorKey} />
    </ConfirmDialog>
  );
};

export default SignOutDialog;
