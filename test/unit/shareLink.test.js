import * as v from 'valibot';
import {
  applyCancellation,
  applyCompletion,
  applyPause,
  applyResume,
  applyStop,
} from '../../models/session';
import { getDisplaySec } from '../../models/sessionTime';
import {
  buildShareContent,
  buildShareLink,
  isShareLinkLive,
  shareContentSchema,
} from '../../models/shareLink';
import {
  buildAppliance,
  buildSession,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  START_MS,
} from '../support/builders';

const NOW_MS = START_MS + 20 * MINUTE_MS;

const running = buildSession();
const measuring = buildSession({ durationMin: null });
const resumed = applyResume(applyPause(running, START_MS + MINUTE_MS), NOW_MS);

describe.each([
  ['running', running, START_MS + HOUR_MS + DAY_MS],
  ['resumed', resumed, NOW_MS + 59 * MINUTE_MS + DAY_MS],
  ['paused', applyPause(running, NOW_MS), NOW_MS + 7 * DAY_MS],
  ['measuring', measuring, START_MS + 2 * DAY_MS],
  ['stopped', applyStop(measuring, NOW_MS), NOW_MS + DAY_MS],
  ['completed', applyCompletion(running, NOW_MS), NOW_MS + DAY_MS],
  ['cancelled', applyCancellation(running, NOW_MS), NOW_MS + DAY_MS],
])('the link of a %s session', (description, session, expectedExpiry) => {
  const content = buildShareContent(session, buildAppliance());

  test('is valid input for the server', () => {
    expect(v.parse(shareContentSchema, content)).toEqual(content);
  });

  test('shows the same time as the app', () => {
    const laterMs = NOW_MS + 10 * MINUTE_MS;

    expect(getDisplaySec(content, laterMs)).toBe(
      getDisplaySec(session, laterMs),
    );
  });

  test('is live until its expiry and not after', () => {
    const link = buildShareLink({ sessionId: 'id', content, nowMs: NOW_MS });

    expect(isShareLinkLive(link, expectedExpiry - 1)).toBe(true);
    expect(isShareLinkLive(link, expectedExpiry)).toBe(false);
  });
});

test('a start in the far future does not extend a link past 7 days', () => {
  const session = buildSession({ startedAt: NOW_MS + 365 * DAY_MS });
  const content = buildShareContent(session, buildAppliance());

  const link = buildShareLink({ sessionId: 'id', content, nowMs: NOW_MS });

  expect(link.expiresAt).toBe(NOW_MS + 7 * DAY_MS);
});
