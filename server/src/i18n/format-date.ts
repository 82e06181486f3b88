import { DEFAULT_LANGUAGE_TAGS, type Language } from '@nookwell/contract';

/** For example "13 January 2027". */
export function formatLongDate(instant: Date | string, language: Language, timezone: string): string {
    return new Date(instant).toLocaleDateString(DEFAULT_LANGUAGE_TAGS[language], {
        dateStyle: 'long',
        timeZone: timezone,
    });
}
