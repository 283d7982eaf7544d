import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';
import Spinner from '../common/Spinner';

/** Stands in for a list or summary with no rows: `history` is loading, unreadable or empty. */
const HistoryPlaceholder = ({ history, emptyMessage, badgeIcon }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (history.status === 'loading') {
    return <Spinner />;
  }
  if (history.status === 'error' || history.isIncomplete) {
    return (
      <EmptyState
        badgeIcon="alert"
        title={t('errors.historyTitle')}
        message={t('errors.historyMessage')}
        action={{ label: t('common.tryAgain'), onPress: history.reload }}
      />
    );
  }
  return (
    <EmptyState
      applianceType="dishwasher"
      badgeIcon={badgeIcon}
      title={t('history.emptyTitle')}
      message={emptyMessage}
      action={{
        label: t('history.startTimer'),
        onPress: () => navigation.navigate('Home'),
      }}
    />
  );
};

export default HistoryPlaceholder;
