import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resolveLanguage } from './resolve-language';
import { resources } from './resources';

// Hermes has no Intl.PluralRules. i18next then uses `_one` for 1 and `_other` for the rest, which is right for en, de
// and es. A language with other plural forms needs a polyfill.
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    resources,
    lng: resolveLanguage('system', getLocales()),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
});
