import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { readEmulatorConfig } from '../../../dev/emulators/config';
import { buildEmulatorEnvironment } from '../../../dev/emulators/environment';

// Tests share one set of emulators and stay apart by using ids of their own.

export const PASSWORD = 'test-password';

const WAIT_TIMEOUT_MS = 40000;
const POLL_INTERVAL_MS = 100;

export const emulatorConfig = readEmulatorConfig();
const { host, ports, projectId, functionsUrl, inboxUrl } = emulatorConfig;

// Before any SDK call, so that nothing can reach a real service.
Object.assign(process.env, buildEmulatorEnvironment(emulatorConfig));

const adminApp = initializeApp({ projectId }, 'tests');
export const adminAuth = getAuth(adminApp);
export const adminDb = getFirestore(adminApp);

export const createId = () => randomUUID();
export const createEmail = () => `${createId()}@example.test`;

const postJson = async (url, body, headers) => {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
};

/** Calls a method of the Auth REST API, such as 'signInWithCustomToken'. */
export const callAuth = (method, body) =>
  postJson(
    `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo-key`,
    { ...body, returnSecureToken: true },
  );

/** Resolves to { uid, email, password, idToken }. fields go to the Admin SDK's createUser. */
export const createUser = async fields => {
  const { uid, email } = await adminAuth.createUser({
    email: createEmail(),
    password: PASSWORD,
    emailVerified: true,
    ...fields,
  });
  const login = { email, password: PASSWORD };
  const { idToken } = await callAuth('signInWithPassword', login);
  return { uid, ...login, idToken };
};

/** Calls as `user`, or signed out for null. Rejects with an Error that has `status` and `reason`. */
export const callAs = async (user, name, data) => {
  const { result, error } = await postJson(
    `${functionsUrl}/${name}`,
    { data },
    user && { Authorization: `Bearer ${user.idToken}` },
  );
  if (error) {
    throw Object.assign(new Error(`${name}: ${error.message}`), {
      status: error.status,
      reason: error.details?.reason,
    });
  }
  return result;
};

/** Resolves to the mail sent to `email` as [{ to, text, code }], oldest first. */
export const readMail = async email =>
  (await fetch(`${inboxUrl}/?to=${encodeURIComponent(email)}`)).json();

export const readSignInCode = async email =>
  (await readMail(email)).at(-1).code;

/** Resolves to the first truthy result of `check`. */
export const waitUntil = async check => {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const result = await check();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`not true within ${WAIT_TIMEOUT_MS} ms: ${check}`);
};

const setTriggers = action =>
  fetch(`http://${host}:${ports.hub}/functions/${action}BackgroundTriggers`, {
    method: 'PUT',
  });

/** Affects every client of the emulators, so test files must run one at a time. */
export const runWithoutTriggers = async action => {
  await setTriggers('disable');
  try {
    return await action();
  } finally {
    await setTriggers('enable');
  }
};
