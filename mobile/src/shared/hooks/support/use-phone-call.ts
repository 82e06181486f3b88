import { getDialString } from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

export function createTelephoneUrl(phoneNumber: string): string {
    return `tel:${getDialString(phoneNumber) ?? encodeURIComponent(phoneNumber)}`;
}

/** Returns a function that opens the dialler, or shows the number on a device that cannot call. */
export function usePhoneCall(): (phoneNumber: string) => void {
    const { t } = useTranslation(['crisis', 'support']);
    const { dialog } = useDeviceServices();
    return phoneNumber => {
        Linking.openURL(createTelephoneUrl(phoneNumber)).catch(() =>
            dialog.alert({
                title: t('call.failedTitle'),
                message: t('call.failedMessage', { phoneNumber }),
                buttonLabel: t('support:confirmation.ok'),
            })
        );
    };
}
