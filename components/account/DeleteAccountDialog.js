import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { deleteAccount } from '../../services/accountService';
import { copyOwnedHouseholds } from '../../services/localCopyService';
import KeepCopySwitch from './KeepCopySwitch';
import RequestDialog from './RequestDialog';

const DeleteAccountDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isKeepingCopy, setIsKeepingCopy] = useState(true);
  const [hasCopied, setHasCopied] = useState(false);

  // The copy comes first, because a deletion whose reply is lost has still happened.
  const handleConfirm = async () => {
    if (isKeepingCopy && !hasCopied) {
      await dispatch(copyOwnedHouseholds({ mustBeCurrent: true }));
      setHasCopied(true);
    }
    await dispatch(deleteAccount());
  };

  return (
    <RequestDialog
      isDestructive
      title={t('account.deleteTitle')}
      message={t('account.deleteMessage')}
      confirmLabel={t('account.delete')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <KeepCopySwitch
        isOn={isKeepingCopy}
        disabled={hasCopied}
        onChange={setIsKeepingCopy}
      />
    </RequestDialog>
  );
};

export default DeleteAccountDialog;
