// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import commonStrings from './common.json';

/** Each feature's strings are a namespace. Their `errors` sections form the "errors" namespace. */
export function initializeTranslations(features) {
  const namespaces = { common: commonStrings, errors: { ...commonStrings.errors } };
  for (const { name, strings = {} } of features) {
    namespaces[name] = strings;
    Object.assign(namespaces.errors, strings.errors);
  }

  i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: namespaces },
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so they need no HTML escaping.
    interpolation: { escapeValue: false },
  });
}
