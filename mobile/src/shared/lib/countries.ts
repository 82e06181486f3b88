import { isCountryCode } from '@nookwell/contract';
import countryNames from '@shared/config/i18n/country-names.json';
import type { Language } from '@shared/config/i18n/resources';

import { matchesSearchText, sortSearchResults } from './search-text';

/** By ISO 3166-1 code. From Unicode CLDR 48, under the Unicode License v3. Hermes has no `Intl.DisplayNames`. */
const COUNTRY_NAMES: Record<string, Record<Language, string>> = countryNames;

/** Other names that people search for. */
const SEARCH_ALIASES: Record<string, string> = {
    AE: 'UAE',
    CD: 'DRC Democratic Republic',
    CI: 'Ivory Coast Elfenbeinküste Costa de Marfil',
    CZ: 'Czech Republic',
    GB: 'UK Great Britain England Scotland Wales Northern Ireland Großbritannien Schottland Inglaterra Escocia Gales',
    NL: 'Holland Holanda',
    TR: 'Turkey',
    US: 'USA America Amerika EEUU',
};

export function getCountryName(countryCode: string, language: Language): string {
    return COUNTRY_NAMES[countryCode]?.[language] ?? countryCode;
}

/** Returns the codes of the countries whose name in any of the app's languages matches `searchText`. */
export function searchCountries(searchText: string, language: Language): string[] {
    const codes = Object.entries(COUNTRY_NAMES)
        .filter(([code]) => isCountryCode(code))
        .filter(([code, names]) =>
            // CLDR abbreviates "Saint".
            matchesSearchText(
                [...Object.values(names), names.en.replace('St.', 'Saint'), SEARCH_ALIASES[code]].join(' '),
                searchText
            )
        )
        .map(([code]) => code);
    return sortSearchResults(codes, code => getCountryName(code, language), searchText);
}
