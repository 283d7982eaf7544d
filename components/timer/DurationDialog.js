import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { parseDuration, toDurationFields } from '../../models/input';
import { MAX_DURATION_MIN } from '../../models/limits';
import ConfirmDialog from '../common/ConfirmDialog';
import DurationInput from './DurationInput';

const PRESETS_MIN = [5, 10, 15, 30];

/** Asks for a duration of at most maxMin; onSubmit receives minutes. */
const DurationDialog = ({
  title,
  initialMin,
  maxMin = MAX_DURATION_MIN,
  onSubmit,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [fields, setFields] = useState(toDurationFields(initialMin));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = parseDuration(fields);
  const error = parsed.value > maxMin ? 'session.totalTooLong' : parsed.error;

  const handleSubmit = () => {
    setIsSubmitted(true);
    if (!error) {
      onClose();
      onSubmit(parsed.value);
    }
  };

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={handleSubmit}
      onClose={onClose}
    >
      <DurationInput
        fields={fields}
        presetsMin={PRESETS_MIN}
        error={isSubmitted ? error : undefined}
        errorValues={{ duration: formatDuration(maxMin * 60) }}
        onChange={changed => setFields(current => ({ ...current, ...changed }))}
      />
      {children}
    </ConfirmDialog>
  );
};

export default DurationDialog;
