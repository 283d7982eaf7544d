import { createFakeNotifier } from './fakeNotifier';
import { createFakeStorage } from './fakeStorage';
import { createFakeSystemIntegration } from './fakeSystemIntegration';

const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => Promise.all([...listeners].map(listener => listener(value))),
  };
};

/**
 * Returns a `platform` for createRuntime, plus `device`, with which a test acts
 * as the operating system. Pass the same one to a second runtime to relaunch.
 */
export const createFakePlatform = ({
  storage = createFakeStorage(),
  fakeNotifier = createFakeNotifier(),
  languageTags = ['en-US'],
  uses24HourClock = true,
  isForeground = true,
  isConnected = true,
  ...overrides
} = {}) => {
  const lifecycle = createEmitter();
  const connectivity = createEmitter();
  const deepLinks = createEmitter();

  const device = {
    isForeground,
    isConnected,
    locale: { languageTags, uses24HourClock, timeZone: 'Europe/Warsaw' },
    colorScheme: 'system',
    clipboardText: null,
    sharedMessages: [],
    savedFiles: [],
    // What the file picker returns next: { sizeBytes, readText }, or null for Cancel.
    pickedFile: null,
    setForeground: value => {
      device.isForeground = value;
      return lifecycle.emit();
    },
    setConnected: value => {
      device.isConnected = value;
      return connectivity.emit(value);
    },
    openUrl: deepLinks.emit,
  };

  return {
    device,
    fakeNotifier,
    storage,
    createNotifier: fakeNotifier.createNotifier,
    lifecycle: {
      isForeground: () => device.isForeground,
      subscribe: lifecycle.subscribe,
    },
    connectivity: {
      subscribe: listener => {
        listener(device.isConnected);
        return connectivity.subscribe(listener);
      },
    },
    deepLinks: { subscribe: deepLinks.subscribe },
    locale: { getLocale: () => device.locale },
    setColorScheme: theme => {
      device.colorScheme = theme;
    },
    triggerHaptic: () => {},
    copyText: text => {
      device.clipboardText = text;
    },
    shareMessage: async message => {
      device.sharedMessages.push(message);
    },
    files: {
      saveFile: async file => device.savedFiles.push(file) > 0,
      pickFile: async () => device.pickedFile,
    },
    DurationPicker: () => null,
    firebase: null,
    systemIntegration: createFakeSystemIntegration(),
    ...overrides,
  };
};
