// The phone's entry point for the Firebase emulators; docs/sync.md says how to run it.
import { phonePlatform } from '../platform';
import { loadAuthPersistence } from '../platform/firebase';
import { registerApp } from '../registerApp';
import { getEmulatorConfig } from './emulators/config';

const { firebaseOptions, host, ports } = getEmulatorConfig();

registerApp({
  ...phonePlatform,
  firebase: {
    options: firebaseOptions,
    emulators: { host, ports },
    loadAuthPersistence,
  },
});
