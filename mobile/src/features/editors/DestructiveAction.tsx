import { useConfirmation } from '@shared/hooks/use-confirmation';
import { MutationButton, type IconName } from '@shared/ui';
import { View } from 'react-native';

interface DestructiveActionProps {
    label: string;
    icon?: IconName;
    confirmation: { title: string; message: string; confirmLabel: string };
    onConfirm: () => void;
    mutation: { isPending: boolean; error: unknown };
}

/** The last button of an editor, with a confirmation dialog. */
export function DestructiveAction({
    label,
    icon = 'trash-2',
    confirmation,
    onConfirm,
    mutation,
}: DestructiveActionProps) {
    const requestConfirmation = useConfirmation();

    async function handlePress() {
        if (await requestConfirmation({ ...confirmation, isDestructive: true })) onConfirm();
    }

    return (
        <View className="mt-3 gap-3">
            <MutationButton mutation={mutation} variant="dangerSoft" icon={icon} label={label} onPress={handlePress} />
        </View>
    );
}
