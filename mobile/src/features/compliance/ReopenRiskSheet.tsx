import { AdministratorNoteHint } from '@entities/risk/NoteHints';
import { riskReopeningSchema, type RiskRecord } from '@nookwell/contract';
import { useReopenRisk } from '@shared/hooks/compliance/use-risk-records';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { FormNoteField, FormSheet, showToast, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function ReopenRiskSheet({ record, onClose }: { record: RiskRecord; onClose: () => void }) {
    const { t } = useTranslation('compliance');
    const mutation = useReopenRisk(record.id);
    // The form keeps the resolution that was on the screen when it opened.
    const form = useSchemaForm(riskReopeningSchema, { resolvedAt: record.resolvedAt ?? undefined, comment: '' });

    const submitForm = form.handleSubmit(body =>
        mutation.mutate(body, {
            onSuccess() {
                showToast(t('check.reopenedToast'));
                onClose();
            },
        })
    );

    return (
        <FormSheet
            title={t('check.reopenTitle')}
            submitLabel={t('check.reopen')}
            isDirty={form.formState.dirtyFields.comment === true}
            isPending={mutation.isPending}
            error={mutation.error}
            onSubmit={submitForm}
            onClose={onClose}
        >
            <Text tone="muted" className="px-1">
                {record.title}
            </Text>
            <FormNoteField control={form.control} name="comment" label={t('check.comment')} />
            <AdministratorNoteHint name={record.person.displayName} isExported={false} />
        </FormSheet>
    );
}
