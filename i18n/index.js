// Hermes has no Intl.PluralRules; without it i18next picks wrong plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { LANGUAGES } from './languages';

const NAMESPACE = 'translation';

export const createI18n = () => {
  const i18n = createInstance();
  i18n.init({
    resources: {},
    fallbackLng: false,
    initAsync: false,
    // React Native renders text literally. A caller that builds HTML escapes the result.
    interpolation: { escapeValue: false },
  });
  return i18n;
};

/** Adds the resources of language to i18n and returns its translate function. */
export const loadLanguage = async (i18n, language) => {
  if (!i18n.hasResourceBundle(language, NAMESPACE)) {
    const resources = await LANGUAGES[language].importResources();
    i18n.addResourceBundle(language, NAMESPACE, resources.default);
  }
  return i18n.getFixedT(language);
};
