import { CRISIS_LINES, type CrisisLines } from '@shared/constants/crisis-lines';
import { useLocales } from 'expo-localization';

/** The numbers of the phone's region, or `undefined` for a region that is not listed. */
export function useCrisisLines(): CrisisLines | undefined {
    const [locale] = useLocales();
    return CRISIS_LINES[locale?.regionCode ?? ''];
}
