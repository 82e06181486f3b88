import { resolveTimeZone, searchTimeZones } from './time-zones';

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
    expect(searchTimeZones(searchText)[0]).toBe(expectedName);
});

test('returns no zone for unknown text', () => {
    expect(searchTimeZones('Atlantis')).toEqual([]);
});

describe('resolveTimeZone', () => {
    const { DateTimeFormat } = Intl;

    function removeTimeZone(name) {
        jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
            if (options?.timeZone === name) throw new RangeError(`Invalid timeZone ${name}`);
            return new DateTimeFormat(locale, options);
        });
    }

    afterEach(() => Intl.DateTimeFormat.mockRestore?.());

    it('keeps a supported zone', () => {
        expect(resolveTimeZone('Europe/Kyiv')).toBe('Europe/Kyiv');
    });

    it.each([
        ['Europe/Kyiv', 'Europe/Kiev'],
        ['Asia/Kolkata', 'Asia/Calcutta'],
        ['Asia/Calcutta', 'Asia/Kolkata'],
    ])('replaces an unsupported %s with %s', (name, expectedName) => {
        removeTimeZone(name);

        expect(resolveTimeZone(name)).toBe(expectedName);
    });
});
