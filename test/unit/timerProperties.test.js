import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { parseSessions } from '../../models/backup';
import { buildReminderPlan } from '../../models/reminderPlan';
import { isActive } from '../../models/session';
import { getDisplaySec, getTimeAtElapsed } from '../../models/sessionTime';
import { saveAppliance } from '../../services/applianceService';
import { loadAllSessions } from '../../services/historyService';
import * as sessionService from '../../services/sessionService';
import {
  confirmAndStartDryer,
  startLastTimer,
  startSession,
} from '../../services/startService';
import { undoLastAction } from '../../services/undoService';
import { selectActiveSession, selectAppliance } from '../../store/selectors';
import { buildAppliance, HOUR_MS, START_MS } from '../support/builders';
import {
  launchRuntime,
  relaunchRuntime,
  stopRuntimes,
} from '../support/launchRuntime';

const APPLIANCES = [
  buildAppliance({ followUpsOn: true }),
  buildAppliance({ id: 'dryer', type: 'dryer' }),
];

/** Each returns the thunk for an action on one appliance. */
const ACTIONS = {
  start: ({ appliance, session, minutes }) =>
    startSession({
      applianceId: appliance.id,
      durationMin: minutes,
      confirmedSession: session,
    }),
  measure: ({ appliance }) => startSession({ applianceId: appliance.id }),
  repeat: ({ appliance }) => startLastTimer(appliance.id),
  pause: ({ session }) => sessionService.pauseSession(session?.id),
  resume: ({ session }) => sessionService.resumeSession(session?.id),
  stop: ({ session }) => sessionService.stopSession(session?.id),
  cancel: ({ session }) => sessionService.cancelSession(session?.id),
  confirm: ({ session }) => sessionService.confirmSession(session?.id),
  finish: ({ session }) => sessionService.finishSession(session?.id),
  dry: ({ session }) => confirmAndStartDryer(session?.id),
  addTime: ({ session, minutes }) =>
    sessionService.adjustSessionDuration(session?.id, {
      deltaSec: minutes * 60,
    }),
  subtractTime: ({ session, minutes }) =>
    sessionService.adjustSessionDuration(session?.id, {
      deltaSec: -minutes * 60,
    }),
  backdate: ({ session, minutes }) =>
    sessionService.backdateSession(session?.id, minutes * 60),
  toggleReminders: ({ appliance }) =>
    saveAppliance({ ...appliance, remindersOn: !appliance.remindersOn }),
  undo: () => undoLastAction(),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  applianceId: fc.constantFrom('washer', 'dryer'),
  minutes: fc.oneof(
    fc.integer({ min: 1, max: 30 }),
    fc.integer({ min: 1, max: 1440 }),
  ),
  clockJumpMs: fc.oneof(
    fc.integer({ min: 0, max: 4000 }),
    fc.integer({ min: 0, max: HOUR_MS }),
    fc.integer({ min: -30 * HOUR_MS, max: 30 * HOUR_MS }),
  ),
  interruption: fc.constantFrom('none', 'none', 'relaunch'),
});

/** Runs random steps and calls checkInvariant({ runtime, sessions }) after each. */
const checkAfterEachStep = checkInvariant =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }),
      async steps => {
        stopRuntimes();
        jest.useFakeTimers({ now: START_MS });
        let runtime = await launchRuntime({ data: { appliances: APPLIANCES } });
        for (const {
          actionName,
          applianceId,
          minutes,
          clockJumpMs,
          interruption,
        } of steps) {
          // The clock changes while the app is hidden, as it does on a phone.
          await runtime.platform.device.setForeground(false);
          await runtime.flush();
          jest.setSystemTime(Date.now() + clockJumpMs);
          await runtime.platform.device.setForeground(true);
          if (interruption === 'relaunch') {
            runtime = await relaunchRuntime(runtime);
          }
          const { dispatch, getState } = runtime.store;
          const appliance = selectAppliance(getState(), applianceId);
          const session = selectActiveSession(getState(), applianceId);
          dispatch(ACTIONS[actionName]({ appliance, session, minutes }));
          await runtime.flush();
          checkInvariant({
            runtime,
            sessions: await dispatch(loadAllSessions('home')),
          });
        }
      },
    ),
    { seed: 20270112, numRuns: 60 },
  );

test('an appliance has at most one active session', () =>
  checkAfterEachStep(({ sessions }) => {
    const applianceIds = sessions
      .filter(isActive)
      .map(({ applianceId }) => applianceId);
    expect(applianceIds).toEqual([...new Set(applianceIds)]);
  }));

test('no duration or displayed time is negative', () =>
  checkAfterEachStep(({ sessions }) =>
    sessions.forEach(session => {
      const activeSinceMs = getTimeAtElapsed(session, 0);
      expect(
        session.endedAt ?? session.pausedAt ?? Infinity,
      ).toBeGreaterThanOrEqual(activeSinceMs);
      expect(getDisplaySec(session, Date.now())).toBeGreaterThanOrEqual(0);
    }),
  ));

test('every session passes the validation of a restore', () =>
  checkAfterEachStep(({ sessions }) =>
    expect(parseSessions(sessions)).toEqual(sessions),
  ));

test('the pending reminders equal the plan', () =>
  checkAfterEachStep(({ runtime, sessions }) => {
    const expectedReminders = sessions.flatMap(session => {
      const appliance = selectAppliance(
        runtime.store.getState(),
        session.applianceId,
      );
      return appliance.remindersOn
        ? buildReminderPlan(session, Date.now(), appliance)
        : [];
    });
    const reminders = runtime.platform.fakeNotifier.getScheduledReminders();
    expect(sortBy(reminders, ['sessionId', 'kind'])).toEqual(
      sortBy(expectedReminders, ['sessionId', 'kind']),
    );
  }));
