import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value, error } = parseText(text);

  const handleSubmit = () => {
    setIsSubmitted(true);
    if (!error) {
      onClose();
      onSubmit(value);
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
        value={text}
        error={isSubmitted ? error : undefined}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
    </ConfirmDialog>
  );
};

export default TextDialog;
