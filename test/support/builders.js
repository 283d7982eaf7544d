import { createLocalHousehold, LOCAL_USER_ID } from '../../models/household';
import { createSession } from '../../models/session';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Tuesday 14:00 in Europe/Warsaw, the time zone of all tests. */
export const START_MS = Date.parse('2027-01-12T14:00:00+01:00');

export const buildHousehold = fields => ({
  ...createLocalHousehold({ id: 'home', name: 'Home', nowMs: START_MS }),
  ...fields,
});

export const buildAppliance = fields => ({
  id: 'washer',
  householdId: 'home',
  type: 'washer',
  name: 'Washer',
  customIcon: null,
  remindersOn: true,
  followUpsOn: false,
  sortOrder: 0,
  ...fields,
});

export const buildProgram = fields => ({
  id: 'cotton',
  householdId: 'home',
  applianceId: 'washer',
  name: 'Cotton',
  durationMin: 60,
  createdAt: START_MS,
  ...fields,
});

/** A running session, by default a 60-minute countdown on the washer from START_MS. */
export const buildSession = ({
  appliance = buildAppliance(),
  program = null,
  durationMin = program ? program.durationMin : 60,
  startedAt = START_MS,
  ...fields
} = {}) => ({
  ...createSession({
    id: 'session',
    appliance,
    program,
    durationMin,
    startedBy: LOCAL_USER_ID,
    nowMs: startedAt,
  }),
  ...fields,
});

/** A session that ran for elapsedSec, by default its planned duration, and was confirmed. */
export const buildCompletedSession = ({ elapsedSec, ...fields } = {}) => {
  const session = buildSession(fields);
  const endedAt = session.startedAt + (elapsedSec ?? session.plannedSec) * 1000;
  const status = fields.status ?? 'completed';
  return {
    ...session,
    status,
    endedAt,
    confirmedAt: status === 'completed' ? endedAt : null,
  };
};
