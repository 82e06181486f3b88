import {
    actionUpdateSchema,
    addCalendarDays,
    getCalendarDate,
    TEXT_LIMITS,
    type Action,
    type PersonReference,
} from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import { useUpdateAction } from '@shared/hooks/compliance/use-compliance';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useMe } from '@shared/hooks/session';
import { useAdministrators } from '@shared/hooks/support/use-administrators';
import {
    Card,
    Chips,
    ErrorNotice,
    FormSheet,
    FormTextField,
    Hint,
    Row,
    RowGroup,
    SectionHeading,
    showToast,
    SwitchRow,
    Text,
} from '@shared/ui';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

const DEFAULT_DUE_DAY_COUNT = 7;

export interface EditableAction extends Action {
    person: PersonReference;
    riskTitle: string;
}

interface ActionSheetProps {
    action: EditableAction;
    onClose: () => void;
    onOpenAssessment?: () => void;
}

/** Assigns, schedules and completes an action. */
export function ActionSheet({ action, onClose, onOpenAssessment }: ActionSheetProps) {
    const { t } = useTranslation(['compliance', 'assessment', 'common']);
    const { formatDate } = useFormatters();
    const { DateTimeInput } = useDeviceServices();
    const { timezone } = useMe().organisation.checkInSchedule;
    const administratorsQuery = useAdministrators();
    const updateMutation = useUpdateAction(action.id);

    const { control, formState, handleSubmit } = useSchemaForm(actionUpdateSchema, {
        assigneeId: action.assignee?.id ?? null,
        dueDate: action.dueDate,
        isCompleted: action.status === 'completed',
        completionNote: action.completionNote ?? '',
        version: action.version,
    });
    const { field: assigneeField } = useController({ control, name: 'assigneeId' });
    const { field: dueDateField } = useController({ control, name: 'dueDate' });
    const { field: completionField } = useController({ control, name: 'isCompleted' });

    // The current assignee is listed first, also when they are no longer an administrator.
    const otherAdministrators = administratorsQuery.data?.items.filter(({ id }) => id !== action.assignee?.id) ?? [];
    const assigneeOptions = [action.assignee ?? [], otherAdministrators]
        .flat()
        .map(({ id, displayName }) => ({ value: id, label: displayName }));
    const defaultDueDate = addCalendarDays(getCalendarDate(new Date(), timezone), DEFAULT_DUE_DAY_COUNT);

    function handleSuccess() {
        showToast(t('editor.saved'));
        onClose();
    }

    return (
        <FormSheet
            title={t(`assessment:action.heading.${action.kind}`)}
            submitLabel={t('common:actions.save')}
            isDirty={formState.isDirty}
            isPending={updateMutation.isPending}
            error={updateMutation.error}
            onSubmit={handleSubmit(body => updateMutation.mutate(body, { onSuccess: handleSuccess }))}
            onClose={onClose}
        >
            <Card className="gap-1">
                <Text variant="strong">{action.riskTitle}</Text>
                <Text variant="caption" tone="muted">
                    {`${action.person.displayName} · ${formatDate(action.createdAt)}`}
                </Text>
                {action.note !== null && <Text className="pt-1">{action.note}</Text>}
            </Card>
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
                />
            </RowGroup>
            {(completionField.value || formState.errors.completionNote) && (
                <FormTextField
                    control={control}
                    name="completionNote"
                    label={t('editor.completionNote')}
                    multiline
                    maxCharacters={TEXT_LIMITS.note}
                />
            )}
            {onOpenAssessment && !formState.isDirty ? (
                <Hint icon="clipboard" text={t('editor.openAssessment')} onPress={onOpenAssessment} />
            ) : (
                <Hint icon="eye" text={t('editor.reader', { name: action.person.displayName })} />
            )}
        </FormSheet>
    );
}
