import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getUserId, setUpRules, addUpdatedAt } from '../support/rules';

const { findAllowedRoles, seedDocument, seedHousehold } = setUpRules();

let path;

beforeEach(async () => {
  path = await seedHousehold();
});

const findRolesThatUpdate = fields =>
  findAllowedRoles(db => updateDoc(doc(db, path), fields));

describe('a household', () => {
  test('is read by its members only', async () => {
    const roles = await findAllowedRoles(db => getDoc(doc(db, path)));

    expect(roles).toEqual(['owner', 'member']);
  });

  test("is listed by any verified user's query for their own uid", async () => {
    const roles = await findAllowedRoles((db, role) =>
      getDocs(
        query(
          collection(db, 'households'),
          where('memberIds', 'array-contains', getUserId(role)),
        ),
      ),
    );

    expect(roles).toEqual(['owner', 'member', 'formerMember', 'stranger']);
  });

  test("is not listed by a query for another user's uid", async () => {
    const roles = await findAllowedRoles(db =>
      getDocs(
        query(
          collection(db, 'households'),
          where('memberIds', 'array-contains', 'member'),
        ),
      ),
    );

    expect(roles).toEqual(['member']);
  });

  test('is renamed by its owner only', async () => {
    const roles = await findRolesThatUpdate(
      addUpdatedAt({ name: '🧺'.repeat(40) }),
    );

    expect(roles).toEqual(['owner']);
  });

  test('is created by nobody', async () => {
    const roles = await findAllowedRoles((db, role) =>
      setDoc(
        doc(db, `${path}-new`),
        addUpdatedAt({
          name: 'Home',
          ownerId: getUserId(role),
          memberIds: [getUserId(role)],
          memberNames: {},
          createdAt: 1000,
        }),
      ),
    );

    expect(roles).toEqual([]);
  });

  test('is deleted by nobody', async () => {
    expect(await findAllowedRoles(db => deleteDoc(doc(db, path)))).toEqual([]);
  });

  test('is closed to its owner once its deletion has begun', async () => {
    path = await seedHousehold({ memberIds: [] });

    expect(await findRolesThatUpdate(addUpdatedAt({ name: 'Flat' }))).toEqual(
      [],
    );
  });

  test.each([
    { ownerId: 'member' },
    { ownerId: 'stranger' },
    { ownerId: deleteField() },
    { memberIds: ['owner', 'member', 'stranger'] },
    { memberIds: ['owner', 'member', 'formerMember'] },
    { memberIds: ['owner'] },
    { 'memberNames.member': 'Other' },
    { 'memberNames.owner': 'Other' },
    { name: 'Flat', role: 'admin' },
    { createdAt: 2000 },
    { name: '' },
    { name: 'a'.repeat(81) },
    { name: 7 },
    { name: deleteField() },
  ])('takes the update %j from nobody', async fields => {
    expect(await findRolesThatUpdate(addUpdatedAt(fields))).toEqual([]);
  });

  test.each([
    ['no updatedAt', {}],
    ["a device's time", { updatedAt: Timestamp.fromMillis(1000) }],
  ])('refuses a rename with %s', async (description, fields) => {
    expect(await findRolesThatUpdate({ name: 'Flat', ...fields })).toEqual([]);
  });
});

test.each(['households', 'appliances', 'programs', 'sessions'])(
  'nobody lists %s across households',
  async name => {
    const roles = await findAllowedRoles(db =>
      getDocs(collectionGroup(db, name)),
    );

    expect(roles).toEqual([]);
  },
);

describe.each([
  'invites',
  'shareLinks',
  'shareLinkOwners',
  'signInCodes',
  'rateLimits',
  'users',
  '{household}/members',
])('the collection %s', name => {
  test.each([
    ['get', (db, parent) => getDoc(doc(db, parent, 'owner'))],
    ['list', (db, parent) => getDocs(collection(db, parent))],
    [
      'create',
      (db, parent) => setDoc(doc(db, parent, 'new'), addUpdatedAt({})),
    ],
    [
      'update',
      (db, parent) => updateDoc(doc(db, parent, 'owner'), addUpdatedAt({})),
    ],
    ['delete', (db, parent) => deleteDoc(doc(db, parent, 'owner'))],
  ])('allows %s to nobody', async (operation, sendRequest) => {
    const parent = name.replace('{household}', path);
    await seedDocument(`${parent}/owner`, { ownerId: 'owner' });

    expect(await findAllowedRoles(db => sendRequest(db, parent))).toEqual([]);
  });
});
