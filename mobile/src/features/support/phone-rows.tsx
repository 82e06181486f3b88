import { CRISIS_DIRECTORY_URL, type CrisisLine, type TextLine } from '@shared/constants/crisis-lines';
import { useDeviceServices } from '@shared/context/device-services';
import { usePhoneCall } from '@shared/hooks/support/use-phone-call';
import { useOpenUrl } from '@shared/hooks/use-open-url';
import { Icon, Row, type IconName } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

function ActionIcon({ name }: { name: IconName }) {
    return (
        <View className="size-11 items-center justify-center rounded-full bg-foreground">
            <Icon name={name} size={19} tone="inverse" />
        </View>
    );
}

interface PhoneRowProps {
    name: string;
    phoneNumber: string | null;
    detail?: string | null;
}

export function PhoneRow({ name, phoneNumber, detail }: PhoneRowProps) {
    const { t } = useTranslation('crisis');
    const startCall = usePhoneCall();
    const subtitle = [phoneNumber, detail].filter(Boolean).join(' · ');
    if (!phoneNumber) return <Row title={name} subtitle={subtitle} />;

    return (
        <Row
            title={name}
            subtitle={subtitle}
            label={t('call.label', { name, details: subtitle })}
            hasChevron={false}
            onPress={() => startCall(phoneNumber)}
            accessory={<ActionIcon name="phone" />}
        />
    );
}

export function CrisisLineRow({ line }: { line: CrisisLine }) {
    const { t } = useTranslation('crisis');
    const hours = t(line.hasUnconfirmedHours ? 'line.notes.hoursUnconfirmed' : 'line.dayAndNight');
    return (
        <PhoneRow
            name={line.name ?? t('line.unnamed')}
            phoneNumber={line.phoneNumber}
            detail={line.note ? `${t(`line.notes.${line.note}`)} · ${hours}` : hours}
        />
    );
}

function createSmsUrl({ phoneNumber, keyword }: TextLine): string {
    const url = `sms:${phoneNumber.replaceAll(' ', '')}`;
    // iOS reads the body after an ampersand, and Android after a question mark.
    return keyword ? `${url}${Platform.OS === 'ios' ? '&' : '?'}body=${keyword}` : url;
}

export function TextLineRow({ line }: { line: TextLine }) {
    const { t } = useTranslation(['crisis', 'support']);
    const { dialog } = useDeviceServices();
    const { phoneNumber, keyword } = line;
    const recipient = keyword ? t('textLine.withKeyword', { keyword, phoneNumber }) : phoneNumber;

    function openMessage() {
        Linking.openURL(createSmsUrl(line)).catch(() =>
            dialog.alert({
                title: t('textLine.failedTitle'),
                message: t('textLine.failedMessage', { recipient }),
                buttonLabel: t('support:confirmation.ok'),
            })
        );
    }

    return (
        <Row
            title={t('textLine.title')}
            subtitle={`${recipient} · ${t('line.dayAndNight')}`}
            hasChevron={false}
            onPress={openMessage}
            accessory={<ActionIcon name="message-circle" />}
        />
    );
}

export function DirectoryRow() {
    const { t } = useTranslation('crisis');
    const openUrl = useOpenUrl();
    return (
        <Row
            title={t('directory.title')}
            subtitle={t('directory.subtitle')}
            hasChevron={false}
            onPress={() => openUrl(CRISIS_DIRECTORY_URL)}
            accessory={<ActionIcon name="external-link" />}
        />
    );
}
