import { createFakePlatform } from '../fakes/fakePlatform';
import { buildAppliance } from '../support/builders';
import {
  goBackToTabs,
  openTab,
  press,
  renderApp,
  startCountdown,
} from '../support/renderApp';

const mockEvaluatedModules = [];
const mockRecordEvaluation = name => {
  mockEvaluatedModules.push(name);
  return {};
};
jest.mock('firebase/app', () => mockRecordEvaluation('app'));
jest.mock('firebase/auth', () => mockRecordEvaluation('auth'));
jest.mock('firebase/firestore', () => mockRecordEvaluation('firestore'));
jest.mock('firebase/functions', () => mockRecordEvaluation('functions'));

test('a signed-out user evaluates no Firebase module until a request needs one', async () => {
  const firebase = { loadAuthPersistence: () => new Promise(() => {}) };
  const runtime = await renderApp({
    data: { appliances: [buildAppliance()] },
    platform: createFakePlatform({ firebase }),
  });

  await startCountdown(20);
  await goBackToTabs();
  await openTab('Settings');
  await press(/^Sign in/);
  expect(mockEvaluatedModules).toEqual([]);

  runtime.backend.load();
  await press('Back');
  expect(mockEvaluatedModules).toContain('app');
});
