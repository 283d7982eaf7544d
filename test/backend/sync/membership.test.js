import { saveAppliance } from '../../../services/applianceService';
import { renameHousehold } from '../../../services/householdService';
import {
  changeDisplayName,
  deleteSharedHousehold,
  joinHousehold,
  leaveHousehold,
  removeMember,
} from '../../../services/memberService';
import {
  selectAppliances,
  selectCurrentHousehold,
  selectHousehold,
  selectHouseholds,
} from '../../../store/selectors';
import { selectQueue } from '../../../store/syncSelectors';
import { buildCompletedSession } from '../../support/builders';
import {
  addMember,
  launchSignedInClient,
  listSessions,
  setUpHousehold,
  setUpOwner,
  shareAsOwner,
  startWasher,
  waitUntil,
  waitUntilSynced,
} from './support/clients';

const waitUntilCleared = (client, householdId) =>
  waitUntil(() => !client.select(selectHousehold, householdId));

const listArchiveKeys = (client, householdId) =>
  Object.keys(client.platform.storage.getEntries()).filter(key =>
    key.includes(householdId),
  );

test('a member who joins is switched to the household, with its appliances and history', async () => {
  const { owner, member, householdId } = await setUpHousehold([
    buildCompletedSession(),
  ]);

  expect(member.select(selectCurrentHousehold).id).toBe(householdId);
  expect(member.select(selectAppliances, householdId)).toEqual(
    owner.select(selectAppliances, householdId),
  );
  expect(await listSessions(member, householdId)).toEqual([
    buildCompletedSession({ householdId, startedBy: owner.user.uid }),
  ]);
});

test('joining removes the unused default household, but not one with history', async () => {
  const { owner, member, householdId } = await setUpHousehold();

  const other = await addMember(owner, householdId, {
    sessions: [buildCompletedSession()],
  });

  expect(member.select(selectHouseholds)).toMatchObject([{ id: householdId }]);
  expect(other.select(selectHouseholds)).toHaveLength(2);
});

test('a wrong invite code is refused and adds nothing', async () => {
  const client = await launchSignedInClient();

  await expect(
    client.dispatch(joinHousehold({ code: 'AAAAAAAA', displayName: 'Ben' })),
  ).rejects.toMatchObject({ details: { reason: 'invalidInvite' } });
  expect(client.select(selectHouseholds)).toHaveLength(1);
});

test('new names of the household and of a member reach the others', async () => {
  const { owner, member, householdId } = await setUpHousehold();

  owner.dispatch(renameHousehold(householdId, 'Cabin'));
  await member.dispatch(changeDisplayName('Benjamin'));
  await waitUntil(() =>
    [owner, member].every(client => {
      const { name, memberNames } = client.select(selectHousehold, householdId);
      return name === 'Cabin' && memberNames[member.user.uid] === 'Benjamin';
    }),
  );

  expect(owner.select(selectHousehold, householdId).memberNames).toEqual({
    [owner.user.uid]: 'Ana',
    [member.user.uid]: 'Benjamin',
  });
});

test('a removal clears the copy, queue, archive and reminders, and says why', async () => {
  const { owner, member, householdId } = await setUpHousehold([
    buildCompletedSession(),
  ]);
  member.goOffline();
  startWasher(member);
  await owner.dispatch(removeMember(householdId, member.user.uid));

  member.goOnline();
  await waitUntilCleared(member, householdId);
  await member.runtime.flush();

  expect(member.getNotices()).toEqual([{ kind: 'removed', name: 'Home' }]);
  expect(member.select(selectQueue)).toEqual([]);
  expect(listArchiveKeys(member, householdId)).toEqual([]);
  expect(member.platform.fakeNotifier.getScheduledReminders()).toEqual([]);
});

test('deleting a household tells its members but not its owner', async () => {
  const { owner, member, householdId } = await setUpHousehold();

  await owner.dispatch(deleteSharedHousehold(householdId));
  await waitUntilCleared(member, householdId);

  expect(member.getNotices()).toEqual([{ kind: 'deleted', name: 'Home' }]);
  expect(owner.getNotices()).toEqual([]);
  expect(owner.select(selectHouseholds)).toMatchObject([{ isShared: false }]);
});

test('leaving clears the household without a notice', async () => {
  const { member, householdId } = await setUpHousehold();

  await member.dispatch(leaveHousehold(householdId));

  expect(member.select(selectHousehold, householdId)).toBeUndefined();
  expect(member.getNotices()).toEqual([]);
});

test('a restored local household with a shared id is kept apart from the shared one', async () => {
  const { owner, householdId, data } = await setUpOwner([
    buildCompletedSession(),
  ]);
  owner.dispatch(saveAppliance({ ...data.appliances[0], name: 'New washer' }));
  await waitUntilSynced(householdId, owner);

  const member = await addMember(owner, householdId, data);

  const copy = member.select(selectHouseholds).find(item => !item.isShared);
  expect(member.select(selectAppliances, copy.id)[0].name).toBe('Washer');
  expect(await listSessions(member, copy.id)).toHaveLength(1);
  expect(member.select(selectAppliances, householdId)[0].name).toBe(
    'New washer',
  );
});

test('sharing a household whose id another user has taken shares it under new ids', async () => {
  const { householdId, data } = await setUpOwner([buildCompletedSession()]);
  const other = await launchSignedInClient({ data });

  const newId = await shareAsOwner(other, householdId);
  await waitUntilSynced(newId, other);

  expect(newId).not.toBe(householdId);
  expect(other.select(selectHouseholds)).toMatchObject([{ id: newId }]);
  expect(await listSessions(other, newId)).toHaveLength(1);
});
