import * as v from 'valibot';
import { nameSchema, sessionSchema } from './schemas';
import { getFinishAt, getTimeAtElapsed, resolveSession } from './sessionTime';

const DAY_MS = 24 * 60 * 60 * 1000;
const LIFETIME_AFTER_END_MS = DAY_MS;
const MAX_LIFETIME_MS = 7 * DAY_MS;

export const SHARE_ID_LENGTH = 22;

export const shareIdSchema = v.pipe(
  v.string(),
  v.regex(new RegExp(`^[A-Za-z0-9]{${SHARE_ID_LENGTH}}$`)),
);

/** Everything that a link reveals. The functions of sessionTime.js accept it as a session. */
export const shareContentFields = {
  applianceName: nameSchema,
  ...v.pick(sessionSchema, [
    'programName',
    'status',
    'plannedSec',
    'startedAt',
    'pausedAt',
    'endedAt',
  ]).entries,
  pausedTotalSec: v.literal(0),
};

export const shareContentSchema = v.pipe(
  v.strictObject(shareContentFields),
  v.check(
    ({ status, pausedAt, endedAt }) =>
      (status === 'paused') === (pausedAt !== null) &&
      ['running', 'paused'].includes(status) === (endedAt === null),
    'pausedAt and endedAt must agree with status',
  ),
);

/** Past pauses are added to startedAt, so a link does not reveal them. */
export const buildShareContent = (session, appliance) => ({
  applianceName: appliance.name,
  programName: session.programName,
  status: session.status,
  plannedSec: session.plannedSec,
  startedAt: getTimeAtElapsed(session, 0),
  pausedAt: session.pausedAt,
  pausedTotalSec: 0,
  endedAt: session.endedAt,
});

/** Returns when a link expires unless it is updated again. A paused session has no end to count from. */
export const getShareExpiry = (content, updatedAt) => {
  const { endedAt } = resolveSession(content, Infinity);
  return Math.min(
    (endedAt ?? Infinity) + LIFETIME_AFTER_END_MS,
    updatedAt + MAX_LIFETIME_MS,
  );
};

export const buildShareLink = ({ sessionId, content, nowMs }) => ({
  ...content,
  sessionId,
  estimatedFinish: getFinishAt(content),
  updatedAt: nowMs,
  expiresAt: getShareExpiry(content, nowMs),
  revoked: false,
});

export const isShareLinkLive = (link, nowMs) =>
  Boolean(link) && !link.revoked && nowMs < link.expiresAt;
