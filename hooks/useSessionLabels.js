import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  selectAppliance,
  selectHousehold,
  selectIsStarter,
} from '../store/selectors';

/** Returns the name of the member who started `session`, or null if the user did. */
export const useStarterName = session => {
  const { t } = useTranslation();
  return useSelector(state =>
    !session || selectIsStarter(state, session)
      ? null
      : (selectHousehold(state, session.householdId)?.memberNames[
          session.startedBy
        ] ?? t('session.formerMember')),
  );
};

/** Returns the texts that describe `session`, and its appliance unless that was deleted. */
export const useSessionLabels = session => {
  const { t } = useTranslation();
  const appliance = useSelector(state =>
    selectAppliance(state, session.applianceId),
  );
  const starterName = useStarterName(session);
  return {
    appliance,
    applianceName: appliance?.name ?? t('appliance.deleted'),
    timerName: session.programName ?? t(`kinds.${session.kind}`),
    starterLabel: starterName && t('session.startedBy', { name: starterName }),
  };
};
