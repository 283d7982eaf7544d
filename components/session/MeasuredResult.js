import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import {
  getDurationSec,
  isAutoStopped,
  resolveSession,
} from '../../models/sessionTime';
import ListRow from '../common/ListRow';

/** The duration of a Measure session that has stopped. */
const MeasuredResult = ({ session }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const stopped = resolveSession(session, Date.now());
  return (
    <ListRow
      icon="stopwatch-outline"
      title={t('duration.title')}
      subtitle={isAutoStopped(stopped) ? t('session.autoStopped') : undefined}
      value={formatDuration(getDurationSec(stopped))}
      valueVariant="strong"
    />
  );
};

export default MeasuredResult;
