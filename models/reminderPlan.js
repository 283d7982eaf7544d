import { isActive } from './session';
import { getFinishAt } from './sessionTime';

const MINUTE_MS = 60000;
const FIVE_MIN_THRESHOLD_SEC = 600;
const FOLLOW_UP_INTERVAL_MS = 30 * MINUTE_MS;
const FOLLOW_UP_KINDS = ['followUp1', 'followUp2', 'followUp3'];
const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 7;

/** iOS keeps this many pending notifications and silently drops the rest. */
const MAX_PENDING_REMINDERS = 64;

export const getReminderId = (sessionId, kind) => `${sessionId}:${kind}`;

export const isFollowUp = kind => FOLLOW_UP_KINDS.includes(kind);

const isInQuietHours = timeMs => {
  const hour = new Date(timeMs).getHours();
  return hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR;
};

const buildFollowUps = finishAt =>
  FOLLOW_UP_KINDS.map((kind, index) => ({
    kind,
    fireAt: finishAt + (index + 1) * FOLLOW_UP_INTERVAL_MS,
  })).filter(({ fireAt }) => !isInQuietHours(fireAt));

/** Returns the reminders of session that fire after afterMs, soonest first. */
export const buildReminderPlan = (
  session,
  afterMs,
  { followUpsOn = false } = {},
) => {
  const finishAt = isActive(session) ? getFinishAt(session) : null;
  if (finishAt === null || session.plannedSec === null) {
    return [];
  }
  const hasFiveMin = session.plannedSec > FIVE_MIN_THRESHOLD_SEC;
  return [
    { kind: 'half', fireAt: finishAt - (session.plannedSec * 1000) / 2 },
    ...(hasFiveMin
      ? [{ kind: 'fiveMin', fireAt: finishAt - 5 * MINUTE_MS }]
      : []),
    { kind: 'finish', fireAt: finishAt },
    ...(followUpsOn ? buildFollowUps(finishAt) : []),
  ]
    .filter(({ fireAt }) => fireAt > afterMs)
    .map(reminder => ({ sessionId: session.id, ...reminder }));
};

/** Keeps at most MAX_PENDING_REMINDERS: finish reminders first, then the soonest. */
export const limitReminders = reminders =>
  [...reminders]
    .sort(
      (first, second) =>
        Number(second.kind === 'finish') - Number(first.kind === 'finish') ||
        first.fireAt - second.fireAt,
    )
    .slice(0, MAX_PENDING_REMINDERS);
