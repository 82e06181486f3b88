import {
    addCalendarDays,
    getCalendarDate,
    hasScope,
    TEXT_LIMITS,
    type ActionSummary,
    type PersonReference,
} from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import { useMe } from '@shared/hooks/session';
import { useAdministrators } from '@shared/hooks/support/use-administrators';
import { Chips, ErrorNotice, FormTextField, Row, RowGroup, SectionHeading, SwitchRow } from '@shared/ui';
import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ActionBody, ActionValues } from './action-values';

const DEFAULT_DUE_DAY_COUNT = 7;

interface ActionFieldsProps {
    control: Control<ActionValues, unknown, ActionBody>;
    storedAssignee: PersonReference | null;
    scope: ActionSummary['scope'];
    /** A removed person's action cannot be reopened. */
    isPersonRemoved: boolean;
}

export function ActionFields({ control, storedAssignee, scope, isPersonRemoved }: ActionFieldsProps) {
    const { t } = useTranslation('compliance');
    const { DateTimeInput } = useDeviceServices();
    const { timezone } = useMe().organisation.checkInSchedule;
    const administratorsQuery = useAdministrators();
    const { errors } = useFormState({ control });
    const { field: assigneeField } = useController({ control, name: 'assigneeId' });
    const { field: dueDateField } = useController({ control, name: 'dueDate' });
    const { field: completionField } = useController({ control, name: 'isCompleted' });

    // The current assignee is listed first, also when they are no longer an administrator.
    const otherAdministrators =
        administratorsQuery.data?.items.filter(
            ({ id, adminScope }) => id !== storedAssignee?.id && hasScope({ role: 'admin', adminScope }, scope)
        ) ?? [];
    const assigneeOptions = [storedAssignee ?? [], otherAdministrators]
        .flat()
        .map(({ id, displayName }) => ({ value: id, label: displayName }));
    const defaultDueDate = addCalendarDays(getCalendarDate(new Date(), timezone), DEFAULT_DUE_DAY_COUNT);

    return (
        <>
            <SectionHeading title={t('editor.assignee')} />
            <Chips<string | null>
                label={t('editor.assignee')}
                options={[{ value: null, label: t('editor.nobody') }, ...assigneeOptions]}
                value={assigneeField.value}
                onChange={assigneeField.onChange}
            />
            {!administratorsQuery.data && (
                <ErrorNotice error={administratorsQuery.error} onRetry={administratorsQuery.refetch} />
            )}
            <RowGroup>
                <SwitchRow
                    title={t('editor.hasDueDate')}
                    value={dueDateField.value !== null}
                    onValueChange={hasDueDate => dueDateField.onChange(hasDueDate ? defaultDueDate : null)}
                />
                {dueDateField.value !== null && (
                    <Row
                        title={t('editor.dueDate')}
                        trailing={
                            <DateTimeInput
                                mode="date"
                                label={t('editor.dueDate')}
                                value={dueDateField.value}
                                onChange={dueDateField.onChange}
                            />
                        }
                    />
                )}
                <SwitchRow
                    title={t('editor.isCompleted')}
                    value={completionField.value}
                    onValueChange={completionField.onChange}
                    disabled={isPersonRemoved}
                />
            </RowGroup>
            {(completionField.value || errors.completionNote) && (
                <FormTextField
                    control={control}
                    name="completionNote"
                    label={t('editor.completionNote')}
                    multiline
                    maxCharacters={TEXT_LIMITS.note}
                />
            )}
        </>
    );
}
