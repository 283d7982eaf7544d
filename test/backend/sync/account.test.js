import { getErrorKey } from '../../../models/backendError';
import {
  confirmVerification,
  createAccount,
  deleteAccount,
  requestSignInCode,
  sendPasswordReset,
  signInWithCode,
  signInWithPassword,
  signOut,
} from '../../../services/accountService';
import { createHousehold } from '../../../services/householdService';
import { copyOwnedHouseholds } from '../../../services/localCopyService';
import { selectAccountStatus } from '../../../store/accountSelectors';
import {
  selectAppliances,
  selectHousehold,
  selectHouseholds,
} from '../../../store/selectors';
import { buildCompletedSession } from '../../support/builders';
import {
  adminAuth,
  createEmail,
  createUser,
  emulatorConfig,
  PASSWORD,
  readSignInCode,
} from '../support/emulators';
import {
  buildHouseholdData,
  launchClient,
  listSessions,
  setUpHousehold,
  setUpOwner,
  shareAsOwner,
  waitUntil,
  waitUntilSynced,
} from './support/clients';

/** Resolves to the links, each { requestType, oobLink }, that Firebase Auth would have mailed. */
const readAuthLinks = async email => {
  const { host, ports, projectId } = emulatorConfig;
  const response = await fetch(
    `http://${host}:${ports.auth}/emulator/v1/projects/${projectId}/oobCodes`,
  );
  return (await response.json()).oobCodes.filter(link => link.email === email);
};

describe('sign-in', () => {
  test('an emailed code signs in, also across a relaunch', async () => {
    const client = await launchClient();
    const email = createEmail();
    await client.dispatch(requestSignInCode(email));

    const code = await readSignInCode(email);
    await client.dispatch(signInWithCode({ email, code }));
    await client.relaunch();
    await waitUntil(() =>
      client.select(state => state.connection.serverStatus === 'online'),
    );

    expect(client.select(selectAccountStatus)).toBe('signedIn');
  });

  test('a wrong code leaves the app in local mode', async () => {
    const client = await launchClient();

    const errorKey = await client
      .dispatch(signInWithCode({ email: createEmail(), code: '000000' }))
      .catch(getErrorKey);

    expect(errorKey).toBe('backendErrors.invalidCode');
    expect(client.select(selectAccountStatus)).toBe('signedOut');
  });

  test('a wrong password leaves the app in local mode', async () => {
    const client = await launchClient();
    const { email } = await createUser();

    const errorKey = await client
      .dispatch(signInWithPassword({ email, password: 'wrong-password' }))
      .catch(getErrorKey);

    expect(errorKey).toBe('backendErrors.wrongPassword');
    expect(client.select(selectAccountStatus)).toBe('signedOut');
  });

  test('a new account can share only after its address is verified', async () => {
    const data = buildHouseholdData();
    const householdId = data.households[0].id;
    const client = await launchClient(data);
    const email = createEmail();
    await client.dispatch(createAccount({ email, password: PASSWORD }));
    await client.relaunch();
    expect(
      await client.dispatch(confirmVerification()).catch(getErrorKey),
    ).toBe('backendErrors.emailNotVerified');
    expect(client.select(selectAccountStatus)).toBe('unverified');

    await fetch((await readAuthLinks(email))[0].oobLink);
    await client.dispatch(confirmVerification());
    await shareAsOwner(client, householdId);
    await waitUntilSynced(householdId, client);

    expect(client.select(selectAccountStatus)).toBe('signedIn');
  });

  test('a password reset mails a link, and reveals nothing for an unknown address', async () => {
    const client = await launchClient();
    const { email } = await createUser();

    await client.dispatch(sendPasswordReset(email));

    expect(await readAuthLinks(email)).toMatchObject([
      { requestType: 'PASSWORD_RESET' },
    ]);
    await expect(
      client.dispatch(sendPasswordReset(createEmail())),
    ).resolves.toBeUndefined();
  });
});

describe('sign-out', () => {
  test('removes shared households, keeps local ones, and a new sign-in restores them', async () => {
    const { owner, householdId } = await setUpOwner([buildCompletedSession()]);
    const local = owner.dispatch(createHousehold('Cabin'));

    await owner.dispatch(signOut());
    expect(owner.select(selectHouseholds)).toEqual([local]);

    await owner.dispatch(signInWithPassword(owner.user));
    await waitUntilSynced(householdId, owner);
    expect(await listSessions(owner, householdId)).toHaveLength(1);
  });
});

test('account deletion deletes owned households and leaves the local copy', async () => {
  const { owner, member, householdId } = await setUpHousehold([
    buildCompletedSession(),
  ]);

  await owner.dispatch(copyOwnedHouseholds({ mustBeCurrent: true }));
  await owner.dispatch(deleteAccount());
  await waitUntil(() => !member.select(selectHousehold, householdId));

  const [copy, ...others] = owner.select(selectHouseholds);
  expect(others).toEqual([]);
  expect(copy).toMatchObject({ name: 'Home', isShared: false });
  expect(owner.select(selectAppliances, copy.id)).toHaveLength(2);
  expect(await listSessions(owner, copy.id)).toHaveLength(1);
  expect(owner.select(selectAccountStatus)).toBe('signedOut');
  expect(owner.getNotices()).toEqual([]);
  await expect(adminAuth.getUser(owner.user.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});
