import { OwnNoteHint } from '@entities/risk/NoteHints';
import { riskItemUpdateSchema, type RiskItem } from '@nookwell/contract';
import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { triggerSuccessHaptic } from '@shared/lib/haptics';
import { Button, FormNoteField, FormSheet, showToast, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnqueueResolution } from './use-enqueue-resolution';

const formSchema = riskItemUpdateSchema.pick({ resolvedNote: true });

interface ResolveProps {
    riskItem: RiskItem;
    isConfidential: boolean;
}

function ResolveSheet({ riskItem, isConfidential, onClose }: ResolveProps & { onClose: () => void }) {
    const { t } = useTranslation(['assessment', 'common']);
    const enqueueResolution = useEnqueueResolution();
    const form = useSchemaForm(formSchema, { resolvedNote: '' });

    const submitForm = form.handleSubmit(({ resolvedNote }) => {
        enqueueResolution(riskItem, resolvedNote);
        triggerSuccessHaptic();
        showToast(t('risk.markedResolved'));
        onClose();
    });

    return (
        <FormSheet
            title={t('risk.resolve')}
            submitLabel={t('common:actions.save')}
            isDirty={form.formState.isDirty}
            onSubmit={submitForm}
            onClose={onClose}
        >
            <Text tone="muted" className="px-1">
                {riskItem.title}
            </Text>
            <FormNoteField control={form.control} name="resolvedNote" label={t('risk.note')} />
            <OwnNoteHint isConfidential={isConfidential} />
        </FormSheet>
    );
}

/** Resolves an open risk item with a note, or reopens a resolved one. */
export function ResolveButton({ riskItem, isConfidential, isOnCard }: ResolveProps & { isOnCard: boolean }) {
    const { t } = useTranslation('assessment');
    const requestConfirmation = useConfirmation();
    const enqueueChange = useEnqueueChange();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const isOpen = riskItem.status === 'open';
    const { action, userId } = riskItem;
    const hasOwnAction = action?.completedAt === null && action.assignee?.id === userId;
    // "Talk to someone" or "Mark as done" is then the primary button.
    const isSecondary = isOpen && (isConfidential || hasOwnAction);
    const label = isOpen ? t('risk.resolve') : t('risk.undo');
    const secondaryVariant = isOnCard ? 'surface' : 'secondary';

    function confirmNoteDeletion(): Promise<boolean> {
        return requestConfirmation({
            title: t('risk.undoTitle'),
            message: t('risk.undoMessage'),
            confirmLabel: t('risk.reopen'),
            isDestructive: true,
        });
    }

    async function reopenRiskItem() {
        if (riskItem.resolvedNote !== null && !(await confirmNoteDeletion())) return;
        void enqueueChange('riskItemUpdate', { params: { id: riskItem.id }, body: { status: 'open' } });
        showToast(t('risk.reopened'));
    }

    return (
        <>
            <Button
                size={isOnCard || isSecondary ? 'small' : 'large'}
                variant={isOpen && !isSecondary ? 'primary' : secondaryVariant}
                icon={isOpen ? 'check' : 'rotate-ccw'}
                label={label}
                accessibilityLabel={`${label}: ${riskItem.title}`}
                onPress={isOpen ? () => setIsSheetOpen(true) : reopenRiskItem}
            />
            {isSheetOpen && (
                <ResolveSheet
                    riskItem={riskItem}
                    isConfidential={isConfidential}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
