import { getEmergencyNumbers } from '@shared/lib/get-emergency-numbers';
import { useTranslation } from 'react-i18next';

/** A country's emergency numbers, each named after the services that it reaches. */
export function useEmergencyNumbers(countryCode: string | null): { name: string; phoneNumber: string }[] {
    const { t } = useTranslation('crisis');
    return getEmergencyNumbers(countryCode).map(({ phoneNumber, services }) => ({
        phoneNumber,
        name: services.map(service => t(`emergency.${service}`)).join(' / '),
    }));
}
