import type { Language } from '@nookwell/contract';

const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE', es: 'es-ES' };

/** For example "13 January 2027". */
export function formatLongDate(instant: Date | string, language: Language, timezone: string): string {
    return new Date(instant).toLocaleDateString(LOCALES[language], { dateStyle: 'long', timeZone: timezone });
}
