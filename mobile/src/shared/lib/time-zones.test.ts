import { searchTimeZones } from './time-zones';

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
