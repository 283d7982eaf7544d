import { buildReminderPlan } from '../models/reminderPlan';
import {
  selectActiveSessions,
  selectAppliance,
  selectHousehold,
} from './selectors';

/** In a shared household, only the starting device reminds unless the user chose otherwise. */
export const selectAreRemindersOn = (state, session) => {
  const isShared = selectHousehold(state, session.householdId)?.isShared;
  const mode =
    state.settings.reminderModes[session.id] ??
    (isShared ? 'off' : 'appliance');
  return mode === 'appliance'
    ? Boolean(selectAppliance(state, session.applianceId)?.remindersOn)
    : mode === 'on';
};

export const selectSessionReminders = (state, session, afterMs) =>
  selectAreRemindersOn(state, session)
    ? buildReminderPlan(
        session,
        afterMs,
        selectAppliance(state, session.applianceId),
      )
    : [];

export const selectAllReminders = (state, afterMs) =>
  selectActiveSessions(state).flatMap(session =>
    selectSessionReminders(state, session, afterMs),
  );
