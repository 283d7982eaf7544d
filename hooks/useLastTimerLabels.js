import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLastTimer } from '../store/selectors';
import { useFormatters } from './useFormatters';

/** Returns the name and duration of what a one-tap start would repeat; empty if nothing. */
export const useLastTimerLabels = applianceId => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const lastTimer = useSelector(state => selectLastTimer(state, applianceId));
  if (!lastTimer) {
    return [];
  }
  const { program, durationMin } = lastTimer;
  return durationMin === null
    ? [program?.name ?? t('kinds.measure')]
    : [program?.name ?? t('kinds.countdown'), formatDuration(durationMin * 60)];
};
