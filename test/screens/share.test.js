import { screen } from '@testing-library/react-native';
import { buildShareContent } from '../../models/shareLink';
import { linkCreated } from '../../store/sharesSlice';
import { createFakePlatform } from '../fakes/fakePlatform';
import {
  buildAppliance,
  buildSession,
  DAY_MS,
  HOUR_MS,
  START_MS,
} from '../support/builders';
import {
  actAndSettle,
  advanceClock,
  openCard,
  press,
  renderApp,
} from '../support/renderApp';

const LINK_URL = 'https://example.test/sessionPage/link';

const appliance = buildAppliance();
const session = buildSession();

const openSession = async platform => {
  const runtime = await renderApp({
    data: { appliances: [appliance], sessions: [session] },
    platform,
  });
  await openCard('Washer');
  await press(/Open timer/);
  return runtime;
};

const openLinkedSession = async platform => {
  const runtime = await openSession(platform);
  const link = {
    sessionId: session.id,
    householdId: session.householdId,
    applianceId: appliance.id,
    shareId: 'link',
    url: LINK_URL,
    content: buildShareContent(session, appliance),
    sentAt: START_MS,
    isServerManaged: false,
  };
  await actAndSettle(() => runtime.store.dispatch(linkCreated(link)));
  return runtime;
};

test('a build without a Firebase project says that sharing is unavailable', async () => {
  await openSession();

  await press('Share link');

  expect(screen.getByText('Sharing is unavailable')).toBeOnTheScreen();
});

test('an existing link has a QR code and can be copied', async () => {
  const { platform } = await openLinkedSession();
  await press('Share link');

  await press('Copy link');

  expect(screen.getByLabelText('QR code of the link')).toBeOnTheScreen();
  expect(platform.device.clipboardText).toBe(LINK_URL);
});

test('a share sheet that fails to open is reported', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const shareMessage = () => Promise.reject(new Error('no activity found'));
  await openLinkedSession(createFakePlatform({ shareMessage }));
  await press('Share link');

  await press('Send link');

  expect(screen.getByText(/Copy the link instead/)).toBeOnTheScreen();
});

test('the Session screen stops showing a link when it expires', async () => {
  await openLinkedSession();
  await advanceClock(HOUR_MS + DAY_MS - 1000);
  expect(screen.getByText('Link is live')).toBeOnTheScreen();

  await advanceClock(1000);

  expect(screen.queryByText('Link is live')).toBeNull();
});

test('the link of a finished session can be revoked from its history row', async () => {
  await openLinkedSession();
  await press('Finish now');
  await press(/^Countdown, .*Completed/);

  await press('Revoke link');
  await press('Revoke');

  expect(screen.getByText(/^Revocation pending/)).toBeOnTheScreen();
});
