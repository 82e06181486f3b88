import { useCloseEditor } from '@shared/hooks/editors/use-close-editor';
import { MutationButton, Screen } from '@shared/ui';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface OrderScreenProps {
    ids: string[];
    isDirty: boolean;
    reorderMutation: UseMutationResult<unknown, Error, string[]>;
    subheader?: ReactNode;
    children: ReactNode;
}

export function OrderScreen({ ids, isDirty, reorderMutation, subheader, children }: OrderScreenProps) {
    const { t } = useTranslation('editors');
    const closeEditor = useCloseEditor(isDirty);
    return (
        <Screen
            title={t('order.title')}
            body="fixed"
            subheader={subheader}
            footer={
                <MutationButton
                    mutation={reorderMutation}
                    label={t('order.save')}
                    disabled={!isDirty}
                    onPress={() => reorderMutation.mutate(ids, { onSuccess: () => closeEditor(t('order.saved')) })}
                />
            }
        >
            {children}
        </Screen>
    );
}
