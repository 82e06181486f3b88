import { findSupportedTimeZone, getTimeZoneCity, getTimeZoneCountry, searchTimeZones } from './time-zones';

test.each([
    ['london', 'Europe/London'],
    [' New  York ', 'America/New_York'],
    ['Europe/Madrid', 'Europe/Madrid'],
    ['Zürich', 'Europe/Zurich'],
    ['Munich', 'Europe/Berlin'],
    ['Poland', 'Europe/Warsaw'],
    ['Calcutta', 'Asia/Kolkata'],
    ['utc', 'UTC'],
])('ranks the expected zone first for "%s"', (searchText, expectedName) => {
    expect(searchTimeZones(searchText, 'en')[0]).toBe(expectedName);
});

test.each([
    ['de', 'Wien', 'Europe/Vienna'],
    ['de', 'Vienna', 'Europe/Vienna'],
    ['de', 'München', 'Europe/Berlin'],
    ['de', 'osterreich', 'Europe/Vienna'],
    ['es', 'Nueva York', 'America/New_York'],
    ['es', 'Alemania', 'Europe/Berlin'],
])('in language %s, ranks the expected zone first for "%s"', (language, searchText, expectedName) => {
    expect(searchTimeZones(searchText, language)[0]).toBe(expectedName);
});

test.each([
    ['en', 'Europe/Vienna', ['Vienna', 'Austria']],
    ['de', 'Europe/Vienna', ['Wien', 'Österreich']],
    ['de', 'America/Lima', ['Lima', 'Peru']],
    ['es', 'Europe/London', ['Londres', 'Reino Unido']],
])('in language %s, names the city and country of %s', (language, name, expectedNames) => {
    expect([getTimeZoneCity(name, language), getTimeZoneCountry(name, language)]).toEqual(expectedNames);
});

test('returns no zone for unknown text', () => {
    expect(searchTimeZones('Atlantis', 'en')).toEqual([]);
});

describe('findSupportedTimeZone', () => {
    const { DateTimeFormat } = Intl;

    function removeTimeZone(name) {
        jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
            if (options?.timeZone === name) throw new RangeError(`Invalid timeZone ${name}`);
            return new DateTimeFormat(locale, options);
        });
    }

    afterEach(() => Intl.DateTimeFormat.mockRestore?.());

    it('keeps a supported zone', () => {
        expect(findSupportedTimeZone('Europe/Kyiv')).toBe('Europe/Kyiv');
    });

    it.each([
        ['Europe/Kyiv', 'Europe/Kiev'],
        ['Asia/Kolkata', 'Asia/Calcutta'],
        ['Asia/Calcutta', 'Asia/Kolkata'],
    ])('replaces an unsupported %s with %s', (name, expectedName) => {
        removeTimeZone(name);

        expect(findSupportedTimeZone(name)).toBe(expectedName);
    });

    it('returns null when no zone with the same rules is supported', () => {
        removeTimeZone('America/Ciudad_Juarez');

        expect(findSupportedTimeZone('America/Ciudad_Juarez')).toBeNull();
    });
});
