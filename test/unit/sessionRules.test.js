import {
  applyBackdate,
  applyCancellation,
  applyCompletion,
  applyPause,
  applyRemainingTime,
  applyResume,
  applyStop,
  getRoundedDurationMin,
} from '../../models/session';
import {
  getDisplaySec,
  getDurationSec,
  getFinishAt,
  resolveSession,
} from '../../models/sessionTime';
import { buildStatistics } from '../../models/statistics';
import {
  buildCompletedSession,
  buildProgram,
  buildSession,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  START_MS,
} from '../support/builders';

const afterMinutes = minutes => START_MS + minutes * MINUTE_MS;

test('rejects a durationMin outside the range', () => {
  expect(() => buildSession({ durationMin: 0 })).toThrow(
    'durationMin must be an integer from 1 to 1440, received 0',
  );
});

test('a program of unknown duration runs as Measure', () => {
  expect(
    buildSession({ program: buildProgram({ durationMin: null }) }).kind,
  ).toBe('measure');
});

test('0.4 s left shows as one second', () => {
  expect(getDisplaySec(buildSession(), afterMinutes(60) - 400)).toBe(1);
});

test('a paused session has no finish time', () => {
  expect(getFinishAt(applyPause(buildSession(), afterMinutes(5)))).toBeNull();
});

test('a finished session cannot be paused', () => {
  const session = buildSession();

  expect(applyPause(session, afterMinutes(60))).toBe(session);
});

test('resuming after the clock was set back keeps the remaining time', () => {
  const paused = applyPause(buildSession(), afterMinutes(18));

  const resumed = applyResume(paused, START_MS - HOUR_MS);

  expect(getDisplaySec(resumed, START_MS - HOUR_MS)).toBe(42 * 60);
});

test('the duration excludes pauses and the wait for confirmation', () => {
  const resumed = applyResume(
    applyPause(buildSession(), afterMinutes(10)),
    afterMinutes(15),
  );

  const completed = applyCompletion(resumed, afterMinutes(200));

  expect(getDurationSec(completed)).toBe(3600);
  expect(completed).toMatchObject({
    endedAt: afterMinutes(65),
    confirmedAt: afterMinutes(200),
  });
});

test('stopping a paused Measure session keeps its elapsed time', () => {
  const paused = applyPause(
    buildSession({ durationMin: null }),
    afterMinutes(10),
  );

  const stopped = applyStop(paused, afterMinutes(50));

  expect(stopped.status).toBe('awaitingConfirm');
  expect(getDurationSec(stopped)).toBe(600);
});

test('a Measure session stops itself at 24 hours', () => {
  expect(
    resolveSession(buildSession({ durationMin: null }), START_MS + 2 * DAY_MS),
  ).toMatchObject({
    status: 'awaitingConfirm',
    endedAt: START_MS + DAY_MS,
  });
});

test('a completed session cannot be cancelled', () => {
  const session = buildCompletedSession();

  expect(applyCancellation(session, afterMinutes(90))).toBe(session);
});

test.each([
  [10, 1],
  [89, 1],
  [90, 2],
])('%i measured seconds round to %i minutes', (elapsedSec, expectedMin) => {
  expect(
    getRoundedDurationMin(
      buildCompletedSession({ durationMin: null, elapsedSec }),
    ),
  ).toBe(expectedMin);
});

describe('applyRemainingTime', () => {
  test.each([
    [-300, 60],
    [100000, 86400],
  ])(
    'limits remainingSec %i to a total of %i s',
    (remainingSec, expectedSec) => {
      expect(
        applyRemainingTime(buildSession(), remainingSec, START_MS).plannedSec,
      ).toBe(expectedSec);
    },
  );

  test('counts a short wait after the finish as running time', () => {
    expect(
      applyRemainingTime(buildSession(), 300, afterMinutes(70)).plannedSec,
    ).toBe(75 * 60);
  });

  test('counts an overdue wait as a pause', () => {
    const session = applyRemainingTime(buildSession(), 300, afterMinutes(600));

    expect(session.plannedSec).toBe(65 * 60);
    expect(getFinishAt(session)).toBe(afterMinutes(605));
  });

  test('gives the full time when the session began at a fraction of a second', () => {
    const nowMs = afterMinutes(57) + 123;

    expect(
      getDisplaySec(applyRemainingTime(buildSession(), 480, nowMs), nowMs),
    ).toBe(480);
  });
});

test('backdating past the duration gives a finished session', () => {
  const session = applyBackdate(buildSession(), 70 * 60, START_MS);

  expect(resolveSession(session, START_MS).endedAt).toBe(afterMinutes(-10));
});

describe('buildStatistics', () => {
  test('ignores cancelled sessions', () => {
    expect(
      buildStatistics([buildCompletedSession({ status: 'cancelled' })], {})
        .sessionCount,
    ).toBe(0);
  });

  test('leaves a Measure session that stopped itself out of averages and hours', () => {
    const program = buildProgram({ durationMin: null });

    const statistics = buildStatistics(
      [buildCompletedSession({ program, elapsedSec: 86400 })],
      {},
    );

    expect(statistics).toMatchObject({
      sessionCount: 1,
      totalSec: 0,
      programAverages: [],
    });
  });
});
