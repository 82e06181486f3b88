import type { Language } from '@shared/config/i18n/resources';
import { CITY_NAMES } from '@shared/config/i18n/time-zone-names';
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import { getCountryName } from './countries';
import { matchesSearchText, sortSearchResults } from './search-text';

type TimeZone = (typeof rawTimeZones)[number];

function translateCity(city: string, language: Language): string {
    return CITY_NAMES[language][city] ?? city;
}

/** `America/New_York` becomes `New York`, or `Nueva York` in Spanish. */
export function getTimeZoneCity(name: string, language: Language): string {
    return translateCity(name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' '), language);
}

function isTimeZoneSupported(name: string): boolean {
    try {
        new Intl.DateTimeFormat('en', { timeZone: name }).format();
        return true;
    } catch {
        return false;
    }
}

/**
 * Hermes takes its time zones from the operating system, where `Europe/Kyiv` may still be `Europe/Kiev`. Returns `name`
 * if the phone supports it, or else a supported zone with the same rules, or else `null`.
 */
export function findSupportedTimeZone(name: string): string | null {
    if (isTimeZoneSupported(name)) return name;
    const aliases = rawTimeZones.find(zone => zone.group.includes(name))?.group ?? [];
    return aliases.find(isTimeZoneSupported) ?? null;
}

/** The ISO 3166-1 code, or `undefined` for a zone without a country, such as `UTC`. */
export function getTimeZoneCountryCode(name: string): string | undefined {
    const timeZone =
        rawTimeZones.find(zone => zone.name === name) ?? rawTimeZones.find(zone => zone.group.includes(name));
    return timeZone?.countryCode;
}

export function getTimeZoneCountry(name: string, language: Language): string | undefined {
    const countryCode = getTimeZoneCountryCode(name);
    return countryCode && getCountryName(countryCode, language);
}

function getSearchTerms(zone: TimeZone, language: Language): string[] {
    return [
        zone.name,
        zone.countryName,
        zone.alternativeName,
        zone.abbreviation,
        ...zone.group,
        ...zone.mainCities,
        getCountryName(zone.countryCode, language),
        ...zone.group.map(name => getTimeZoneCity(name, language)),
        ...zone.mainCities.map(city => translateCity(city, language)),
    ];
}

/**
 * Returns the IANA names of the zones whose name, alias, country, main city or abbreviation matches `searchText`, in
 * English or in `language`.
 */
export function searchTimeZones(searchText: string, language: Language): string[] {
    const names = rawTimeZones
        .filter(zone => matchesSearchText(getSearchTerms(zone, language).join(' '), searchText))
        .map(zone => zone.name);
    if (matchesSearchText('UTC', searchText)) names.push('UTC');
    return sortSearchResults(names, name => getTimeZoneCity(name, language), searchText);
}
