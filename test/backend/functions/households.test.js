import times from 'lodash/times';
import { formatInviteCode, INVITE_CODE_PATTERN } from '../../../models/invite';
import { buildProgram, HOUR_MS } from '../../support/builders';
import {
  adminAuth,
  adminDb,
  callAs,
  createId,
  createUser,
} from '../support/emulators';
import {
  buildCurrentSession,
  createHousehold,
  createLink,
  createLocalLink,
  fetchLinkContent,
  readDocument,
  saveEntity,
} from '../support/scenarios';

let owner, member, stranger, householdId, appliance;

beforeEach(async () => {
  [owner, member, stranger] = await Promise.all(times(3, () => createUser()));
  ({ householdId, appliance } = await createHousehold({ owner, member }));
});

const callForHousehold = (user, name, input) =>
  callAs(user, name, { householdId, ...input });
const joinHousehold = (user, code) =>
  callAs(user, 'joinHousehold', { code, displayName: 'Guest' });
const readHousehold = () => readDocument(`households/${householdId}`);
const getStatus = async user =>
  (await callForHousehold(user, 'getMembershipStatus')).status;

const startLinkedSession = async user => {
  const session = buildCurrentSession(appliance, user);
  await saveEntity('sessions', session);
  return (await createLink(user, session, appliance)).url;
};

const expectOnlyOwnerLeft = async () => {
  const { memberIds, memberNames } = await readHousehold();
  expect(memberIds).toEqual([owner.uid]);
  expect(memberNames).toEqual({ [owner.uid]: 'Owner' });
};

describe('shareHousehold', () => {
  const input = { name: 'Flat', createdAt: 5, displayName: 'Sam' };

  test('makes the caller the owner and only member', async () => {
    householdId = createId();

    expect(await callForHousehold(stranger, 'shareHousehold', input)).toEqual({
      household: {
        id: householdId,
        name: 'Flat',
        ownerId: stranger.uid,
        memberIds: [stranger.uid],
        memberNames: { [stranger.uid]: 'Sam' },
        createdAt: 5,
        isShared: true,
      },
    });
  });

  test('keeps the members when it is repeated', async () => {
    const { household } = await callForHousehold(
      owner,
      'shareHousehold',
      input,
    );

    expect(household.memberIds).toEqual([owner.uid, member.uid]);
  });

  test("does not give a member the owner's household", async () => {
    await expect(
      callForHousehold(member, 'shareHousehold', input),
    ).rejects.toMatchObject({
      reason: 'householdIdTaken',
    });
  });

  test('refuses a 21st household', async () => {
    const shareNewHousehold = () =>
      callForHousehold(stranger, 'shareHousehold', {
        ...input,
        householdId: createId(),
      });
    for (let count = 0; count < 20; count += 1) {
      await shareNewHousehold();
    }

    await expect(shareNewHousehold()).rejects.toMatchObject({
      reason: 'tooManyHouseholds',
    });
  });
});

