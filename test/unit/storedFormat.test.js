import mapValues from 'lodash/mapValues';
import { loadAllSessions } from '../../services/historyService';
import { FORMAT_VERSION, STATE_KEY } from '../../store/storedState';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createFakeStorage } from '../fakes/fakeStorage';
import fixtureV1 from '../fixtures/storage-v1.json';
import { START_MS } from '../support/builders';
import { launchRuntime } from '../support/launchRuntime';

const launchOnFixture = fixture => {
  jest.useFakeTimers({ now: START_MS });
  const storage = createFakeStorage(
    mapValues(fixture, value => JSON.stringify(value)),
  );
  return launchRuntime({ platform: createFakePlatform({ storage }) });
};

test('the current format version has a fixture', () => {
  expect(fixtureV1[STATE_KEY]._persist.version).toBe(FORMAT_VERSION);
});

test('format version 1 opens with its whole root state', async () => {
  const { store } = await launchOnFixture(fixtureV1);

  expect(store.getState()).toMatchObject(fixtureV1[STATE_KEY]);
});

test('format version 1 opens with its archive, less the row that it deletes', async () => {
  const { store } = await launchOnFixture(fixtureV1);

  const sessions = await store.dispatch(loadAllSessions('home'));

  expect(sessions.filter(({ id }) => id.startsWith('history'))).toEqual([
    ...fixtureV1['archive:home:2026-12'],
    fixtureV1['archive:home:2027-01'][0],
  ]);
});
