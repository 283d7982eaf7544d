import { expect, test } from '@playwright/test';
import { applyCancellation, applyPause } from '../../models/session';
import { callAs, createUser } from '../backend/support/emulators';
import { createLocalLink, updateLink } from '../backend/support/scenarios';
import { buildProgram, HOUR_MS, MINUTE_MS } from '../support/builders';

const RELOAD_INTERVAL_MS = 5 * MINUTE_MS;

let user;

test.use({ locale: 'en-GB', timezoneId: 'Asia/Tokyo' });

test.beforeAll(async () => {
  user = await createUser();
});

const formatTime = (timeMs, timeZone = 'Asia/Tokyo') =>
  new Date(timeMs).toLocaleTimeString('en-GB', {
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });

// Around midnight the page puts a weekday before the time, and may pad the hour.
const toTimePattern = (...parameters) =>
  new RegExp(formatTime(...parameters).replace(/^0/, ''));

/** Opens the page of a new 60-minute session under a clock that the test controls. */
const openLink = async (page, sessionFields, applianceFields) => {
  const link = await createLocalLink(user, sessionFields, applianceFields);
  await page.clock.install();
  await page.goto(link.url);
  return link;
};

test("shows the names, the time left and the finish in the viewer's time zone", async ({
  page,
}) => {
  const { session } = await openLink(page, { program: buildProgram() });

  await expect(page.getByRole('heading')).toHaveText('Washer');
  await expect(page.getByText('Cotton', { exact: true })).toBeVisible();
  await expect(page.getByRole('status')).toHaveText('Running');
  await expect(page.getByRole('timer')).toHaveText(/^59:/);
  await expect(page.getByText(/^Ends /)).toHaveText(
    toTimePattern(session.startedAt + HOUR_MS),
  );
});

test('makes one request, sets no cookie and breaks no content security policy', async ({
  page,
  context,
}) => {
  const urls = [];
  const messages = [];
  page.on('request', request => urls.push(request.url()));
  page.on('console', message => messages.push(message.text()));

  const { url } = await openLink(page);

  expect(urls).toEqual([url]);
  expect(messages).toEqual([]);
  expect(await context.cookies()).toEqual([]);
});

test('counts up for a Measure session', async ({ page }) => {
  await openLink(page, { durationMin: null });

  await page.clock.fastForward(2 * MINUTE_MS);

  await expect(page.getByRole('timer')).toHaveText(/^2:/);
});

test('reaches the finish without the server', async ({ page, context }) => {
  await openLink(page, { durationMin: 2 });
  await context.setOffline(true);

  await page.clock.fastForward(2 * MINUTE_MS);

  await expect(page.getByRole('timer')).toHaveText('Finished');
  await expect(page.getByRole('status')).toHaveText('Awaiting confirmation');
});

test("is right when the viewer's clock is three hours ahead", async ({
  page,
}) => {
  const { url } = await createLocalLink(user);
  await page.clock.install({ time: Date.now() + 3 * HOUR_MS });

  await page.goto(url);

  await expect(page.getByRole('timer')).toHaveText(/^59:/);
});

test('reloads its data when the tab becomes visible', async ({ page }) => {
  const link = await openLink(page);
  await updateLink(user, link, applyCancellation(link.session, Date.now()));

  await page.locator('body').dispatchEvent('visibilitychange');

  await expect(page.getByRole('status')).toHaveText('Cancelled');
});

test('keeps its data after a failed reload, says how old it is, and recovers', async ({
  page,
  context,
}) => {
  const link = await openLink(page);
  await updateLink(user, link, applyPause(link.session, Date.now()));
  await context.setOffline(true);

  await page.clock.fastForward(RELOAD_INTERVAL_MS);

  await expect(page.getByRole('alert')).toHaveText(/status as of .*\d:\d\d/);
  await expect(page.getByRole('timer')).toHaveText(/^54:/);

  await context.setOffline(false);

  await expect(page.getByRole('status')).toHaveText('Paused');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('stops showing the session at the first reload after a revocation', async ({
  page,
}) => {
  const { shareId } = await openLink(page);
  await callAs(user, 'revokeShare', { shareId });

  await page.clock.fastForward(RELOAD_INTERVAL_MS);

  await expect(page.getByRole('heading')).toHaveText(
    'This session is no longer shared',
  );
});

for (const javaScriptEnabled of [true, false]) {
  test.describe(`with javaScriptEnabled ${javaScriptEnabled}`, () => {
    test.use({ javaScriptEnabled, viewport: { width: 320, height: 568 } });

    test('shows markup in names as text', async ({ page }) => {
      const name = '<b>{{x}}</b> $t(a) & Co';
      const programName = '</script><!-- %TIME% $&';
      const { url } = await createLocalLink(user, { programName }, { name });

      await page.goto(url);

      await expect(page.getByRole('heading')).toHaveText(name);
      await expect(page.getByText(programName, { exact: true })).toBeVisible();
    });

    test('shows a correct finish time', async ({ page }) => {
      const { url, session } = await createLocalLink(user);

      await page.goto(url);

      const finishAt = session.startedAt + HOUR_MS;
      await expect(page.getByText(/^Ends /)).toHaveText(
        javaScriptEnabled
          ? toTimePattern(finishAt)
          : new RegExp(`${toTimePattern(finishAt, 'UTC').source} UTC$`),
      );
    });

    test('fits the longest name and time in 320 pixels', async ({ page }) => {
      const { url } = await createLocalLink(
        user,
        { durationMin: 1440 },
        { name: 'W'.repeat(40) },
      );

      await page.goto(url);

      await expect(page.getByRole('heading')).toBeInViewport({ ratio: 1 });
      await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
    });
  });
}
