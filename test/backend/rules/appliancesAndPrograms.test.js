import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import omit from 'lodash/omit';
import { APPLIANCE_TYPES } from '../../../models/appliance';
import { buildAppliance, buildProgram } from '../../support/builders';
import {
  isAllowed,
  setUpRules,
  addUpdatedAt,
  toDocument,
} from '../support/rules';

const { findAllowedRoles, getDatabase, seedDocument, seedHousehold } =
  setUpRules();

const INVALID_IN_BOTH = [
  { name: '' },
  { name: 'a'.repeat(81) },
  { name: null },
  { ownerId: 'owner' },
  { updatedAt: Timestamp.fromMillis(1000) },
];

describe.each([
  {
    name: 'appliances',
    fields: toDocument(buildAppliance()),
    validChanges: [
      ...APPLIANCE_TYPES.map(type => ({ type })),
      { customIcon: 'battery-charging' },
      { name: '🧺'.repeat(40) },
    ],
    invalidChanges: [
      ...INVALID_IN_BOTH,
      { type: 'fridge' },
      { customIcon: 'a b' },
      { remindersOn: 'yes' },
      { followUpsOn: 1 },
      { sortOrder: -1 },
      { sortOrder: 0.5 },
    ],
  },
  {
    name: 'programs',
    fields: toDocument(buildProgram()),
    validChanges: [
      { durationMin: null },
      { durationMin: 1 },
      { durationMin: 1440 },
    ],
    invalidChanges: [
      ...INVALID_IN_BOTH,
      { durationMin: 0 },
      { durationMin: 1441 },
      { durationMin: 1.5 },
      { durationMin: '60' },
      { applianceId: 'a/b' },
      { createdAt: -1 },
    ],
  },
])('$name', ({ name, fields, validChanges, invalidChanges }) => {
  let parent;

  beforeAll(async () => {
    parent = `${await seedHousehold()}/${name}`;
  });

  beforeEach(() => seedDocument(`${parent}/existing`, fields));

  const getRef = (db, id = 'existing') => doc(db, parent, id);
  const isAllowedForOwner = (write, data, id) =>
    isAllowed(write(getRef(getDatabase('owner'), id), data));

  test.each([
    ['get', ['owner', 'member'], db => getDoc(getRef(db))],
    ['list', ['owner', 'member'], db => getDocs(collection(db, parent))],
    ['create', ['owner'], (db, role) => setDoc(getRef(db, role), fields)],
    [
      'update',
      ['owner'],
      db => updateDoc(getRef(db), addUpdatedAt({ name: 'B' })),
    ],
    ['delete', ['owner'], db => deleteDoc(getRef(db))],
    ['repeated delete', ['owner'], db => deleteDoc(getRef(db, 'absent'))],
  ])('allows %s to %j only', async (operation, expectedRoles, sendRequest) => {
    expect(await findAllowedRoles(sendRequest)).toEqual(expectedRoles);
  });

  test('cannot be created under a household that does not exist', async () => {
    const roles = await findAllowedRoles(db =>
      setDoc(doc(db, 'households/absent', name, 'new'), fields),
    );

    expect(roles).toEqual([]);
  });

  test('refuses an id that the app could not store', async () => {
    expect(await isAllowedForOwner(setDoc, fields, 'a b')).toBe(false);
  });

  test.each(validChanges)('accepts %j', async change => {
    expect(await isAllowedForOwner(updateDoc, addUpdatedAt(change))).toBe(true);
  });

  test.each(invalidChanges)('refuses %j', async change => {
    const data = { ...fields, ...change };

    expect(await isAllowedForOwner(setDoc, data, 'new')).toBe(false);
    expect(await isAllowedForOwner(updateDoc, data)).toBe(false);
  });

  test.each(Object.keys(fields))('requires the field %s', async key => {
    expect(await isAllowedForOwner(setDoc, omit(fields, key))).toBe(false);
  });
});
