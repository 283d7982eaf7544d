import { expect, test } from '@playwright/test';
import { adminDb, createUser, waitUntil } from '../backend/support/emulators';
import {
  createHousehold,
  fetchLinkContent,
} from '../backend/support/scenarios';
import { MINUTE_MS } from '../support/builders';
import { signInAsNewUser, signInWithPassword } from './support/accountSteps';
import {
  addFirstWasher,
  getButton,
  pressButtons,
  pressControl,
  startCountdown,
} from './support/preview';

const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();

const setUpLocalHousehold = async page => {
  await signInAsNewUser(page);
  await addFirstWasher(page);
};

const setUpSharedHousehold = async page => {
  const owner = await createUser();
  const { householdId } = await createHousehold({ owner });
  await adminDb.doc(`households/${householdId}`).update({ name: 'Flat' });
  await page.goto('/');
  await signInWithPassword(page, owner);
  await pressControl(page, /switch household/);
  await pressControl(page, /^Flat/, 'radio');
};

/** Resolves to the URL that the system share sheet has received. */
const readSharedUrl = async page => {
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  const [message] = await page.evaluate(() => window.sharedMessages);
  return message.match(/http\S+/)[0];
};

const shareLink = async page => {
  await pressControl(page, 'Share link');
  const url = await readSharedUrl(page);
  await pressControl(page, 'Back');
  return url;
};

const revokeLink = page => pressButtons(page, 'Revoke link', 'Revoke');

const openSignedOut = async (browser, url) => {
  const viewer = await browser.newPage();
  await viewer.clock.install();
  await viewer.goto(url);
  return viewer;
};

for (const [kind, setUpHousehold] of [
  ['local', setUpLocalHousehold],
  ['shared', setUpSharedHousehold],
]) {
  test.describe(`in a ${kind} household`, () => {
    let url, viewer;

    test.beforeEach(async ({ browser, page }) => {
      await setUpHousehold(page);
      await startCountdown(page, 'Washer', 30);
      url = await shareLink(page);
      viewer = await openSignedOut(browser, url);
    });

    test.afterEach(() => viewer?.close());

    test('acceptance 8: the page shows the status without sign-in, and a pause within 5 minutes', async ({
      page,
    }) => {
      await expect(viewer.getByRole('heading')).toHaveText('Washer');
      await expect(viewer.getByRole('status')).toHaveText('Running');

      await pressControl(page, 'Pause');
      await waitUntil(async () => (await fetchLinkContent(url)).pausedAt);
      await viewer.clock.fastForward(5 * MINUTE_MS);

      await expect(viewer.getByRole('status')).toHaveText('Paused');
    });

    test('acceptance 9: a revoked link is no longer shared', async ({
      page,
    }) => {
      await expect(getText(page, 'Link is live')).toBeVisible();

      await revokeLink(page);
      await expect(page.getByText(/Link is live|Revocation/)).toHaveCount(0);
      await viewer.reload();

      await expect(viewer.getByRole('heading')).toHaveText(
        'This session is no longer shared',
      );
    });
  });
}

test('signed out, sharing asks for sign-in and continues afterwards', async ({
  page,
}) => {
  await page.goto('/');
  await pressControl(page, 'Use without account');
  await addFirstWasher(page);
  await startCountdown(page, 'Washer', 30);
  await pressControl(page, 'Share link');
  await expect(getText(page, 'Sign in to share')).toBeVisible();

  await signInWithPassword(page, await createUser());
  await pressControl(page, 'Create link');

  expect(await fetchLinkContent(await readSharedUrl(page))).toMatchObject({
    status: 'running',
  });
});

test.describe('signed in', () => {
  test.beforeEach(async ({ page }) => {
    await setUpLocalHousehold(page);
    await startCountdown(page, 'Washer', 30);
  });

  test('offline, creating a link says that it needs a connection', async ({
    context,
    page,
  }) => {
    await context.setOffline(true);

    await pressControl(page, 'Share link');

    await expect(page.getByText(/need a connection/)).toBeVisible();
  });

  test('a failed request is explained and can be repeated', async ({
    page,
  }) => {
    await page.route('**/createShare', route => route.abort());
    await pressControl(page, 'Share link');
    await expect(page.getByText(/could not be reached/)).toBeVisible();

    await page.unrouteAll();
    await pressControl(page, 'Create link');

    expect(await fetchLinkContent(await readSharedUrl(page))).not.toBeNull();
  });

  test('a revocation made offline shows as pending, and creates no new link once sent', async ({
    context,
    page,
  }) => {
    await pressControl(page, 'Share link');
    const url = await readSharedUrl(page);
    await context.setOffline(true);

    await revokeLink(page);
    await expect(page.getByText(/^Revocation pending/).last()).toBeVisible();
    await context.setOffline(false);

    await expect(getButton(page, 'Create link')).toBeEnabled();
    expect(await fetchLinkContent(url)).toBeNull();
  });
});
