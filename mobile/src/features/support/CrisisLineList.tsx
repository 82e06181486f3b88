import { useCrisisLines, usePhoneCall } from '@shared/hooks/support/use-crisis-lines';
import { useSessionStore } from '@shared/lib/session/session-store';
import { Icon, Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface PhoneRowProps {
    name: string;
    phoneNumber: string | null;
    detail?: string | null;
}

function PhoneRow({ name, phoneNumber, detail }: PhoneRowProps) {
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
            trailing={
                <View className="size-11 items-center justify-center rounded-full bg-foreground">
                    <Icon name="phone" size={19} tone="inverse" />
                </View>
            }
        />
    );
}

/** Needs no connection, session or navigator. A member also sees their employer's own contact. */
export function CrisisLineList({ hasTitle = true }: { hasTitle?: boolean }) {
    const { t } = useTranslation('support');
    const crisisLines = useCrisisLines();
    const organisation = useSessionStore(state => state.me?.organisation);

    return (
        <RowGroup title={hasTitle ? t('crisis.title') : undefined}>
            <PhoneRow
                name={t('crisis.emergency')}
                phoneNumber={crisisLines?.emergencyNumber ?? null}
                detail={crisisLines ? null : t('crisis.localEmergency')}
            />
            {crisisLines && (
                <PhoneRow
                    name={crisisLines.crisisLineName}
                    phoneNumber={crisisLines.crisisLineNumber}
                    detail={t('crisis.dayAndNight')}
                />
            )}
            {organisation && (organisation.supportContactName || organisation.supportContactPhone) ? (
                <PhoneRow
                    name={organisation.supportContactName ?? organisation.name}
                    phoneNumber={organisation.supportContactPhone}
                    detail={organisation.supportResponseHours ?? t('crisis.employerContact')}
                />
            ) : null}
        </RowGroup>
    );
}
