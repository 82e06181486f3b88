import { AdministratorNoteHint } from '@entities/risk/NoteHints';
import { actionAssignmentSchema, type RiskRecord } from '@nookwell/contract';
import { useAssignAction } from '@shared/hooks/compliance/use-risk-records';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { FormNoteField, FormSheet, RowGroup, showToast, Text } from '@shared/ui';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AssigneeChips, DueDateRow, useDefaultDueDate } from './AssignmentFields';

export function AddActionSheet({ record, onClose }: { record: RiskRecord; onClose: () => void }) {
    const { t } = useTranslation('compliance');
    const { id, title, person, scope } = record;
    const mutation = useAssignAction(id);
    const defaultValues = { instruction: '', assigneeId: person.id, dueDate: useDefaultDueDate() };
    const { control, formState, handleSubmit } = useSchemaForm(actionAssignmentSchema, defaultValues);
    const { field: assigneeField } = useController({ control, name: 'assigneeId' });
    const { field: dueDateField } = useController({ control, name: 'dueDate' });

    const submitForm = handleSubmit(body =>
        mutation.mutate(body, {
            onSuccess() {
                showToast(t('editor.added'));
                onClose();
            },
        })
    );

    return (
        <FormSheet
            title={t('editor.add')}
            submitLabel={t('editor.submit')}
            isDirty={formState.isDirty}
            isPending={mutation.isPending}
            error={mutation.error}
            onSubmit={submitForm}
            onClose={onClose}
        >
            <Text tone="muted" className="px-1">
                {title}
            </Text>
            <FormNoteField control={control} name="instruction" label={t('editor.instruction')} />
            <AdministratorNoteHint name={person.displayName} isExported={scope === 'workstation'} />
            <AssigneeChips
                leadingPeople={[person]}
                scope={scope}
                isOptional={false}
                value={assigneeField.value}
                onChange={assigneeField.onChange}
            />
            <RowGroup>
                <DueDateRow value={dueDateField.value} onChange={dueDateField.onChange} />
            </RowGroup>
        </FormSheet>
    );
}
