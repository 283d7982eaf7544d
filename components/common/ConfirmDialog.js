import { useTranslation } from 'react-i18next';
import Dialog from './Dialog';

const ConfirmDialog = ({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
  ...props
}) => {
  const { t } = useTranslation();
  return (
    <Dialog
      onClose={onClose}
      actions={[
        {
          label: cancelLabel ?? t('common.cancel'),
          variant: 'secondary',
          onPress: onClose,
        },
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          isBusy,
          onPress: onConfirm,
        },
      ]}
      {...props}
    />
  );
};

export default ConfirmDialog;
