import { CRISIS_LINES } from '@shared/constants/crisis-lines';
import { createTelephoneUrl } from '@shared/hooks/support/use-phone-call';

import { searchCountries } from './countries';
import { getEmergencyNumbers } from './get-emergency-numbers';

const ALL_COUNTRY_CODES = searchCountries('', 'en');

test('has an emergency number for every selectable country but four territories', () => {
    const codesWithoutNumber = ALL_COUNTRY_CODES.filter(code => getEmergencyNumbers(code).length === 0);

    expect(codesWithoutNumber.sort()).toEqual(['BQ', 'CW', 'EH', 'SX']);
});

test.each([
    ['GB', '999'],
    ['JE', '999'],
    ['IE', '112'],
    ['US', '911'],
    ['CA', '911'],
    ['AU', '000'],
    ['NZ', '111'],
    ['DE', '112'],
    ['FR', '112'],
    ['ES', '112'],
])('the general emergency number of %s is %s', (countryCode, phoneNumber) => {
    expect(getEmergencyNumbers(countryCode)).toEqual([{ phoneNumber, services: ['general'] }]);
});

test('lists a number that reaches two services once', () => {
    expect(getEmergencyNumbers('SG')).toEqual([
        { phoneNumber: '999', services: ['police'] },
        { phoneNumber: '995', services: ['ambulance', 'fire'] },
    ]);
});

test('dials every listed number digit for digit', () => {
    const numbers = [...ALL_COUNTRY_CODES.flatMap(getEmergencyNumbers), ...Object.values(CRISIS_LINES).flat()].map(
        ({ phoneNumber }) => phoneNumber
    );

    expect(numbers.map(createTelephoneUrl)).toEqual(numbers.map(number => `tel:${number.replace(/[ -]/g, '')}`));
});