describe('invites', () => {
  const INVALID_INVITE = { status: 'NOT_FOUND', reason: 'invalidInvite' };
  let invite, requestedAt;

  beforeEach(async () => {
    requestedAt = Date.now();
    invite = await callForHousehold(owner, 'createInvite');
  });

  test('have 8 characters and last 48 hours', () => {
    expect(invite.code).toMatch(INVITE_CODE_PATTERN);
    expect(invite.expiresAt).toBeGreaterThanOrEqual(requestedAt + 48 * HOUR_MS);
    expect(invite.expiresAt).toBeLessThanOrEqual(Date.now() + 48 * HOUR_MS);
  });

  test('can be read again by the owner', async () => {
    expect(await callForHousehold(owner, 'getInvite')).toEqual(invite);
  });

  test('ignore case, spaces and hyphens', async () => {
    const typedCode = ` ${formatInviteCode(invite.code).toLowerCase()} `;

    const { household } = await joinHousehold(stranger, typedCode);

    expect(household).toMatchObject({
      id: householdId,
      ownerId: owner.uid,
      memberNames: { [stranger.uid]: 'Guest' },
    });
  });

  test('admit each of several users once', async () => {
    const users = [stranger, await createUser(), member];

    await Promise.all(users.map(user => joinHousehold(user, invite.code)));

    expect((await readHousehold()).memberIds.sort()).toEqual(
      [owner, ...users].map(({ uid }) => uid).sort(),
    );
  });

  test.each([
    [
      'expired',
      () =>
        adminDb.doc(`invites/${invite.code}`).update({ expiresAt: Date.now() }),
    ],
    ['revoked', () => callForHousehold(owner, 'revokeInvite')],
    ['replaced', () => callForHousehold(owner, 'createInvite')],
    [
      'for a deleted household',
      () => callForHousehold(owner, 'deleteHousehold'),
    ],
    [
      'known to a removed member',
      () => callForHousehold(owner, 'removeMember', { memberId: member.uid }),
    ],
  ])('admit nobody once %s', async (description, invalidateInvite) => {
    await invalidateInvite();

    await expect(joinHousehold(stranger, invite.code)).rejects.toMatchObject(
      INVALID_INVITE,
    );
  });

  test('are refused after 10 failed attempts by that user only', async () => {
    for (let count = 0; count < 10; count += 1) {
      await expect(joinHousehold(stranger, 'wrong')).rejects.toMatchObject(
        INVALID_INVITE,
      );
    }

    await expect(joinHousehold(stranger, invite.code)).rejects.toMatchObject({
      reason: 'tooManyRequests',
    });
    expect(await joinHousehold(await createUser(), invite.code)).toHaveProperty(
      'household',
    );
  });

  test('admit a 20th member and no 21st', async () => {
    const memberIds = [owner.uid, ...times(18, createId)];
    await adminDb.doc(`households/${householdId}`).update({ memberIds });

    await joinHousehold(member, invite.code);

    await expect(joinHousehold(stranger, invite.code)).rejects.toMatchObject({
      reason: 'householdFull',
    });
  });
});

describe.each([
  ['leaveHousehold', user => callForHousehold(user, 'leaveHousehold')],
  [
    'removeMember',
    ({ uid }) => callForHousehold(owner, 'removeMember', { memberId: uid }),
  ],
])('%s', (name, removeUser) => {
  test('removes the member and their name, and can be repeated', async () => {
    await removeUser(member);
    await removeUser(member);

    await expectOnlyOwnerLeft();
    expect(await getStatus(member)).toBe('removed');
    expect(await getStatus(owner)).toBe('member');
  });

  test("revokes the member's links", async () => {
    const url = await startLinkedSession(member);

    await removeUser(member);

    expect(await fetchLinkContent(url)).toBeNull();
  });

  test('does not remove the owner', async () => {
    await expect(removeUser(owner)).rejects.toMatchObject({
      reason: 'ownerCannotLeave',
    });
  });
});

test('deleteHousehold deletes everything in it, and can be repeated', async () => {
  await saveEntity('programs', buildProgram({ householdId }));
  const url = await startLinkedSession(member);

  await callForHousehold(owner, 'deleteHousehold');
  await callForHousehold(owner, 'deleteHousehold');

  const ref = adminDb.doc(`households/${householdId}`);
  expect(await readHousehold()).toBeUndefined();
  expect(await ref.listCollections()).toEqual([]);
  expect(await fetchLinkContent(url)).toBeNull();
  expect(await getStatus(member)).toBe('deleted');
});

test("setDisplayName changes only the caller's name", async () => {
  await callAs(member, 'setDisplayName', { displayName: 'Kim' });

  expect((await readHousehold()).memberNames).toEqual({
    [owner.uid]: 'Owner',
    [member.uid]: 'Kim',
  });
});

describe('deleteAccount', () => {
  test("deletes an owner's household", async () => {
    await callAs(owner, 'deleteAccount', {});

    expect(await getStatus(member)).toBe('deleted');
  });

  test("removes a member's name and keeps the household", async () => {
    await callAs(member, 'deleteAccount', {});

    await expectOnlyOwnerLeft();
  });

  test("revokes the caller's links and no others", async () => {
    const ownLink = await createLocalLink(member);
    const otherLink = await createLocalLink(owner);

    await callAs(member, 'deleteAccount', {});

    expect(await fetchLinkContent(ownLink.url)).toBeNull();
    expect(await fetchLinkContent(otherLink.url)).not.toBeNull();
  });

  test.each([true, false])(
    'deletes the Auth user with emailVerified %s',
    async emailVerified => {
      const user = await createUser({ emailVerified });

      await callAs(user, 'deleteAccount', {});

      await expect(adminAuth.getUser(user.uid)).rejects.toMatchObject({
        code: 'auth/user-not-found',
      });
    },
  );
});
