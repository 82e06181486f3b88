import { useDeviceServices } from '@shared/context/device-services';
import { Button, ErrorNotice, type IconName } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface DestructiveActionProps {
    label: string;
    icon?: IconName;
    confirmation: { title: string; message: string; confirmLabel: string };
    onConfirm: () => void;
    mutation: { isPending: boolean; error: unknown };
}

/** The last button of an editor, which asks before it acts. */
export function DestructiveAction({
    label,
    icon = 'trash-2',
    confirmation,
    onConfirm,
    mutation,
}: DestructiveActionProps) {
    const { t } = useTranslation();
    const { dialog } = useDeviceServices();

    async function requestConfirmation() {
        if (await dialog.confirm({ ...confirmation, cancelLabel: t('actions.cancel'), isDestructive: true }))
            onConfirm();
    }

    return (
        <View className="mt-3 gap-3">
            <ErrorNotice error={mutation.error} />
            <Button
                variant="dangerSoft"
                icon={icon}
                label={label}
                isLoading={mutation.isPending}
                onPress={requestConfirmation}
            />
        </View>
    );
}
