import { useCrisisLines } from '@shared/hooks/support/use-crisis-lines';
import { usePhoneCall } from '@shared/hooks/support/use-phone-call';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function EmergencyBanner() {
    const { t } = useTranslation('support');
    const startCall = usePhoneCall();
    const phoneNumber = useCrisisLines()?.emergencyNumber;
    if (!phoneNumber)
        return <Banner tone="danger" icon="phone" title={t('danger.title')} message={t('crisis.localEmergency')} />;

    return (
        <Banner
            tone="danger"
            title={t('danger.title')}
            message={t('danger.message')}
            action={{ icon: 'phone', label: t('danger.call', { phoneNumber }), onPress: () => startCall(phoneNumber) }}
        />
    );
}
