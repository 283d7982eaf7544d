import { expect, test } from '@playwright/test';
import { adminDb, createUser, waitUntil } from '../backend/support/emulators';
import {
  createHousehold,
  fetchLinkContent,
} from '../backend/support/scenarios';
import { MINUTE_MS } from '../support/builders';

const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).last().click();

const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();

const signIn = async (page, { email, password }) => {
  await press(page, 'Sign in');
  await press(page, 'Use a password instead');
  await page.getByLabel('Email address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, 'Sign in');
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
};

const addWasher = async page => {
  await press(page, 'Add your first appliance');
  await page.getByLabel('Name', { exact: true }).fill('Washer');
  await press(page, 'Save');
};

const startCountdown = async page => {
  await press(page, /^Washer, /);
  await page.getByRole('tab', { name: 'Countdown' }).click();
  await page.getByLabel('Hours', { exact: true }).fill('0');
  await page.getByLabel('Minutes', { exact: true }).fill('30');
  await press(page, 'Start');
};

const setUpLocalHousehold = async page => {
  await signIn(page, await createUser());
  await addWasher(page);
};

const setUpSharedHousehold = async page => {
  const owner = await createUser();
  const { householdId } = await createHousehold({ owner });
  await adminDb.doc(`households/${householdId}`).update({ name: 'Flat' });
  await signIn(page, owner);
  await press(page, /switch household/);
  await page.getByRole('radio', { name: /^Flat/ }).click();
};

/** Resolves to the URL that the system share sheet has received. */
const readSharedUrl = async page => {
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  const [message] = await page.evaluate(() => window.sharedMessages);
  return message.match(/http\S+/)[0];
};

const shareLink = async page => {
  await press(page, 'Share link');
  const url = await readSharedUrl(page);
  await press(page, 'Back');
  return url;
};

const revokeLink = async page => {
  await press(page, 'Revoke link');
  await press(page, 'Revoke');
};

const openSignedOut = async (browser, url) => {
  const viewer = await browser.newPage();
  await viewer.clock.install();
  await viewer.goto(url);
  return viewer;
};

test.beforeEach(({ page }) => page.goto('/'));

for (const [kind, setUpHousehold] of [
  ['local', setUpLocalHousehold],
  ['shared', setUpSharedHousehold],
]) {
  test.describe(`in a ${kind} household`, () => {
    let url, viewer;

    test.beforeEach(async ({ browser, page }) => {
      await setUpHousehold(page);
      await startCountdown(page);
      url = await shareLink(page);
      viewer = await openSignedOut(browser, url);
    });

    test.afterEach(() => viewer?.close());

    test('acceptance 8: the page shows the status without sign-in, and a pause within 5 minutes', async ({
      page,
    }) => {
      await expect(viewer.getByRole('heading')).toHaveText('Washer');
      await expect(viewer.getByRole('status')).toHaveText('Running');

      await press(page, 'Pause');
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
  await press(page, 'Use without account');
  await addWasher(page);
  await startCountdown(page);
  await press(page, 'Share link');
  await expect(getText(page, 'Sign in to share')).toBeVisible();

  await signIn(page, await createUser());
  await press(page, 'Create link');

  expect(await fetchLinkContent(await readSharedUrl(page))).toMatchObject({
    status: 'running',
  });
});

test.describe('signed in', () => {
  test.beforeEach(async ({ page }) => {
    await setUpLocalHousehold(page);
    await startCountdown(page);
  });

  test('offline, creating a link says that it needs a connection', async ({
    context,
    page,
  }) => {
    await context.setOffline(true);

    await press(page, 'Share link');

    await expect(page.getByText(/need a connection/)).toBeVisible();
  });

  test('a failed request is explained and can be repeated', async ({
    page,
  }) => {
    await page.route('**/createShare', route => route.abort());
    await press(page, 'Share link');
    await expect(page.getByText(/could not be reached/)).toBeVisible();

    await page.unrouteAll();
    await press(page, 'Create link');

    expect(await fetchLinkContent(await readSharedUrl(page))).not.toBeNull();
  });

  test('a revocation made offline shows as pending, and creates no new link once sent', async ({
    context,
    page,
  }) => {
    await press(page, 'Share link');
    const url = await readSharedUrl(page);
    await context.setOffline(true);

    await revokeLink(page);
    await expect(page.getByText(/^Revocation pending/).last()).toBeVisible();
    await context.setOffline(false);

    await expect(
      page.getByRole('button', { name: 'Create link' }),
    ).toBeEnabled();
    expect(await fetchLinkContent(url)).toBeNull();
  });
});
