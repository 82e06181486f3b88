// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resolveLanguage } from './resolve-language';
import { resources } from './resources';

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
