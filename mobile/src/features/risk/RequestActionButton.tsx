import { OwnNoteHint } from '@entities/risk/NoteHints';
import { ACTION_KINDS, actionInputSchema, type RiskItem } from '@nookwell/contract';
import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { getCreationTimestamp } from '@shared/lib/offline-queue/offline-queue';
import { Button, Choice, ChoiceGroup, FieldError, FormNoteField, FormSheet, showToast, Text } from '@shared/ui';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

function RequestActionSheet({ riskItem, onClose }: { riskItem: RiskItem; onClose: () => void }) {
    const { t } = useTranslation('assessment');
    const enqueueChange = useEnqueueChange();
    const form = useSchemaForm(actionInputSchema, { kind: undefined, note: '' });
    const { field: kindField, fieldState: kindState } = useController({ control: form.control, name: 'kind' });

    const submitForm = form.handleSubmit(body => {
        void enqueueChange('actionRequest', {
            params: { id: riskItem.id },
            body: { ...body, createdAt: getCreationTimestamp() },
        });
        showToast(t('action.requested'));
        onClose();
    });

    return (
        <FormSheet
            title={t('action.question')}
            submitLabel={t('action.send')}
            isDirty={form.formState.dirtyFields.note === true}
            onSubmit={submitForm}
            onClose={onClose}
        >
            <Text tone="muted" className="px-1">
                {riskItem.title}
            </Text>
            <ChoiceGroup label={t('action.question')}>
                {ACTION_KINDS.map(kind => (
                    <Choice
                        key={kind}
                        label={t(`action.kind.${kind}`)}
                        isSelected={kindField.value === kind}
                        onPress={() => kindField.onChange(kind)}
                    />
                ))}
            </ChoiceGroup>
            <FieldError message={kindState.error && t('action.kindRequired')} />
            <FormNoteField control={form.control} name="note" label={t('action.note')} />
            <OwnNoteHint isConfidential={false} />
        </FormSheet>
    );
}

/** Renders nothing for a risk item that is resolved, or for which help was requested. */
export function RequestActionButton({ riskItem, isOnCard }: { riskItem: RiskItem; isOnCard: boolean }) {
    const { t } = useTranslation('assessment');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    if (riskItem.status === 'resolved' || riskItem.action?.isRequested) return null;
    return (
        <>
            <Button
                size="small"
                variant="ghost"
                label={t('action.request')}
                accessibilityLabel={`${t('action.request')}: ${riskItem.title}`}
                className={isOnCard ? '-mb-2.5 -mt-2' : '-mb-1'}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && <RequestActionSheet riskItem={riskItem} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
