import { getCountryName, searchCountries } from './countries';

test.each([
    ['en', 'Austria'],
    ['de', 'Österreich'],
    ['es', 'Austria'],
])('in language %s, names AT as %s', (language, expectedName) => {
    expect(getCountryName('AT', language)).toBe(expectedName);
});

test.each([
    ['en', ' ger', 'DE'],
    ['en', 'Deutschland', 'DE'],
    ['en', 'Scotland', 'GB'],
    ['en', 'usa', 'US'],
    ['en', 'saint lucia', 'LC'],
    ['de', 'osterreich', 'AT'],
    ['es', 'MEXICO', 'MX'],
])('in language %s, ranks the expected country first for "%s"', (language, searchText, expectedCode) => {
    expect(searchCountries(searchText, language)[0]).toBe(expectedCode);
});
