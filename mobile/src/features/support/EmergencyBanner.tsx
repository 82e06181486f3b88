import { useCountryCode } from '@shared/hooks/support/use-country-code';
import { useEmergencyNumbers } from '@shared/hooks/support/use-emergency-numbers';
import { usePhoneCall } from '@shared/hooks/support/use-phone-call';
import { Banner, Button } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function EmergencyBanner() {
    const { t } = useTranslation('crisis');
    const startCall = usePhoneCall();
    const numbers = useEmergencyNumbers(useCountryCode());
    if (numbers.length === 0) {
        return <Banner tone="danger" icon="phone" title={t('danger.title')} message={t('emergency.unknown')} />;
    }

    return (
        <Banner tone="danger" title={t('danger.title')} message={t('danger.message')}>
            {numbers.map(({ name, phoneNumber }) => (
                <Button
                    key={phoneNumber}
                    size="small"
                    variant="danger"
                    icon="phone"
                    className="max-w-full"
                    label={numbers.length === 1 ? t('danger.call', { phoneNumber }) : `${name} ${phoneNumber}`}
                    onPress={() => startCall(phoneNumber)}
                />
            ))}
        </Banner>
    );
}
