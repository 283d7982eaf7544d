import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseNote } from '../../models/input';
import InlineButton from '../common/InlineButton';
import TextDialog from '../common/TextDialog';

const NoteButton = ({ note, onChange }) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <InlineButton
        variant="caption"
        icon="pricetag-outline"
        label={note ?? t('note.add')}
        aria-label={note ? t('note.edit', { note }) : t('note.add')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextDialog
          title={t('note.add')}
          label={t('note.label')}
          placeholder={t('note.placeholder')}
          initialText={note ?? ''}
          parseText={parseNote}
          onSubmit={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

export default NoteButton;
