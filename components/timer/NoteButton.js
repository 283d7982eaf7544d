import { useTranslation } from 'react-i18next';
import InlineButton from '../common/InlineButton';

const NoteButton = ({ note, onPress }) => {
  const { t } = useTranslation();
  return (
    <InlineButton
      variant="caption"
      icon="pricetag-outline"
      label={note ?? t('note.add')}
      aria-label={note ? t('note.edit', { note }) : t('note.add')}
      onPress={onPress}
    />
  );
};

export default NoteButton;
