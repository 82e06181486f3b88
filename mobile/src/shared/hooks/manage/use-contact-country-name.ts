import { useLanguage } from '@shared/hooks/locale/use-language';
import { getCountryName } from '@shared/lib/countries';
import { useTranslation } from 'react-i18next';

/** Returns a function that names where a support contact is shown. */
export function useContactCountryName(): (countryCode: string | null) => string {
    const { t } = useTranslation('crisis');
    const language = useLanguage();
    return countryCode => (countryCode ? getCountryName(countryCode, language) : t('contacts.allCountries'));
}
