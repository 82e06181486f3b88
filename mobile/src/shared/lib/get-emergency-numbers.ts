import {
    EMERGENCY_NUMBER_ALIASES,
    EMERGENCY_NUMBERS,
    EMERGENCY_SERVICES,
    type EmergencyService,
} from '@shared/constants/emergency-numbers';

export interface EmergencyNumber {
    phoneNumber: string;
    /** `general` reaches every service. */
    services: (EmergencyService | 'general')[];
}

/** One entry per distinct number. Empty for a country without data. */
export function getEmergencyNumbers(countryCode: string | null): EmergencyNumber[] {
    const entry = countryCode && EMERGENCY_NUMBERS[EMERGENCY_NUMBER_ALIASES[countryCode] ?? countryCode];
    if (!entry) return [];
    if (typeof entry === 'string') return [{ phoneNumber: entry, services: ['general'] }];
    return [...new Set(Object.values(entry))].map(phoneNumber => ({
        phoneNumber,
        services: EMERGENCY_SERVICES.filter(service => entry[service] === phoneNumber),
    }));
}
