import fs from 'fs';
import times from 'lodash/times';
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
    changeHousehold({
      sessions: times(3001, index =>
        buildCompletedSession({ id: `s${index}`, startedAt: START_MS }),
      ),
    }),
    'tooManySessions',
  ],
])('rejects %s', async (name, text, reason) => {
  await expect(readText(text)).rejects.toMatchObject({ reason });
});
