import { useTranslation } from 'react-i18next';
import { parseNote } from '../../models/input';
import TextDialog from '../common/TextDialog';

const NoteDialog = ({ note, onChange, onClose }) => {
  const { t } = useTranslation();
  return (
    <TextDialog
      title={t('note.add')}
      label={t('note.label')}
      placeholder={t('note.placeholder')}
      initialText={note ?? ''}
      parseText={parseNote}
      onSubmit={onChange}
      onClose={onClose}
    />
  );
};

export default NoteDialog;
