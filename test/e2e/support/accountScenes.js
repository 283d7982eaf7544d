import { parseInviteCode } from '../../../models/invite';
import {
  callAs,
  createEmail,
  createUser,
  PASSWORD,
} from '../../backend/support/emulators';
import {
  buildCurrentSession,
  createHousehold,
  saveEntity,
} from '../../backend/support/scenarios';
import {
  joinHousehold,
  openHousehold,
  openSignIn,
  reportOffline,
  returnHome,
  shareHousehold,
  signInAndClearSnackbar,
  signInAsNewUser,
  submitPassword,
} from './accountSteps';
import {
  getButton,
  openCard,
  openSessionOf,
  pressButtons,
  pressControl,
  startCountdown,
} from './preview';

const shareAsNewUser = async page => {
  await signInAndClearSnackbar(page);
  return shareHousehold(page);
};

const startTimerOffline = async page => {
  await shareAsNewUser(page);
  await returnHome(page);
  await reportOffline(page);
  await startCountdown(page, 'Washer', 45);
  await pressButtons(page, 'Back', 'Back');
};

/** Joins a household whose owner has started the washer. Resolves to { owner, member, householdId }. */
const joinAsMember = async page => {
  const owner = await createUser();
  const { householdId, appliance } = await createHousehold({ owner });
  await saveEntity('sessions', buildCurrentSession(appliance, owner));
  const { code } = await callAs(owner, 'createInvite', { householdId });
  const member = await signInAsNewUser(page);
  await joinHousehold(page, code);
  await getButton(page, 'Open the timer on Washer').waitFor();
  await page.getByText(/^You joined/).waitFor({ state: 'hidden' });
  return { owner, member, householdId };
};

/** The screens and states of accounts and shared households, by name. They need the emulators. */
export const ACCOUNT_SCENES = {
  'sign-in': page => openSignIn(page, ''),
  'sign-in-code': async page => {
    await openSignIn(page, createEmail());
    await pressControl(page, 'Email me a code');
    await page.getByLabel('6-digit code').waitFor();
  },
  'sign-in-password-error': async page => {
    await openSignIn(page, createEmail());
    await pressControl(page, 'Use a password instead');
    await submitPassword(page, PASSWORD, 'Sign in');
    await page.getByRole('alert').waitFor();
  },
  'sign-in-verify': async page => {
    await openSignIn(page, createEmail());
    await pressButtons(page, 'Use a password instead', 'Create account');
    await submitPassword(page, PASSWORD, 'Create account');
    await page.getByText('I opened the link').waitFor();
  },
  'household-join-error': async page => {
    await signInAndClearSnackbar(page);
    await joinHousehold(page, 'ACEF-3467');
    await page.getByRole('alert').waitFor();
  },
  'household-invite': async page => {
    const code = parseInviteCode(await shareAsNewUser(page));
    const member = await createUser();
    await callAs(member, 'joinHousehold', { code, displayName: 'Ben' });
    await page.getByText('Ben', { exact: true }).waitFor();
    await page.getByText('Copy', { exact: true }).waitFor();
  },
  'member-home': joinAsMember,
  'member-appliance': async page => {
    await joinAsMember(page);
    await openCard(page, 'Washer');
  },
  'member-session': async page => {
    await joinAsMember(page);
    await openSessionOf(page, 'Washer');
  },
  'member-household': async page => {
    await joinAsMember(page);
    await openHousehold(page);
  },
  'member-removed': async page => {
    const { owner, member, householdId } = await joinAsMember(page);
    await callAs(owner, 'removeMember', { householdId, memberId: member.uid });
    await page.getByText(/^You are no longer in/).waitFor();
  },
  'home-offline': startTimerOffline,
  'account-sign-out': async page => {
    await startTimerOffline(page);
    await pressControl(page, 'Settings', 'tab');
    await pressControl(page, 'Sign out');
  },
  'account-delete': async page => {
    await shareAsNewUser(page);
    await pressButtons(page, 'Back', 'Back', 'Delete account');
  },
};
