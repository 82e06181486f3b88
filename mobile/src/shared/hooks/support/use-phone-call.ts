import { useDeviceServices } from '@shared/context/device-services';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

export function createTelephoneUrl(phoneNumber: string): string {
    // The trunk prefix in "+44 (0)20 …" is not dialled from an international number.
    const dialledText = phoneNumber.startsWith('+') ? phoneNumber.replace('(0)', '') : phoneNumber;
    return `tel:${dialledText.replace(/[^\d+]/g, '')}`;
}

/** Returns a function that opens the dialler, or shows the number on a device that cannot call. */
export function usePhoneCall(): (phoneNumber: string) => void {
    const { t } = useTranslation('support');
    const { dialog } = useDeviceServices();
    return phoneNumber => {
        Linking.openURL(createTelephoneUrl(phoneNumber)).catch(() =>
            dialog.alert({
                title: t('crisis.callFailedTitle'),
                message: t('crisis.callFailedMessage', { phoneNumber }),
                buttonLabel: t('confirmation.ok'),
            })
        );
    };
}
