import { buildAppliance, buildSession } from '../support/builders';
import { launchRuntime, relaunchRuntime } from '../support/launchRuntime';

const launchWithSession = () =>
  launchRuntime({
    data: { appliances: [buildAppliance()], sessions: [buildSession()] },
  });

test('a session link selects the session and its appliance', async () => {
  const { platform, store } = await launchWithSession();

  await platform.device.openUrl('appliancetimer://session/session');

  expect(store.getState().ui).toMatchObject({
    selectedApplianceId: 'washer',
    openSessionId: 'session',
  });
});

test.each([
  'appliancetimer://appliance/unknown',
  'appliancetimer://appliance/constructor',
  'appliancetimer://appliance/__proto__',
  'appliancetimer://session/toString',
])('%s selects nothing and leaves the stored state readable', async url => {
  const runtime = await launchWithSession();

  await runtime.platform.device.openUrl(url);
  await runtime.flush();
  const relaunched = await relaunchRuntime(runtime);

  expect(relaunched.store.getState().device.launchStatus).toBe('ready');
  expect(runtime.store.getState().ui.selectedApplianceId).toBeNull();
});
