import {
  applyCancellation,
  applyCompletion,
  applyPause,
  createTombstone,
} from '../../../models/session';
import { getDurationSec } from '../../../models/sessionTime';
import { buildProgram, MINUTE_MS } from '../../support/builders';
import { callAs, createUser, waitUntil } from '../support/emulators';
import {
  buildCurrentSession,
  createHousehold,
  deleteEntity,
  readFields,
  saveEntity,
} from '../support/scenarios';

let owner, member, householdId, appliance, session;

beforeEach(async () => {
  [owner, member] = [await createUser(), await createUser()];
  ({ householdId, appliance } = await createHousehold({ owner, member }));
  session = await saveEntity('sessions', buildCurrentSession(appliance, owner));
});

const getTime = elapsedMin => session.startedAt + elapsedMin * MINUTE_MS;

const waitForStatus = (target, status) =>
  waitUntil(async () => {
    const fields = await readFields('sessions', target);
    return fields.status === status && fields;
  });

describe('confirmSession', () => {
  const confirmAsMember = async (confirmedAt, sessionId = session.id) => {
    const input = { householdId, sessionId, confirmedAt };
    return (await callAs(member, 'confirmSession', input)).session;
  };

  test("completes another member's session as of the tap", async () => {
    const before = await readFields('sessions', session);

    await confirmAsMember(getTime(70));

    const after = await readFields('sessions', session);
    expect(after).toMatchObject({
      status: 'completed',
      endedAt: getTime(60),
      confirmedAt: getTime(70),
      startedBy: owner.uid,
    });
    expect(after.updatedAt.isEqual(before.updatedAt)).toBe(false);
  });

  test('keeps the times of the first completion', async () => {
    const first = await confirmAsMember(getTime(20));

    expect(await confirmAsMember(getTime(70))).toEqual(first);
  });

  test('outranks a cancellation', async () => {
    await saveEntity('sessions', applyCancellation(session, getTime(10)));

    expect(await confirmAsMember(getTime(20))).toMatchObject({
      status: 'completed',
    });
  });

  test('does not revive a deleted session', async () => {
    const tombstone = await saveEntity('sessions', createTombstone(session));

    expect(await confirmAsMember(getTime(20))).toEqual(tombstone);
  });

  test("keeps the start and duration when the member's clock is behind", async () => {
    await saveEntity('sessions', applyPause(session, getTime(10)));

    const confirmed = await confirmAsMember(0);

    expect(confirmed.startedAt).toBe(session.startedAt);
    expect(getDurationSec(confirmed)).toBe(600);
  });

  test('reports an unknown session', async () => {
    await expect(confirmAsMember(1, 'absent')).rejects.toMatchObject({
      reason: 'sessionNotFound',
    });
  });
});

test("deleteSession leaves a tombstone of a member's session, and can be repeated", async () => {
  const row = applyCompletion(
    buildCurrentSession(appliance, member, { note: 'Towels' }),
    getTime(70),
  );
  await saveEntity('sessions', row);

  await callAs(owner, 'deleteSession', { householdId, sessionId: row.id });
  await callAs(owner, 'deleteSession', { householdId, sessionId: row.id });

  expect(await readFields('sessions', row)).toEqual({
    status: 'deleted',
    startedBy: member.uid,
    createdAt: row.createdAt,
    updatedAt: expect.anything(),
  });
});

describe('two starts on one appliance', () => {
  test.each([
    ['first', -5],
    ['second', 5],
  ])('keep the later start when it arrives %s', async (order, offsetMin) => {
    const other = buildCurrentSession(appliance, member, {
      startedAt: getTime(offsetMin),
    });
    const [earlier, later] =
      offsetMin < 0 ? [other, session] : [session, other];

    await saveEntity('sessions', other);

    expect(await waitForStatus(earlier, 'cancelled')).toMatchObject({
      replacedBy: later.id,
      endedAt: later.startedAt,
    });
    expect((await readFields('sessions', later)).status).toBe('running');
  });
});

describe('deleting an appliance', () => {
  test('deletes its programs and active session, and nothing else', async () => {
    const dryer = await saveEntity('appliances', { ...appliance, id: 'dryer' });
    const [program, dryerProgram] = [
      buildProgram({ householdId }),
      buildProgram({ householdId, id: 'dry', applianceId: dryer.id }),
    ];
    const row = applyCompletion(
      buildCurrentSession(appliance, member),
      getTime(1),
    );
    const dryerSession = buildCurrentSession(dryer, member);
    await Promise.all([
      ...[program, dryerProgram].map(item => saveEntity('programs', item)),
      ...[row, dryerSession].map(item => saveEntity('sessions', item)),
    ]);

    await deleteEntity('appliances', appliance);

    await waitUntil(async () => !(await readFields('programs', program)));
    expect((await readFields('sessions', session)).status).toBe('deleted');
    expect((await readFields('sessions', row)).status).toBe('completed');
    expect((await readFields('sessions', dryerSession)).status).toBe('running');
    expect(await readFields('programs', dryerProgram)).toBeDefined();
  });

  test('deletes a start that arrives afterwards', async () => {
    await deleteEntity('appliances', appliance);
    await waitForStatus(session, 'deleted');

    const lateSession = buildCurrentSession(appliance, member);
    await saveEntity('sessions', lateSession);

    expect(await waitForStatus(lateSession, 'deleted')).toMatchObject({
      startedBy: member.uid,
    });
  });
});
