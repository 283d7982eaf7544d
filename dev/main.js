import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { createRuntime } from '../services/runtime';
import { createFakeNotifier } from '../test/fakes/fakeNotifier';
import { createBrowserPlatform } from './preview/browserPlatform';
import { FIXTURES } from './preview/fixtures';
import { showNotificationBanners } from './preview/notificationBanners';

const query = new URLSearchParams(window.location.search);

const openStorage = async fixtureName => {
  const storage = createAsyncStorage(fixtureName ?? 'app');
  if (fixtureName) {
    await storage.clear();
    await FIXTURES[fixtureName](storage);
  }
  return storage;
};

const startPreview = async () => {
  const fakeNotifier = createFakeNotifier({
    permissionStatus: query.get('permission') ?? 'granted',
  });
  const runtime = createRuntime(
    createBrowserPlatform({
      storage: await openStorage(query.get('fixture')),
      fakeNotifier,
    }),
  );
  runtime.i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  runtime.launch();
  window.fakeNotifier = fakeNotifier;
  showNotificationBanners(fakeNotifier);
  createRoot(document.getElementById('root')).render(<App runtime={runtime} />);
};

startPreview();
