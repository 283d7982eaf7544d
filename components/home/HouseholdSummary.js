import { useTranslation } from 'react-i18next';
import { useSessionCount } from '../../hooks/useSessionCount';
import { joinLabels } from '../../i18n/joinLabels';
import HeaderText from '../common/HeaderText';

const HouseholdSummary = ({ householdId }) => {
  const { t } = useTranslation();
  const isIncluded = id => id === householdId;
  const awaitingCount = useSessionCount('awaitingConfirm', isIncluded);
  const runningCount = useSessionCount('running', isIncluded);
  const pausedCount = useSessionCount('paused', isIncluded);
  const summary = joinLabels(
    awaitingCount && t('home.toConfirm', { count: awaitingCount }),
    runningCount && t('home.running', { count: runningCount }),
    pausedCount && t('home.paused', { count: pausedCount }),
  );
  return (
    <HeaderText isSubtitle>{summary || t('home.nothingRunning')}</HeaderText>
  );
};

export default HouseholdSummary;
