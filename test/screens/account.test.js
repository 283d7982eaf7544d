import { screen } from '@testing-library/react-native';
import { BackendError } from '../../models/backendError';
import { createBackend } from '../../repositories/backend';
import { REQUEST_TIMEOUT_MS } from '../../repositories/request';
import { createHousehold } from '../../services/householdService';
import { createLink } from '../../services/shareService';
import { startSession } from '../../services/startService';
import { STALL_TIMEOUT_MS } from '../../services/sync/queueSender';
import { selectHouseholds } from '../../store/selectors';
import { noticeAdded } from '../../store/syncSlice';
import {
  createFakeBackend,
  FAKE_PASSWORD,
  FAKE_USER,
} from '../fakes/fakeBackend';
import { createFakePlatform } from '../fakes/fakePlatform';
import {
  buildAppliance,
  buildHousehold,
  buildSession,
  HOUR_MS,
  START_MS,
} from '../support/builders';
import {
  actAndSettle,
  advanceClock,
  openTab,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

jest.mock('../../repositories/backend', () => ({ createBackend: jest.fn() }));

const SHARED_HOUSEHOLD = buildHousehold({
  isShared: true,
  ownerId: 'ana',
  memberIds: ['ana', 'ben'],
  memberNames: { ana: 'Ana', ben: 'Ben' },
});
const INVITE = { code: 'ACEF3467', expiresAt: START_MS + 24 * HOUR_MS };

const rejectWith = (code, reason) => () =>
  Promise.reject(new BackendError(code, { details: { reason } }));

const renderWithBackend = async ({
  data,
  credentialUserId,
  functions,
} = {}) => {
  const backend = createFakeBackend({ userId: credentialUserId });
  Object.assign(backend.server.functions, functions);
  createBackend.mockResolvedValue(backend);
  const platform = createFakePlatform({ firebase: {} });
  const { store } = await renderApp({ data, platform });
  return { store, device: platform.device, server: backend.server };
};

const renderSignedIn = ({
  userId = 'ana',
  household = SHARED_HOUSEHOLD,
  sessions,
  ...options
} = {}) =>
  renderWithBackend({
    data: {
      households: [household],
      appliances: [buildAppliance()],
      sessions,
      settings: { userId },
    },
    credentialUserId: userId,
    ...options,
  });

const openSignIn = async options => {
  const result = await renderWithBackend({ data: null, ...options });
  await press('Sign in');
  await typeText('Email address', ` ${FAKE_USER.email.toUpperCase()} `);
  return result;
};

const openHouseholds = async () => {
  await openTab('Settings');
  await press(/^Households/);
};

const openHousehold = async () => {
  await openHouseholds();
  await press(/^Home, Current/);
};

const startWasher = store =>
  actAndSettle(() =>
    store.dispatch(startSession({ applianceId: 'washer', durationMin: 20 })),
  );

const passTime = durationMs =>
  actAndSettle(() => jest.advanceTimersByTimeAsync(durationMs));

describe('sign-in', () => {
  test('an emailed code, typed with a space, leads from Welcome to Home', async () => {
    await openSignIn({
      functions: {
        requestSignInCode: async () => null,
        issueToken: ({ email, code }) =>
          email === FAKE_USER.email && code === '123456'
            ? Promise.resolve({ token: 'token' })
            : rejectWith('permission-denied', 'invalidCode')(),
      },
    });

    await press('Email me a code');
    await typeText('6-digit code', '123 456');
    await press('Sign in');

    expect(screen.getByText('Signed in as ana@example.test')).toBeVisible();
    expect(screen.getByText('Add your first appliance')).toBeVisible();
  });

  test('a malformed address is kept and explained', async () => {
    await openSignIn();

    await typeText('Email address', 'ana@');
    await press('Email me a code');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter an email/);
    expect(screen.getByDisplayValue('ana@')).toBeVisible();
  });

  test('a hanging server shows a spinner, then an error', async () => {
    await openSignIn();

    await press('Email me a code');
    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeBusy();
    await passTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be reached/);
    expect(
      screen.getByRole('button', { name: 'Email me a code' }),
    ).toBeEnabled();
  });

  test('a wrong password is explained', async () => {
    await openSignIn();

    await press('Use a password instead');
    await typeText('Password', 'wrong');
    await press('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/is not right/);
  });

  test('a new account continues when the user returns from the verification link', async () => {
    const { device, server } = await openSignIn();
    await press('Use a password instead');
    await press('Create account');
    await typeText('Password', FAKE_PASSWORD);
    await press('Create account');
    await press('I opened the link');
    expect(screen.getByRole('alert')).toHaveTextContent(/not verified yet/);

    await actAndSettle(() => device.setForeground(false));
    server.isVerified = true;
    await actAndSettle(() => device.setForeground(true));

    expect(screen.getByText('Add your first appliance')).toBeVisible();
  });
});

