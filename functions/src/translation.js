import { createI18n, loadLanguage } from '../../i18n';

const i18n = createI18n();

/** Resolves to the translate function of a supported language. It does not escape HTML. */
export const getTranslator = language => loadLanguage(i18n, language);
