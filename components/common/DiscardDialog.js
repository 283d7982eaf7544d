import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

const DiscardDialog = ({ isOpen, onDiscard, onClose }) => {
  const { t } = useTranslation();
  return isOpen ? (
    <ConfirmDialog
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
      onClose={onClose}
    />
  ) : null;
};

export default DiscardDialog;
