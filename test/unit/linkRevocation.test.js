import { revokeLink } from '../../services/shareService';
import { selectLinkStatus } from '../../store/shareSelectors';
import { createFakeBackend, FAKE_USER } from '../fakes/fakeBackend';
import { createFakePlatform } from '../fakes/fakePlatform';
import { buildAppliance, buildSession } from '../support/builders';
import { launchRuntime } from '../support/launchRuntime';

jest.mock('../../repositories/backend', () => ({
  createBackend: async ({ backend }) => backend,
}));

const session = buildSession({ shareId: 'link' });

/** Resolves to the link's status after revokeShare has failed with `error`. */
const revokeWithError = async error => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  const backend = createFakeBackend({ userId: FAKE_USER.id });
  backend.server.functions.revokeShare = () => Promise.reject(error);
  const { flush, store } = await launchRuntime({
    data: {
      appliances: [buildAppliance()],
      sessions: [session],
      settings: { userId: FAKE_USER.id },
    },
    platform: createFakePlatform({ firebase: { backend } }),
  });
  store.dispatch(revokeLink(session));
  await flush();
  const state = store.getState();
  return selectLinkStatus(state, state.entities.sessions[session.id]);
};

test.each(['functions/permission-denied', 'functions/not-found'])(
  'a revocation stays pending after %s from a gateway',
  async code => {
    expect(await revokeWithError({ code })).toBe('revoking');
  },
);

test('a revocation that the function refuses is dropped', async () => {
  const error = {
    code: 'functions/permission-denied',
    details: { reason: 'notLinkOwner' },
  };

  expect(await revokeWithError(error)).toBe('none');
});
