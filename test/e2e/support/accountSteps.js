import { createUser, readSignInCode } from '../../backend/support/emulators';
import {
  addFirstWasher,
  fillField,
  pressButtons,
  pressControl,
} from './preview';

// These run on the real clock, which tokens and invites are checked against.

export const openHouseholds = async page => {
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Households/);
};

export const openHousehold = async page => {
  await openHouseholds(page);
  await pressControl(page, /, Current/);
};

/** Goes from the household screen to Home. */
export const returnHome = async page => {
  await pressButtons(page, 'Back', 'Back');
  await pressControl(page, 'Home', 'tab');
};

export const openSignIn = async (page, email) => {
  await page.goto('/');
  await pressControl(page, 'Sign in');
  await fillField(page, 'Email address', email);
};

export const submitPassword = async (page, password, buttonName) => {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressControl(page, buttonName);
};

export const signInWithCode = async (page, email) => {
  await openSignIn(page, email);
  await pressControl(page, 'Email me a code');
  await page.getByLabel('6-digit code').waitFor();
  await fillField(page, '6-digit code', await readSignInCode(email));
  await pressControl(page, 'Sign in');
};

/** Starts from any screen with a Sign in button. */
export const signInWithPassword = async (page, { email, password }) => {
  await pressButtons(page, 'Sign in', 'Use a password instead');
  await fillField(page, 'Email address', email);
  await submitPassword(page, password, 'Sign in');
  await page.getByText(`Signed in as ${email}`).waitFor();
};

/** Opens the preview, signs a new user in, and resolves to that user. */
export const signInAsNewUser = async page => {
  const user = await createUser();
  await page.goto('/');
  await signInWithPassword(page, user);
  return user;
};

/** From the empty Home, shares it as Ana with a washer. Stays on the household and resolves to its invite code. */
export const shareHousehold = async page => {
  await addFirstWasher(page);
  await openHousehold(page);
  await pressControl(page, 'Share household');
  await fillField(page, 'Your name', 'Ana');
  await pressButtons(page, 'Share', 'Create invite code');
  return page.getByText(/^\w{4}-\w{4}$/).textContent();
};

export const joinHousehold = async (page, code) => {
  await openHouseholds(page);
  await pressControl(page, 'Join a household');
  await fillField(page, 'Invite code', code);
  await fillField(page, 'Your name', 'Ben');
  await pressControl(page, 'Join');
};

export const signInAndClearSnackbar = async page => {
  await signInAsNewUser(page);
  await page.getByText(/^Signed in as/).waitFor({ state: 'hidden' });
};

/** Only tells the app, since a browser that is really offline cannot load another language. */
export const reportOffline = page =>
  page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    window.dispatchEvent(new Event('offline'));
  });
