import { createFakeSystemIntegration } from '../../test/fakes/fakeSystemIntegration';
import { previewFirebase } from '../firebasePreview';
import DurationPicker from './DurationPicker';

const subscribeToEvents = (target, eventNames, listener) => {
  eventNames.forEach(name => target.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => target.removeEventListener(name, listener));
};

const files = {
  saveFile: async ({ name, text }) => {
    const href = URL.createObjectURL(new Blob([text]));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    return true;
  },
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ sizeBytes: file.size, readText: () => file.text() });
      };
      input.click();
    }),
};

const getLocale = () => {
  const { hour12, timeZone } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTags: [...navigator.languages],
    uses24HourClock: !hour12,
    timeZone,
    fontScale: Number(document.documentElement.dataset.fontScale ?? 1),
  };
};

/** The browser's stand-in for each entry of platform/index.js. */
export const createBrowserPlatform = ({ storage, fakeNotifier }) => ({
  storage,
  createNotifier: fakeNotifier.createNotifier,
  lifecycle: {
    isForeground: () => !document.hidden,
    subscribe: listener =>
      subscribeToEvents(
        window,
        ['visibilitychange', 'languagechange'],
        listener,
      ),
  },
  connectivity: {
    subscribe: listener => {
      const reportConnection = () => listener(navigator.onLine);
      reportConnection();
      return subscribeToEvents(window, ['online', 'offline'], reportConnection);
    },
  },
  deepLinks: { subscribe: () => () => {} },
  locale: { getLocale },
  files,
  firebase: previewFirebase,
  systemIntegration: createFakeSystemIntegration(),
  DurationPicker,
  setColorScheme: theme => {
    document.documentElement.style.colorScheme =
      theme === 'system' ? 'light dark' : theme;
  },
  triggerHaptic: () => {},
  copyText: text => navigator.clipboard.writeText(text),
  shareMessage: async message => {
    window.sharedMessages = [...(window.sharedMessages ?? []), message];
    console.info(`Share sheet: ${message}`);
  },
});
