import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import { matchesSearchText, normaliseSearchText } from './search-text';

/** `America/New_York` becomes `New York`. */
export function getTimeZoneCity(name: string): string {
    return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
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
 * if the phone supports it, or else a supported zone with the same rules, or else the phone's own zone.
 */
export function resolveTimeZone(name: string): string {
    if (isTimeZoneSupported(name)) return name;
    const aliases = rawTimeZones.find(zone => zone.group.includes(name))?.group ?? [];
    return aliases.find(isTimeZoneSupported) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getTimeZoneCountry(name: string): string | undefined {
    return (rawTimeZones.find(zone => zone.name === name) ?? rawTimeZones.find(zone => zone.group.includes(name)))
        ?.countryName;
}

/**
 * Returns the IANA names of the zones whose name, alias, country, main city or abbreviation matches `searchText`.
 * Zones whose own city starts with `searchText` come first; the rest are in alphabetical order.
 */
export function searchTimeZones(searchText: string): string[] {
    const names = rawTimeZones
        .filter(zone => {
            const terms = [
                zone.name,
                ...zone.group,
                ...zone.mainCities,
                zone.countryName,
                zone.alternativeName,
                zone.abbreviation,
            ];
            return matchesSearchText(terms.join(' '), searchText);
        })
        .map(zone => zone.name);
    if (matchesSearchText('UTC', searchText)) names.push('UTC');

    const prefix = normaliseSearchText(searchText);
    const getRank = (name: string) => (normaliseSearchText(getTimeZoneCity(name)).startsWith(prefix) ? 0 : 1);
    return names.sort((a, b) => getRank(a) - getRank(b) || (getTimeZoneCity(a) < getTimeZoneCity(b) ? -1 : 1));
}
