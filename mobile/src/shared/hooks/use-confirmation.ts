import { useDeviceServices } from '@shared/context/device-services';
import type { ConfirmOptions } from '@shared/lib/device/types';
import { useTranslation } from 'react-i18next';

/** Returns a function that shows a confirmation dialog with a Cancel button, and resolves to true on confirmation. */
export function useConfirmation(): (options: Omit<ConfirmOptions, 'cancelLabel'>) => Promise<boolean> {
    const { t } = useTranslation();
    const { dialog } = useDeviceServices();
    return options => dialog.confirm({ ...options, cancelLabel: t('actions.cancel') });
}
