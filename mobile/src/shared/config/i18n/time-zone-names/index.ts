import type { Language } from '../resources';
import de from './de.json';
import es from './es.json';

interface TimeZoneNames {
    /** By English name. Model-written. */
    cities: Record<string, string>;
    /** By ISO 3166-1 code. From Unicode CLDR 48, under the Unicode License v3. */
    countries: Record<string, string>;
}

/** The names that differ from the English ones. Hermes has no `Intl.DisplayNames` to supply them. */
export const TIME_ZONE_NAMES: Record<Language, TimeZoneNames> = { en: { cities: {}, countries: {} }, de, es };
