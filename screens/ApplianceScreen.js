import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ActiveSessionPanel from '../components/appliance/ActiveSessionPanel';
import RecentSessions from '../components/appliance/RecentSessions';
import StartPanel from '../components/appliance/StartPanel';
import HeaderButton from '../components/common/HeaderButton';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import { useLayout } from '../context/LayoutContext';
import { useDisplayStatus } from '../hooks/useClockValue';
import { joinLabels } from '../i18n/joinLabels';
import {
  selectActiveSession,
  selectAppliance,
  selectIsOwner,
} from '../store/selectors';

const ApplianceScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { isTwoPane } = useLayout();
  const applianceId = route.params.id;
  const appliance = useSelector(state => selectAppliance(state, applianceId));
  const session = useSelector(state => selectActiveSession(state, applianceId));
  const isOwner = useSelector(state =>
    selectIsOwner(state, appliance?.householdId),
  );
  const status = useDisplayStatus(session);
  // The route of a deleted appliance is removed after this render.
  if (!appliance) {
    return null;
  }

  return (
    <Screen
      title={appliance.name}
      subtitle={joinLabels(
        t(`status.${status}`),
        appliance.remindersOn
          ? t('appliance.remindersOn')
          : t('appliance.remindersOff'),
      )}
      onBack={isTwoPane ? undefined : navigation.goBack}
      action={
        isOwner && (
          <HeaderButton
            icon="create-outline"
            label={t('appliance.editTitle')}
            onPress={() =>
              navigation.navigate('ApplianceEditor', {
                householdId: appliance.householdId,
                applianceId,
              })
            }
          />
        )
      }
    >
      <ScrollContent>
        {session && (
          <ActiveSessionPanel appliance={appliance} session={session} />
        )}
        <StartPanel appliance={appliance} activeSession={session} />
        <RecentSessions appliance={appliance} />
      </ScrollContent>
    </Screen>
  );
};

export default ApplianceScreen;
