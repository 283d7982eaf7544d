import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

const PASSWORD = 'timer-test';

const TEST_LOGINS = [
  { email: 'owner@example.test', displayName: 'Test Owner' },
  { email: 'member@example.test', displayName: 'Test Member' },
];

export const createTestLogins = async ({ projectId }) => {
  const auth = getAuth(initializeApp({ projectId }));
  for (const login of TEST_LOGINS) {
    await auth.createUser({
      ...login,
      password: PASSWORD,
      emailVerified: true,
    });
    console.log(`Test login: ${login.email}, password ${PASSWORD}`);
  }
};
