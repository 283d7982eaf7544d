import { startSession } from '../../services/startService';
import { selectActiveSession } from '../../store/selectors';
import { buildAppliance } from '../support/builders';
import { launchRuntime, relaunchRuntime } from '../support/launchRuntime';

test('keeps a started session across a relaunch', async () => {
  const runtime = await launchRuntime({
    data: { appliances: [buildAppliance()] },
  });
  const session = runtime.store.dispatch(
    startSession({ applianceId: 'washer', durationMin: 20 }),
  );
  await runtime.flush();

  const { store } = await relaunchRuntime(runtime);

  expect(selectActiveSession(store.getState(), 'washer')).toEqual(session);
});
