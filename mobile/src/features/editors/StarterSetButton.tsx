import { useImportStarterSet } from '@shared/hooks/editors/use-question-mutations';
import { MutationButton, showToast } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function StarterSetButton({ variant, label }: { variant: 'primary' | 'surface'; label?: string }) {
    const { t } = useTranslation('editors');
    const mutation = useImportStarterSet();

    // The import unmounts this button, after which `mutate` would not call its `onSuccess`.
    function importStarterSet() {
        mutation.mutateAsync().then(
            counts => showToast(t('starterSet.imported', counts)),
            // `mutation.error` shows the failure.
            () => undefined
        );
    }

    return (
        <MutationButton
            mutation={mutation}
            variant={variant}
            label={label ?? t('starterSet.use')}
            onPress={importStarterSet}
        />
    );
}
