import { AdministratorNoteHint } from '@entities/risk/NoteHints';
import { type ActionSummary, type PersonReference } from '@nookwell/contract';
import { FormNoteField, RowGroup, SwitchRow } from '@shared/ui';
import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ActionBody, ActionValues } from './action-values';
import { AssigneeChips, DueDateRow, useDefaultDueDate } from './AssignmentFields';

interface ActionFieldsProps {
    control: Control<ActionValues, unknown, ActionBody>;
    person: PersonReference;
    /** Stays an option when they are no longer an administrator. */
    storedAssignee: PersonReference | null;
    scope: ActionSummary['scope'];
    /** A removed person's action cannot be reopened. */
    isPersonRemoved: boolean;
}

export function ActionFields({ control, person, storedAssignee, scope, isPersonRemoved }: ActionFieldsProps) {
    const { t } = useTranslation('compliance');
    const defaultDueDate = useDefaultDueDate();
    const { errors } = useFormState({ control });
    const { field: assigneeField } = useController({ control, name: 'assigneeId' });
    const { field: dueDateField } = useController({ control, name: 'dueDate' });
    const { field: completionField } = useController({ control, name: 'isCompleted' });

    return (
        <>
            <AssigneeChips
                leadingPeople={storedAssignee ? [storedAssignee, person] : [person]}
                scope={scope}
                isOptional
                value={assigneeField.value}
                onChange={assigneeField.onChange}
            />
            <RowGroup>
                <SwitchRow
                    title={t('editor.hasDueDate')}
                    value={dueDateField.value !== null}
                    onValueChange={hasDueDate => dueDateField.onChange(hasDueDate ? defaultDueDate : null)}
                />
                {dueDateField.value !== null && (
                    <DueDateRow value={dueDateField.value} onChange={dueDateField.onChange} />
                )}
                <SwitchRow
                    title={t('editor.isCompleted')}
                    value={completionField.value}
                    onValueChange={completionField.onChange}
                    disabled={isPersonRemoved}
                />
            </RowGroup>
            {/* It precedes the note, which can be the last thing above the fold. */}
            <AdministratorNoteHint name={person.displayName} isExported={scope === 'workstation'} />
            {(completionField.value || errors.completionNote) && (
                <FormNoteField control={control} name="completionNote" label={t('editor.completionNote')} />
            )}
            {(!completionField.value || errors.instruction) && (
                <FormNoteField control={control} name="instruction" label={t('editor.optionalInstruction')} />
            )}
        </>
    );
}
