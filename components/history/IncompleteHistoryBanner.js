import { useTranslation } from 'react-i18next';
import Banner from '../common/Banner';

/** `history` is the result of useHistory. */
const IncompleteHistoryBanner = ({ history }) => {
  const { t } = useTranslation();
  return history.isIncomplete || history.status === 'error' ? (
    <Banner
      message={t('errors.historyIncomplete')}
      action={{ label: t('common.tryAgain'), onPress: history.reload }}
    />
  ) : null;
};

export default IncompleteHistoryBanner;
