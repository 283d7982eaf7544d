import fs from 'fs';
import times from 'lodash/times';
import { serializeBackup } from '../../models/backup';
import {
  createBackup,
  readBackup,
  restoreHouseholds,
} from '../../services/backupService';
import { exportHousehold } from '../../services/householdTransfer';
import { selectCurrentHousehold } from '../../store/selectors';
import {
  buildAppliance,
  buildCompletedSession,
  buildHousehold,
  buildSession,
  DAY_MS,
  START_MS,
} from '../support/builders';
import { launchRuntime } from '../support/launchRuntime';

const FIXTURE_TEXT = fs.readFileSync(
  `${__dirname}/../fixtures/backup-v1.json`,
  'utf8',
);
const FIXTURE = JSON.parse(FIXTURE_TEXT);

const readText = async (text, runtime) => {
  const { platform, store } = runtime ?? (await launchRuntime());
  platform.device.pickedFile = {
    sizeBytes: text.length,
    readText: async () => text,
  };
  return store.dispatch(readBackup());
};

const restoreAndExport = async (text, runtime) => {
  const { dispatch, getState } = runtime.store;
  await dispatch(restoreHouseholds((await readText(text, runtime)).households));
  return dispatch(exportHousehold(selectCurrentHousehold(getState()).id));
};

const buildOversizedMonth = () =>
  times(3001, index =>
    buildCompletedSession({ id: `s${index}`, startedAt: START_MS }),
  );

const reverseKeys = (key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

const changeHousehold = fields =>
  JSON.stringify({
    ...FIXTURE,
    households: [{ ...FIXTURE.households[0], ...fields }],
  });

test.each([
  ['format version 1', FIXTURE_TEXT],
  ['a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
  ['CRLF line ends', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(FIXTURE, null, '\t')],
  ['reordered keys', JSON.stringify(FIXTURE, reverseKeys)],
])('a file with %s restores whole', async (name, text) => {
  expect(await restoreAndExport(text, await launchRuntime())).toEqual(
    FIXTURE.households[0],
  );
});

test('a copy shares no id with the original and leaves it unchanged', async () => {
  const runtime = await launchRuntime();
  const original = await restoreAndExport(FIXTURE_TEXT, runtime);
  const listIds = ({ id, appliances, programs, sessions }) => [
    id,
    ...[...appliances, ...programs, ...sessions].map(item => item.id),
  ];

  const copy = await restoreAndExport(FIXTURE_TEXT, runtime);

  expect(new Set([...listIds(original), ...listIds(copy)]).size).toBe(
    2 * listIds(original).length,
  );
  expect(await runtime.store.dispatch(exportHousehold(original.id))).toEqual(
    original,
  );
});

test('a backup holds no shared household and no link', async () => {
  const { platform, store } = await launchRuntime({
    data: {
      households: [
        buildHousehold(),
        buildHousehold({ id: 'shared', isShared: true }),
      ],
      appliances: [buildAppliance()],
      sessions: [buildSession({ shareId: 'secretShareId' })],
    },
  });

  await store.dispatch(createBackup());

  const [{ text }] = platform.device.savedFiles;
  expect(JSON.parse(text).households.map(({ id }) => id)).toEqual(['home']);
  expect(text).not.toContain('secretShareId');
});

test('the size limit of a backup counts UTF-8 bytes', () => {
  const households = [{ name: '洗'.repeat(17 * 1000 * 1000) }];

  expect(() => serializeBackup(households, START_MS)).toThrow(/tooLarge/);
});

test('a backup that a restore would refuse is not saved', async () => {
  const { platform, store } = await launchRuntime({
    data: { appliances: [buildAppliance()], sessions: buildOversizedMonth() },
  });

  await expect(store.dispatch(createBackup())).rejects.toMatchObject({
    reason: 'tooManySessions',
  });
  expect(platform.device.savedFiles).toEqual([]);
});

test('an export keeps only the later of two concurrent starts', async () => {
  const later = buildSession({ id: 'later', startedAt: START_MS + 1 });
  const { store } = await launchRuntime({
    data: {
      households: [buildHousehold({ isShared: true })],
      appliances: [buildAppliance()],
      sessions: [buildSession(), later],
    },
  });

  const { sessions } = await store.dispatch(exportHousehold('home'));

  expect(sessions).toEqual([later]);
});

describe('a restore that fails on a full disk', () => {
  const [household] = FIXTURE.households;
  const history = [0, 40].map(dayCount =>
    buildCompletedSession({
      id: `s${dayCount}`,
      householdId: household.id,
      startedAt: START_MS + dayCount * DAY_MS,
    }),
  );

  const restoreUntilFailure = async ({ platform, store }) => {
    platform.storage.hooks.beforeWrite = key =>
      key.endsWith(':2027-02') && Promise.reject(new Error('disk full'));
    await expect(
      store.dispatch(restoreHouseholds([{ ...household, sessions: history }])),
    ).rejects.toThrow('disk full');
  };

  test('frees the storage that it took', async () => {
    const runtime = await launchRuntime();

    await restoreUntilFailure(runtime);

    expect(await runtime.platform.storage.getAllKeys()).toEqual([
      'persist:root',
    ]);
  });

  test('keeps an archive whose root state was set aside', async () => {
    const runtime = await launchRuntime();
    const earlier = { ...history[0], id: 'earlier' };
    await runtime.archive.writeSessions(household.id, [earlier]);

    await restoreUntilFailure(runtime);

    expect(
      await runtime.archive.readMonth(household.id, '2027-01'),
    ).toContainEqual(earlier);
  });
});

test.each([
  ['an empty file', '', 'truncated'],
  ['plain text', 'Dear diary', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  [
    'two active sessions on one appliance',
    changeHousehold({
      sessions: [buildSession(), buildSession({ id: 'second' })],
    }),
    'damaged',
  ],
  [
    'a completed session without an end',
    changeHousehold({ sessions: [buildSession({ status: 'completed' })] }),
    'damaged',
  ],
  [
    'a program without its appliance',
    changeHousehold({ appliances: [], sessions: [] }),
    'damaged',
  ],
  [
    '3,001 sessions in one month',
    changeHousehold({ sessions: buildOversizedMonth() }),
    'tooManySessions',
  ],
])('rejects %s', async (name, text, reason) => {
  await expect(readText(text)).rejects.toMatchObject({ reason });
});
