import type { Preferences } from '../preference-store';
import { resources, type Language } from './resources';

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
    return languageCode !== null && languageCode in resources;
}

/** Resolves the `system` preference to the first supported language of `deviceLocales`, or else English. */
export function resolveLanguage(
    preference: Preferences['language'],
    deviceLocales: readonly { languageCode: string | null }[]
): Language {
    if (preference !== 'system') return preference;
    return deviceLocales.map(locale => locale.languageCode).find(isSupportedLanguage) ?? 'en';
}
