import { loadLanguage } from '../../i18n';
import { findBestLanguage, LANGUAGE_CODES } from '../../i18n/languages';
import { deviceChanged } from '../../store/deviceSlice';
import { startStoreWorker } from './storeWorker';

const selectPreferredLanguage = ({ device, settings }) =>
  LANGUAGE_CODES.includes(settings.language)
    ? settings.language
    : findBestLanguage(device.languageTags);

const applyPreferredLanguage = async ({ i18n, store }) => {
  const language = selectPreferredLanguage(store.getState());
  if (language !== store.getState().device.language) {
    await loadLanguage(i18n, language);
    await i18n.changeLanguage(language);
    store.dispatch(deviceChanged({ language }));
  }
};

export const startLanguageWorker = runtime =>
  startStoreWorker({
    store: runtime.store,
    selectInputs: state => [selectPreferredLanguage(state)],
    reconcile: () => applyPreferredLanguage(runtime),
  });
