export const DEFAULT_LANGUAGE = 'en';

/** Each language is imported on first use, so a launch evaluates only one. */
export const LANGUAGES = {
  en: { nativeName: 'English', importResources: () => import('./locales/en') },
  de: { nativeName: 'Deutsch', importResources: () => import('./locales/de') },
  es: { nativeName: 'Español', importResources: () => import('./locales/es') },
  fr: { nativeName: 'Français', importResources: () => import('./locales/fr') },
  it: { nativeName: 'Italiano', importResources: () => import('./locales/it') },
  pl: { nativeName: 'Polski', importResources: () => import('./locales/pl') },
  ro: { nativeName: 'Română', importResources: () => import('./locales/ro') },
  hi: { nativeName: 'हिन्दी', importResources: () => import('./locales/hi') },
  ja: { nativeName: '日本語', importResources: () => import('./locales/ja') },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

const getLanguageCode = languageTag => languageTag.split('-')[0].toLowerCase();

/** Returns the first supported language among languageTags, such as ['pt-BR', 'es-MX']. */
export const findBestLanguage = languageTags =>
  languageTags
    .map(getLanguageCode)
    .find(code => LANGUAGE_CODES.includes(code)) ?? DEFAULT_LANGUAGE;

/** Returns the regional variant of language among languageTags, which decides date formats. */
export const findLocale = (language, languageTags) =>
  languageTags.find(tag => getLanguageCode(tag) === language) ?? language;
