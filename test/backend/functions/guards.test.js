import omit from 'lodash/omit';
import { buildShareContent } from '../../../models/shareLink';
import { buildAppliance, buildSession } from '../../support/builders';
import { callAs, createUser } from '../support/emulators';
import { createHousehold, joinAs } from '../support/scenarios';

const householdId = 'absent';
const sessionId = 'session';
const shareId = 'a'.repeat(22);
const content = buildShareContent(buildSession(), buildAppliance());

const VALID_INPUTS = {
  requestSignInCode: { email: 'user@example.test', language: 'en' },
  issueToken: { email: 'user@example.test', code: '123456' },
  deleteAccount: {},
  setDisplayName: { displayName: 'Name' },
  shareHousehold: { householdId, name: 'A', createdAt: 1, displayName: 'B' },
  createInvite: { householdId },
  getInvite: { householdId },
  revokeInvite: { householdId },
  joinHousehold: { code: 'ACEF3467', displayName: 'Name' },
  leaveHousehold: { householdId },
  removeMember: { householdId, memberId: 'member' },
  deleteHousehold: { householdId },
  getMembershipStatus: { householdId },
  confirmSession: { householdId, sessionId, confirmedAt: 1 },
  deleteSession: { householdId, sessionId },
  createShare: { householdId, sessionId, content },
  updateShare: { shareId, content },
  revokeShare: { shareId },
};

const INVALID_IDS = ['', 'a/b/c', '..', '__name__', 'a'.repeat(129)];
const INVALID_NAMES = ['', 'a'.repeat(81)];
const INVALID_TIMES = [-1, 1.5, '1'];

const INVALID_VALUES = {
  email: ['', 'user', 'a@example.test,b@example.test', 'a@b.test\r\nBcc: c'],
  language: ['a'.repeat(36)],
  code: [123456, '1'.repeat(65)],
  displayName: INVALID_NAMES,
  name: INVALID_NAMES,
  householdId: INVALID_IDS,
  sessionId: INVALID_IDS,
  memberId: INVALID_IDS,
  shareId: INVALID_IDS,
  createdAt: INVALID_TIMES,
  confirmedAt: INVALID_TIMES,
  content: [
    { ...content, note: 'Towels' },
    { ...content, status: 'completed' },
    { ...content, status: 'paused' },
    { ...content, plannedSec: 86401 },
  ],
};

const listInvalidInputs = input => [
  'text',
  { ...input, ownerId: 'user' },
  ...Object.keys(input).flatMap(key => [
    omit(input, key),
    ...[null, {}, ...INVALID_VALUES[key]].map(value => ({
      ...input,
      [key]: value,
    })),
  ]),
];

const PUBLIC_NAMES = ['requestSignInCode', 'issueToken'];
const ALL_NAMES = Object.keys(VALID_INPUTS);
const PRIVATE_NAMES = ALL_NAMES.filter(name => !PUBLIC_NAMES.includes(name));

const users = {};
let household;

beforeAll(async () => {
  for (const role of ['owner', 'member', 'formerMember', 'stranger']) {
    users[role] = await createUser();
  }
  users.unverified = await createUser({ emailVerified: false });
  household = await createHousehold(users);
  await joinAs(users.formerMember, household, 'Former');
  await callAs(users.formerMember, 'leaveHousehold', {
    householdId: household.householdId,
  });
});

test.each(PRIVATE_NAMES)('%s refuses a signed-out caller', async name => {
  await expect(callAs(null, name, VALID_INPUTS[name])).rejects.toMatchObject({
    status: 'UNAUTHENTICATED',
  });
});

test.each(PRIVATE_NAMES.filter(name => name !== 'deleteAccount'))(
  '%s refuses an unverified caller',
  async name => {
    await expect(
      callAs(users.unverified, name, VALID_INPUTS[name]),
    ).rejects.toMatchObject({ reason: 'emailNotVerified' });
  },
);

test.each(ALL_NAMES)('%s refuses malformed input', async name => {
  for (const input of listInvalidInputs(VALID_INPUTS[name])) {
    const outcome = await callAs(users.stranger, name, input).catch(
      error => error.status,
    );

    expect({ input, outcome }).toEqual({ input, outcome: 'INVALID_ARGUMENT' });
  }
});

describe.each([
  {
    reason: 'notOwner',
    roles: ['member', 'formerMember', 'stranger'],
    names: [
      'createInvite',
      'getInvite',
      'revokeInvite',
      'removeMember',
      'deleteHousehold',
      'deleteSession',
    ],
  },
  {
    reason: 'notMember',
    roles: ['formerMember', 'stranger'],
    names: ['confirmSession', 'createShare'],
  },
])('$reason', ({ reason, roles, names }) => {
  test.each(names.flatMap(name => roles.map(role => [name, role])))(
    'is the answer of %s to a %s',
    async (name, role) => {
      const input = {
        ...VALID_INPUTS[name],
        householdId: household.householdId,
      };

      await expect(callAs(users[role], name, input)).rejects.toMatchObject({
        status: 'PERMISSION_DENIED',
        reason,
      });
    },
  );
});
