import { rawTimeZones } from '@vvo/tzdb';
import { matchesSearchText, normaliseSearchText } from './search-text';

/** `America/New_York` becomes `New York`. */
export function getTimeZoneCity(name: string): string {
    return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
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
