import fc from 'fast-check';
import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { fromDocumentFields } from '../../../models/documents';
import { isActive, isTerminal } from '../../../models/session';
import { saveAppliance } from '../../../services/applianceService';
import { deleteProgram, saveProgram } from '../../../services/programService';
import {
  adjustSessionDuration,
  cancelSession,
  deleteSession,
  finishSession,
  pauseSession,
  resumeSession,
} from '../../../services/sessionService';
import { startSession } from '../../../services/startService';
import { undoLastAction } from '../../../services/undoService';
import {
  selectActiveSession,
  selectAppliance,
  selectAppliances,
  selectCanDeleteSession,
  selectIsOwner,
  selectPrograms,
} from '../../../store/selectors';
import { selectPendingCount } from '../../../store/syncSelectors';
import { HOUR_MS } from '../../support/builders';
import { adminDb } from '../support/emulators';
import {
  addMember,
  listSessions,
  setUpHousehold,
  waitUntil,
  waitUntilSynced,
} from './support/clients';

const SEEDS = [1, 2, 3];
const STEP_COUNT = 150;
const CLOCK_OFFSETS_MS = [0, 3 * HOUR_MS, -26 * HOUR_MS];

const ACTION_WEIGHTS = {
  start: 8,
  pause: 2,
  resume: 2,
  adjust: 2,
  finish: 6,
  finishAndUndo: 1,
  cancel: 2,
  deleteRow: 2,
  editAppliance: 2,
  editPrograms: 2,
  toggleNetwork: 4,
  relaunch: 1,
  background: 1,
  waitForQueue: 8,
};

const stepArbitrary = fc.record({
  clientIndex: fc.constantFrom(0, 1, 2),
  applianceId: fc.constantFrom('washer', 'dryer'),
  number: fc.nat(1000),
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
});

/** Performs one step and records in `log` the sessions that users completed or deleted. */
const runStep = async ({ clients, householdId, log }, step) => {
  const { clientIndex, applianceId, number, action } = step;
  const client = clients[clientIndex];
  const { device } = client.platform;
  const sessionId = client.select(selectActiveSession, applianceId)?.id;
  const isOwner = client.select(selectIsOwner, householdId);

  /** Dispatches under the client's wrong clock, and returns the first result. */
  const dispatchAll = (...createActions) => {
    const nowMs = Date.now() + CLOCK_OFFSETS_MS[clientIndex];
    const clock = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
    const [result] = createActions.map(create => client.dispatch(create()));
    clock.mockRestore();
    client.endUndoPeriod();
    return result;
  };

  const actions = {
    start: () =>
      dispatchAll(() => startSession({ applianceId, durationMin: number + 1 })),
    pause: () => dispatchAll(() => pauseSession(sessionId)),
    resume: () => dispatchAll(() => resumeSession(sessionId)),
    adjust: () =>
      dispatchAll(() => adjustSessionDuration(sessionId, { deltaSec: 300 })),
    cancel: () => dispatchAll(() => cancelSession(sessionId)),
    finish: () =>
      dispatchAll(() => finishSession(sessionId)) &&
      log.completedIds.add(sessionId),
    finishAndUndo: () =>
      dispatchAll(() => finishSession(sessionId), undoLastAction),
    deleteRow: async () => {
      const rows = (await listSessions(client, householdId)).filter(
        row => isTerminal(row) && client.select(selectCanDeleteSession, row),
      );
      const row = sortBy(rows, 'createdAt')[number % rows.length];
      if (row) {
        dispatchAll(() => deleteSession(row));
        log.deletedIds.add(row.id);
      }
    },
    editAppliance: () => {
      const appliance = client.select(selectAppliance, applianceId);
      const name = `Appliance ${number}`;
      return (
        isOwner && dispatchAll(() => saveAppliance({ ...appliance, name }))
      );
    },
    editPrograms: () => {
      const program = client.select(selectPrograms, applianceId)[number % 2];
      const createAction = program
        ? () => deleteProgram(program.id)
        : () => saveProgram({ applianceId, name: 'Eco', durationMin: 90 });
      return isOwner && dispatchAll(createAction);
    },
    toggleNetwork: async () => {
      if (device.isConnected) {
        client.goOffline();
      } else {
        client.goOnline();
        await waitUntilSynced(householdId, client);
      }
    },
    relaunch: async () => {
      await client.relaunch();
      if (device.isConnected) {
        await waitUntilSynced(householdId, client);
      }
    },
    background: async () => {
      await device.setForeground(false);
      await client.runtime.flush();
      await device.setForeground(true);
    },
    waitForQueue: () =>
      device.isConnected &&
      waitUntil(() => client.select(selectPendingCount, householdId) === 0),
  };
  await actions[action]();
};

const readClientState = async (client, householdId) => {
  const appliances = client.select(selectAppliances, householdId);
  return {
    appliances: sortBy(appliances, 'id'),
    programs: sortBy(
      appliances.flatMap(({ id }) => client.select(selectPrograms, id)),
      'id',
    ),
    sessions: await listSessions(client, householdId),
  };
};

const readServerState = async householdId => {
  const readCollection = async collection => {
    const path = `households/${householdId}/${collection}`;
    const { docs } = await adminDb.collection(path).get();
    const entities = docs.map(document =>
      fromDocumentFields({
        collection,
        householdId,
        id: document.id,
        fields: document.data(),
      }),
    );
    return sortBy(entities, 'id').filter(({ status }) => status !== 'deleted');
  };
  return {
    appliances: await readCollection('appliances'),
    programs: await readCollection('programs'),
    sessions: await readCollection('sessions'),
  };
};

const getMaxActiveCount = ({ sessions }) =>
  Math.max(
    0,
    ...Object.values(countBy(sessions.filter(isActive), 'applianceId')),
  );

/** Resolves to the states of the server and the clients once they agree, or to the last ones read. */
const readSettledStates = async (clients, householdId) => {
  let states;
  await waitUntil(async () => {
    states = await Promise.all([
      readServerState(householdId),
      ...clients.map(client => readClientState(client, householdId)),
    ]);
    return (
      getMaxActiveCount(states[0]) <= 1 &&
      states.every(state => isEqual(state, states[0]))
    );
    // After a timeout, the test's assertions show the difference.
  }).catch(() => {});
  return states;
};

test.each(SEEDS)(
  'three clients converge after random actions with seed %d',
  async seed => {
    const { owner, member, householdId } = await setUpHousehold();
    const clients = [owner, member, await addMember(owner, householdId)];
    const log = { completedIds: new Set(), deletedIds: new Set() };

    const steps = fc.sample(fc.noBias(stepArbitrary), {
      seed,
      numRuns: STEP_COUNT,
    });
    for (const step of steps) {
      await runStep({ clients, householdId, log }, step);
    }
    for (const client of clients) {
      client.goOnline();
      await waitUntilSynced(householdId, client);
    }

    const [server, ...states] = await readSettledStates(clients, householdId);
    const expectedIds = [...log.completedIds].filter(
      id => !log.deletedIds.has(id),
    );
    const completed = server.sessions.filter(row => row.status === 'completed');
    expect(states).toEqual([server, server, server]);
    expect(getMaxActiveCount(server)).toBeLessThanOrEqual(1);
    expect(expectedIds).not.toEqual([]);
    expect(completed.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
    expect(server.sessions.filter(row => log.deletedIds.has(row.id))).toEqual(
      [],
    );
  },
  120000,
);
