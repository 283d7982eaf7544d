import { selectAppliance, selectSession } from '../store/selectors';
import { settingsChanged } from '../store/settingsSlice';
import { applianceSelected } from '../store/uiSlice';

const DEEP_LINK_PATTERN = /^appliancetimer:\/\/(session|appliance)\/([\w-]+)/;

export const openAppliance =
  (applianceId, sessionId) => (dispatch, getState) => {
    const state = getState();
    const appliance = selectAppliance(state, applianceId);
    if (!appliance) {
      return;
    }
    if (state.settings.householdId !== appliance.householdId) {
      dispatch(settingsChanged({ householdId: appliance.householdId }));
    }
    dispatch(applianceSelected({ applianceId, sessionId }));
  };

/** Shows the session, or its appliance once the session has ended. */
export const openSession = sessionId => (dispatch, getState) => {
  const session = selectSession(getState(), sessionId);
  dispatch(openAppliance(session?.applianceId, sessionId));
};

/** Any web page can open a deep link, so a link only ever selects. */
export const handleDeepLink = async (runtime, url) => {
  const [, target, id] = DEEP_LINK_PATTERN.exec(url) ?? [];
  if (target && (await runtime.launch())) {
    const openTarget = target === 'session' ? openSession : openAppliance;
    runtime.store.dispatch(openTarget(id));
  }
};
