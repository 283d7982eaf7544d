import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import { signInWithPassword } from '../../../../services/accountService';
import { loadAllSessions } from '../../../../services/historyService';
import {
  createInvite,
  joinHousehold,
  shareHousehold,
} from '../../../../services/memberService';
import { startSession } from '../../../../services/startService';
import { snackbarDismissed } from '../../../../store/noticesSlice';
import { selectSession } from '../../../../store/selectors';
import { selectSyncStatus } from '../../../../store/syncSelectors';
import { createFakePlatform } from '../../../fakes/fakePlatform';
import {
  buildAppliance,
  buildHousehold,
  buildProgram,
} from '../../../support/builders';
import { launchRuntime } from '../../../support/launchRuntime';
import {
  adminDb,
  createId,
  createUser,
  emulatorConfig,
  waitUntil as pollUntil,
} from '../../support/emulators';
import { startNetwork } from './network';

const FIRST_RECONNECT_DELAY_MS = 3000;

const launchedClients = [];

// The SDK and the retry loops log every failure that these tests inject.
setLogLevel('silent');
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() =>
  launchedClients.splice(0).forEach(({ network }) => network.stop()),
);

const reconnectOnlineClients = () =>
  launchedClients
    .filter(({ network }) => network.getMode() === 'open')
    .map(({ platform }) => platform.device)
    .filter(device => device.isConnected)
    .forEach(device => {
      device.setConnected(false);
      device.setConnected(true);
    });

/**
 * Resolves to the first truthy result of `check`. When a write commits while a
 * listener attaches, the emulator can drop it or corrupt the gRPC stream, after
 * which the SDK waits a minute (https://github.com/firebase/firebase-tools/issues/8654).
 * A long wait therefore makes the clients reconnect.
 */
export const waitUntil = check => {
  let timer;
  const scheduleReconnect = delayMs => {
    timer = setTimeout(() => {
      reconnectOnlineClients();
      scheduleReconnect(delayMs * 2);
    }, delayMs);
  };
  scheduleReconnect(FIRST_RECONNECT_DELAY_MS);
  return pollUntil(check).finally(() => clearTimeout(timer));
};

/** Launches the app, signed out, on a device of its own. `data` is that of seedStorage. */
export const launchClient = async data => {
  const network = await startNetwork();
  const platform = createFakePlatform({
    firebase: {
      options: emulatorConfig.firebaseOptions,
      emulators: network,
      // The SDK keeps credentials by app name, so they survive a relaunch.
      appName: createId(),
      loadAuthPersistence: async () => inMemoryPersistence,
    },
  });
  const client = {
    network,
    platform,
    runtime: await launchRuntime({ data, platform }),
    dispatch: action => client.runtime.store.dispatch(action),
    select: (selector, ...parameters) =>
      selector(client.runtime.store.getState(), ...parameters),
    getSession: id => client.select(selectSession, id),
    getNotices: () => client.select(state => state.sync.notices),
    endUndoPeriod: () => client.dispatch(snackbarDismissed()),
    goOffline: () => {
      platform.device.setConnected(false);
      network.setMode('stalled');
      network.resetFirestore();
    },
    goOnline: () => {
      network.setMode('open');
      platform.device.setConnected(true);
    },
    /** Kills the app once its state is saved. Requests in transit are lost. */
    kill: async () => {
      await client.runtime.saveState();
      client.runtime.stop();
      network.resetFirestore();
    },
    launch: async () => {
      client.runtime = await launchRuntime({ platform });
    },
    relaunch: () => client.kill().then(client.launch),
  };
  launchedClients.push(client);
  return client;
};

export const launchSignedInClient = async ({ data, user } = {}) => {
  const client = await launchClient(data);
  client.user = user ?? (await createUser());
  await client.dispatch(signInWithPassword(client.user));
  return client;
};

export const waitForStatus = (client, householdId, expectedStatus) =>
  waitUntil(
    () => client.select(selectSyncStatus, householdId) === expectedStatus,
  ).catch(() => {
    const { connection, sync } = client.runtime.store.getState();
    throw new Error(
      `sync status is not ${expectedStatus}: ${JSON.stringify({ connection, sync })}`,
    );
  });

export const waitUntilSynced = (householdId, ...clients) =>
  Promise.all(
    clients.map(client => waitForStatus(client, householdId, 'synced')),
  );

export const waitForSessionStatus = (sessionId, expectedStatus, ...clients) =>
  waitUntil(() =>
    clients.every(
      client => client.getSession(sessionId)?.status === expectedStatus,
    ),
  );

/** Returns data for seedStorage: a household with a washer, its program "cotton", and a dryer. */
export const buildHouseholdData = (sessions = []) => {
  const householdId = createId();
  return {
    households: [buildHousehold({ id: householdId })],
    appliances: [
      buildAppliance({ householdId }),
      buildAppliance({ householdId, id: 'dryer', name: 'Dryer', sortOrder: 1 }),
    ],
    programs: [buildProgram({ householdId })],
    sessions: sessions.map(session => ({ ...session, householdId })),
  };
};

/** Resolves to { owner, householdId } for a signed-in user whose household is still local. */
export const setUpLocalHousehold = async sessions => {
  const data = buildHouseholdData(sessions);
  const owner = await launchSignedInClient({ data });
  return { owner, householdId: data.households[0].id, data };
};

export const shareAsOwner = (owner, householdId) =>
  owner.dispatch(shareHousehold({ householdId, displayName: 'Ana' }));

export const addMember = async (owner, householdId, data) => {
  const member = await launchSignedInClient({ data });
  const { code } = await owner.dispatch(createInvite(householdId));
  await member.dispatch(joinHousehold({ code, displayName: 'Ben' }));
  await waitUntilSynced(householdId, member);
  return member;
};

/** Resolves to { owner, householdId } once the household is uploaded. */
export const setUpOwner = async sessions => {
  const result = await setUpLocalHousehold(sessions);
  await shareAsOwner(result.owner, result.householdId);
  await waitUntilSynced(result.householdId, result.owner);
  return result;
};

/** Resolves to { owner, member, householdId } once both are synchronized. */
export const setUpHousehold = async sessions => {
  const result = await setUpOwner(sessions);
  const member = await addMember(result.owner, result.householdId);
  return { ...result, member };
};

/** Starts a 60-minute countdown on the washer, unless `fields` say otherwise. */
export const startWasher = (client, fields) =>
  client.dispatch(
    startSession({ applianceId: 'washer', durationMin: 60, ...fields }),
  );

/** Resolves to the household's sessions in the store and the archive, by id. */
export const listSessions = async (client, householdId) =>
  sortBy(await client.dispatch(loadAllSessions(householdId)), 'id');

export const getServerReference = (householdId, path) =>
  adminDb.doc(`households/${householdId}/${path}`);

/** Resolves to the fields of a document below the household, or undefined. */
export const readServer = async (householdId, path) =>
  (await getServerReference(householdId, path).get()).data();

export const readServerSession = (householdId, sessionId) =>
  readServer(householdId, `sessions/${sessionId}`);
