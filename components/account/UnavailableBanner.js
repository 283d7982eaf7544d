import { useTranslation } from 'react-i18next';
import Banner from '../common/Banner';

/** For a build that has no Firebase project. */
const UnavailableBanner = () => {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      message={t('account.unavailable')}
    />
  );
};

export default UnavailableBanner;
