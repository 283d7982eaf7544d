import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';
import PillButton from './PillButton';

/** A button that asks with `title` and `message` before it calls onDelete. */
const DeleteButton = ({ label, title, message, onDelete }) => {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <PillButton
        variant="dangerText"
        icon="trash-outline"
        label={label}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          isDestructive
          title={title}
          message={message}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setIsAsking(false);
            onDelete();
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default DeleteButton;
