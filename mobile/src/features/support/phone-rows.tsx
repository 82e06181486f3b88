import type { Organisation } from '@nookwell/contract';
import { usePhoneCall } from '@shared/hooks/support/use-phone-call';
import { Icon, Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface PhoneRowProps {
    name: string;
    phoneNumber: string | null;
    detail?: string | null;
}

export function PhoneRow({ name, phoneNumber, detail }: PhoneRowProps) {
    const { t } = useTranslation('support');
    const startCall = usePhoneCall();
    const subtitle = [phoneNumber, detail].filter(Boolean).join(' · ');
    if (!phoneNumber) return <Row title={name} subtitle={subtitle} />;

    return (
        <Row
            title={name}
            subtitle={subtitle}
            label={t('crisis.callLabel', { name, details: subtitle })}
            hasChevron={false}
            onPress={() => startCall(phoneNumber)}
            accessory={
                <View className="size-11 items-center justify-center rounded-full bg-foreground">
                    <Icon name="phone" size={19} tone="inverse" />
                </View>
            }
        />
    );
}

export function hasSupportContact(organisation: Organisation): boolean {
    return organisation.supportContactName !== null || organisation.supportContactPhone !== null;
}

export function EmployerContactRow({ organisation }: { organisation: Organisation }) {
    const { t } = useTranslation('support');
    return (
        <PhoneRow
            name={organisation.supportContactName ?? organisation.name}
            phoneNumber={organisation.supportContactPhone}
            detail={organisation.supportResponseHours ?? t('crisis.employerContact')}
        />
    );
}
