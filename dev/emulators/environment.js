/** Returns the variables that point the Firebase CLI and the Admin SDK at the emulators only. */
export const buildEmulatorEnvironment = ({ projectId, host, ports }) => ({
  GCLOUD_PROJECT: projectId,
  FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  // Google's libraries otherwise probe the cloud metadata address for credentials.
  METADATA_SERVER_DETECTION: 'none',
});
