import { useLanguage } from '@shared/hooks/locale/use-language';
import { useCountryCode } from '@shared/hooks/support/use-country-code';
import { useEmergencyNumbers } from '@shared/hooks/support/use-emergency-numbers';
import { usePhoneCall } from '@shared/hooks/support/use-phone-call';
import { getCountryName } from '@shared/lib/countries';
import { Banner, Button } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function EmergencyBanner() {
    const { t } = useTranslation('crisis');
    const language = useLanguage();
    const startCall = usePhoneCall();
    const countryCode = useCountryCode();
    const numbers = useEmergencyNumbers(countryCode);
    const [firstNumber] = numbers;
    if (!countryCode || !firstNumber) {
        return <Banner tone="danger" icon="phone" title={t('danger.title')} message={t('emergency.unknown')} />;
    }

    const texts = {
        title: t('danger.title'),
        message: t('danger.message', { country: getCountryName(countryCode, language) }),
    };
    if (numbers.length === 1) {
        const { phoneNumber } = firstNumber;
        const label = t('danger.call', { phoneNumber });
        return (
            <Banner tone="danger" {...texts} action={{ icon: 'phone', label, onPress: () => startCall(phoneNumber) }} />
        );
    }

    return (
        <Banner tone="danger" {...texts}>
            {numbers.map(({ name, phoneNumber }) => (
                <Button
                    key={phoneNumber}
                    size="small"
                    variant="danger"
                    icon="phone"
                    className="max-w-full grow"
                    label={`${name} ${phoneNumber}`}
                    onPress={() => startCall(phoneNumber)}
                />
            ))}
        </Banner>
    );
}
