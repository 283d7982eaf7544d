import { getEmulatorConfig } from './emulators/config';

const { firebaseOptions, host, ports } = getEmulatorConfig(
  Number(import.meta.env.EMULATOR_PORT_OFFSET ?? 0),
);

export const previewFirebase = {
  options: firebaseOptions,
  emulators: { host, ports },
  loadAuthPersistence: async () =>
    (await import('firebase/auth')).indexedDBLocalPersistence,
};
