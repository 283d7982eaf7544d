import { useTranslation } from 'react-i18next';
import { useField } from '../../hooks/useField';
import ConfirmDialog from './ConfirmDialog';
import TextField from './TextField';

/** Asks for one line of text. parseText is a parser of models/input; onSubmit receives its value. */
const TextDialog = ({
  title,
  label,
  placeholder,
  initialText = '',
  parseText,
  onSubmit,
  onClose,
}) => {
  const { t } = useTranslation();
  const field = useField(parseText, initialText);

  const handleSubmit = () => {
    if (field.validate()) {
      onClose();
      onSubmit(field.value);
    }
  };

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common.save')}
      onConfirm={handleSubmit}
      onClose={onClose}
    >
      <TextField
        autoFocus
        fill="background"
        label={label}
        placeholder={placeholder}
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
        {...field.inputProps}
      />
    </ConfirmDialog>
  );
};

export default TextDialog;
