import { createSelector } from '@reduxjs/toolkit';
import once from 'lodash/once';
import { createI18n } from '../i18n';
import { createFormatters } from '../i18n/formatters';
import { findLocale } from '../i18n/languages';
import { StoredDataError } from '../models/storedData';
import { createArchiveRepository } from '../repositories/archiveRepository';
import { createStore } from '../store';
import { deviceChanged } from '../store/deviceSlice';
import { createBackendLoader } from './backendService';
import { ensureHousehold } from './householdService';
import { getReminderContent } from './reminderContent';
import { handleReminderAction } from './reminderService';
import { handleDeepLink } from './selectionService';
import { createStateStorage } from './stateStorage';
import { startArchiveWorker } from './workers/archiveWorker';
import { startDeviceWorker } from './workers/deviceWorker';
import { startLanguageWorker } from './workers/languageWorker';
import { startReminderWorker } from './workers/reminderWorker';
import { startShareWorker } from './workers/shareWorker';
import { startStorageWorker } from './workers/storageWorker';
import { startSyncWorker } from './workers/syncWorker';
import { startSystemWorker } from './workers/systemWorker';

/** Started once the stored state is loaded. Each takes the runtime and returns { flush, stop }. */
const WORKER_STARTERS = [
  startReminderWorker,
  startArchiveWorker,
  startSyncWorker,
  startShareWorker,
  startSystemWorker,
];

const createFormattersSelector = i18n =>
  createSelector(
    [
      ({ device }) => device.language,
      ({ device }) => findLocale(device.language, device.languageTags),
      ({ device }) => device.uses24HourClock,
      // An Intl formatter keeps the time zone that it was created in.
      ({ device }) => device.timeZone,
    ],
    (language, locale, uses24HourClock) =>
      createFormatters({
        t: i18n.getFixedT(language),
        locale,
        uses24HourClock,
      }),
  );

/**
 * Builds everything that lives outside React, once per process. The runtime is
 * the thunks' extra argument, the workers' argument and the prop of App.
 */
export const createRuntime = platform => {
  const i18n = createI18n();
  const runtime = {
    platform,
    i18n,
    archive: createArchiveRepository(platform.storage),
    backend: createBackendLoader(platform.firebase),
    selectFormatters: createFormattersSelector(i18n),
    notifier: platform.createNotifier({
      getReminderContent: reminder => getReminderContent(runtime, reminder),
      onAction: event => handleReminderAction(runtime, event),
    }),
  };
  const stateStorage = createStateStorage({
    storage: platform.storage,
    onFailingChange: isSaveFailing =>
      store.dispatch(deviceChanged({ isSaveFailing })),
  });
  const store = createStore({ runtime, stateStorage });
  runtime.store = store;

  const workers = [startDeviceWorker(runtime)];
  const unsubscribeFromLinks = platform.deepLinks.subscribe(url =>
    handleDeepLink(runtime, url),
  );
  let launchPromise = null;

  // Started no earlier than it must be, so that a launch loads only the stored language.
  const getLanguageWorker = once(() => {
    workers.push(startLanguageWorker(runtime));
    return workers.at(-1);
  });

  const loadAndStart = async () => {
    store.dispatch(deviceChanged({ launchStatus: 'loading' }));
    try {
      await stateStorage.loadState();
    } catch (error) {
      if (!(error instanceof StoredDataError)) {
        throw error;
      }
      await getLanguageWorker().flush();
      store.dispatch(deviceChanged({ launchStatus: error.reason }));
      launchPromise = null;
      return false;
    }
    workers.push(await startStorageWorker(store, stateStorage));
    await getLanguageWorker().flush();
    store.dispatch(ensureHousehold());
    workers.push(...WORKER_STARTERS.map(startWorker => startWorker(runtime)));
    store.dispatch(deviceChanged({ launchStatus: 'ready' }));
    return true;
  };

  /** Resolves to whether the stored state is loaded. After a failure, the next call tries again. */
  runtime.launch = () => {
    launchPromise ??= loadAndStart();
    return launchPromise;
  };

  runtime.launchWithoutCorruptState = async () => {
    await stateStorage.quarantineState();
    return runtime.launch();
  };

  /** Resolves once the current state is in storage, and rejects if that write fails. */
  runtime.saveState = async () => {
    if (!(await stateStorage.flush())) {
      throw new Error('writing the root state to storage failed');
    }
  };

  /** Resolves once every worker has acted on the current state, and that is saved. */
  runtime.flush = async () => {
    await Promise.all(workers.map(worker => worker.flush()));
    await stateStorage.flush();
  };

  runtime.stop = () => {
    unsubscribeFromLinks();
    workers.forEach(worker => worker.stop());
  };

  return runtime;
};