describe('households', () => {
  test('a build without Firebase says that sharing is unavailable', async () => {
    await renderApp();

    await openHousehold();

    expect(screen.getByText(/^Sharing is not available/)).toBeVisible();
  });

  test('"Sign in to share" returns to the household after signing in', async () => {
    await renderWithBackend();
    await openHousehold();

    await press('Sign in to share');
    await press('Use a password instead');
    await typeText('Email address', FAKE_USER.email);
    await typeText('Password', FAKE_PASSWORD);
    await press('Sign in');

    expect(screen.getByText('Share household')).toBeVisible();
  });

  test('the owner copies and shares the invite code', async () => {
    const { device } = await renderSignedIn({
      functions: { getInvite: async () => INVITE },
    });
    await openHousehold();

    await press('Copy');
    await press('Share');

    expect(screen.getByText('Valid until tomorrow 14:00')).toBeVisible();
    expect(device.clipboardText).toBe('ACEF-3467');
    expect(device.sharedMessages).toEqual([expect.stringMatching(/ACEF-3467/)]);
  });

  test('an expired invite gives way to a new one', async () => {
    await renderSignedIn({ functions: { getInvite: async () => INVITE } });
    await openHousehold();

    await advanceClock(24 * HOUR_MS);

    expect(screen.getByText('Create invite code')).toBeVisible();
  });

  test('a member can only leave', async () => {
    await renderSignedIn({ userId: 'ben' });

    await openHousehold();

    expect(screen.getByText('Ana')).toBeVisible();
    expect(screen.getByText('Leave household')).toBeVisible();
    expect(
      screen.queryByRole('button', { name: /Rename|Delete|Remove|invite/ }),
    ).toBeNull();
  });

  test('a failed deletion keeps the household and says why', async () => {
    const { store } = await renderSignedIn({
      functions: { deleteHousehold: rejectWith('unavailable') },
    });
    await openHousehold();

    await press('Delete household');
    await press('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be reached/);
    expect(selectHouseholds(store.getState())).toEqual([SHARED_HOUSEHOLD]);
  });

  test('a refused invite code is kept and explained', async () => {
    await renderSignedIn({
      functions: { joinHousehold: rejectWith('not-found', 'invalidInvite') },
    });
    await openHouseholds();
    await press('Join a household');

    await typeText('Invite code', 'acef 3467');
    await press('Join');

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
    expect(screen.getByDisplayValue('acef 3467')).toBeVisible();
  });
});

describe('synchronization state', () => {
  test('Home counts the changes that wait while offline', async () => {
    const { store, device } = await renderSignedIn();

    await actAndSettle(() => device.setConnected(false));
    await startWasher(store);

    expect(screen.getByText(/^Offline. 1 change is waiting/)).toBeVisible();
  });

  test('a server that never answers is shown as offline', async () => {
    await renderSignedIn();

    await passTime(STALL_TIMEOUT_MS);

    expect(screen.getByText(/^Offline\./)).toBeVisible();
  });

  test('an expired credential is shown until the user signs in again', async () => {
    await renderSignedIn({ credentialUserId: null });
    expect(screen.getByText(/^Your sign-in has expired/)).toBeVisible();

    await press('Sign in');
    await press('Use a password instead');
    await typeText('Email address', FAKE_USER.email);
    await typeText('Password', FAKE_PASSWORD);
    await press('Sign in');

    expect(screen.queryByText(/^Your sign-in has expired/)).toBeNull();
  });

  test('a notice stays until it is acknowledged', async () => {
    const { store } = await renderSignedIn();

    await actAndSettle(() =>
      store.dispatch(noticeAdded({ kind: 'removed', name: 'Cabin' })),
    );
    expect(screen.getByText('You are no longer in Cabin')).toBeVisible();
    await press('OK');

    expect(screen.queryByText('You are no longer in Cabin')).toBeNull();
  });
});

test('the switcher tells a shared household from a local one of the same name', async () => {
  const { store } = await renderSignedIn();
  await actAndSettle(() => store.dispatch(createHousehold('Home')));

  await press(/switch household/);

  expect(screen.getByRole('radio', { checked: false })).toHaveAccessibleName(
    'Home, Shared',
  );
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Home',
  );
});

describe('leaving the account', () => {
  test('sign-out warns of unsent changes and can keep a local copy', async () => {
    const { store } = await renderSignedIn();
    await startWasher(store);
    await openTab('Settings');

    await press('Sign out');
    expect(screen.getByText(/^1 change has not been synced/)).toBeVisible();
    await press('Keep a local copy', 'switch');
    await press('Sign out');

    const [copy, ...others] = selectHouseholds(store.getState());
    expect(others).toEqual([]);
    expect(copy.isShared).toBe(false);
    expect(Object.values(store.getState().entities.sessions)).toMatchObject([
      { householdId: copy.id, status: 'running' },
    ]);
  });

  test('sign-out warns when it cannot revoke the links', async () => {
    const { store, device } = await renderSignedIn({
      household: buildHousehold(),
      sessions: [buildSession()],
      functions: { createShare: async () => ({ shareId: 'id', url: 'url' }) },
    });
    await actAndSettle(() => store.dispatch(createLink('session')));
    await actAndSettle(() => device.setConnected(false));
    await openTab('Settings');

    await press('Sign out');
    await press('Sign out');
    expect(screen.getByText(/could not be turned off/)).toBeVisible();
    await press('Sign out anyway');

    expect(store.getState().settings.userId).toBeNull();
  });

  test('account deletion waits for a complete household before copying it', async () => {
    const { store } = await renderSignedIn({
      functions: { deleteAccount: async () => null },
    });
    await openTab('Settings');

    await press('Delete account');
    await press('Delete account');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be reached/);
    expect(store.getState().settings.userId).toBe('ana');
  });
});
