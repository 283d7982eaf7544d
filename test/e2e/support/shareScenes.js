import { reportOffline, signInAndClearSnackbar } from './accountSteps';
import {
  addFirstWasher,
  openPreview,
  openSessionOf,
  pressButtons,
  pressControl,
  startCountdown,
} from './preview';

const startAsNewUser = async page => {
  await signInAndClearSnackbar(page);
  await addFirstWasher(page);
  await startCountdown(page, 'Washer', 45);
};

const createLink = async page => {
  await startAsNewUser(page);
  await pressControl(page, 'Share link');
  await page.getByRole('img', { name: /QR code/ }).waitFor();
};

/** The states of sharing a session, by name. They need the emulators. */
export const SHARE_SCENES = {
  'share-signed-out': async page => {
    await openPreview(page, 'fixture=demo');
    await openSessionOf(page, 'Washer');
    await pressControl(page, 'Share link');
  },
  'share-offline': async page => {
    await startAsNewUser(page);
    await reportOffline(page);
    await pressControl(page, 'Share link');
  },
  'share-link': createLink,
  'session-link-live': async page => {
    await createLink(page);
    await pressControl(page, 'Back');
  },
  'session-link-revoking': async page => {
    await createLink(page);
    await pressControl(page, 'Back');
    await reportOffline(page);
    await pressButtons(page, 'Revoke link', 'Revoke');
  },
};
