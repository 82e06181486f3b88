import { isCountryCode } from '@nookwell/contract';
import { updatePreferences, usePreferenceStore } from '@shared/config/preference-store';
import { getTimeZoneCountryCode } from '@shared/lib/time-zones';
import { useCalendars, useLocales } from 'expo-localization';

/** A choice holds only in the time zone where it was made, so that a traveller never keeps another country's numbers. */
export function useCountryChoice() {
    const [{ timeZone }] = useCalendars();
    const [{ regionCode }] = useLocales();
    const choice = usePreferenceStore(state => state.countryChoice);
    // The time zone comes first: on Android, regionCode is the country of the language. It can also be `419`.
    const detectedCodes = [timeZone && getTimeZoneCountryCode(timeZone), regionCode].filter(
        (code): code is string => typeof code === 'string' && isCountryCode(code)
    );

    return {
        countryCode: choice?.timeZone === timeZone ? choice.countryCode : (detectedCodes[0] ?? null),
        detectedCodes,
        chooseCountry: (countryCode: string) => updatePreferences({ countryChoice: { countryCode, timeZone } }),
    };
}

/** The ISO 3166-1 code of the country that the person is in, or `null` if unknown. Needs no session or connection. */
export function useCountryCode(): string | null {
    return useCountryChoice().countryCode;
}
