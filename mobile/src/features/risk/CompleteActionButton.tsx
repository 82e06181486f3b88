import { OwnNoteHint } from '@entities/risk/NoteHints';
import { ReopeningNotice } from '@entities/risk/ReopeningNotice';
import { actionCompletionSchema, type Action, type RiskItem } from '@nookwell/contract';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useMe } from '@shared/hooks/session';
import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import { triggerSuccessHaptic } from '@shared/lib/haptics';
import { getCreationTimestamp } from '@shared/lib/offline-queue/offline-queue';
import { Button, FormNoteField, FormSheet, RowGroup, showToast, SwitchRow, Text } from '@shared/ui';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnqueueResolution } from './use-enqueue-resolution';

const formSchema = actionCompletionSchema.pick({ completionNote: true });

interface CompleteActionProps {
    action: Action;
    riskTitle: string;
    isConfidential: boolean;
    /** Absent for an action of a superseded assessment. */
    riskItem?: RiskItem;
}

function CompleteActionSheet({
    action,
    riskTitle,
    isConfidential,
    riskItem,
    onClose,
}: CompleteActionProps & { onClose: () => void }) {
    const { t } = useTranslation(['compliance', 'common']);
    const enqueueChange = useEnqueueChange();
    const enqueueResolution = useEnqueueResolution();
    const form = useSchemaForm(formSchema, { completionNote: '' });
    const [isResolving, setIsResolving] = useState(true);
    const openRiskItem = riskItem?.status === 'open' ? riskItem : undefined;

    const submitForm = form.handleSubmit(({ completionNote }) => {
        const createdAt = getCreationTimestamp();
        void enqueueChange('actionCompletion', {
            params: { id: action.id },
            body: { completionNote, version: action.version, createdAt },
        });
        // The timeline sorts by createdAt, and the two requests can arrive in either order.
        const resolutionTime = addMilliseconds(createdAt, 1).toISOString();
        if (openRiskItem && isResolving) enqueueResolution(openRiskItem, completionNote, resolutionTime);
        triggerSuccessHaptic();
        showToast(t('own.completed'));
        onClose();
    });

    return (
        <FormSheet
            title={t('own.complete')}
            submitLabel={t('common:actions.save')}
            isDirty={form.formState.isDirty}
            onSubmit={submitForm}
            onClose={onClose}
        >
            <Text tone="muted" className="px-1">
                {action.instruction ?? riskTitle}
            </Text>
            {openRiskItem && <ReopeningNotice riskItem={openRiskItem} />}
            <FormNoteField control={form.control} name="completionNote" label={t('editor.completionNote')} />
            <OwnNoteHint isConfidential={isConfidential} />
            {openRiskItem && (
                <RowGroup>
                    <SwitchRow title={t('own.resolvesRisk')} value={isResolving} onValueChange={setIsResolving} />
                </RowGroup>
            )}
        </FormSheet>
    );
}

/** Renders nothing unless the action is open and assigned to the user. It can resolve the risk item in the same step. */
export function CompleteActionButton(props: CompleteActionProps) {
    const { t } = useTranslation('compliance');
    const { user } = useMe();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    if (props.action.completedAt || props.action.assignee?.id !== user.id) return null;
    return (
        <>
            <Button
                size="small"
                icon="check"
                label={t('own.complete')}
                accessibilityLabel={`${t('own.complete')}: ${props.riskTitle}`}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && <CompleteActionSheet {...props} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
