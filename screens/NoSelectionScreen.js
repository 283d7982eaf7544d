import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';

/** The secondary pane while no appliance is selected. */
const NoSelectionScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen headerContent={false}>
      <EmptyState
        applianceType="oven"
        badgeIcon="timer"
        message={t('home.selectAppliance')}
      />
    </Screen>
  );
};

export default NoSelectionScreen;
