import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import { selectAppliances, selectCurrentHousehold } from '../store/selectors';

/** The secondary pane while no appliance is selected. */
const NoSelectionScreen = () => {
  const { t } = useTranslation();
  const hasAppliances = useSelector(
    state =>
      selectAppliances(state, selectCurrentHousehold(state).id).length > 0,
  );
  return (
    <Screen headerContent={false}>
      <EmptyState
        applianceType="oven"
        badgeIcon="timer"
        message={hasAppliances ? t('home.selectAppliance') : t('welcome.intro')}
      />
    </Screen>
  );
};

export default NoSelectionScreen;
