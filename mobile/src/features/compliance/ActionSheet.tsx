import { useActionHeading } from '@entities/action/use-action-heading';
import { ConflictChoices, ConflictFooter, type FieldDescriptions } from '@features/editors/ConflictChoices';
import { SaveFooter } from '@features/editors/SaveFooter';
import type { Action, PersonReference } from '@nookwell/contract';
import { actionApi, useFreshAction } from '@shared/hooks/compliance/use-compliance';
import { useRecordEditor } from '@shared/hooks/editors/use-record-editor';
import { useDiscardConfirmation } from '@shared/hooks/forms/use-discard-guard';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useAdministrators } from '@shared/hooks/support/use-administrators';
import { Card, Hint, QueryView, Sheet, showToast, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { actionFormSchema, createActionValues, type ActionValues } from './action-values';
import { ActionFields } from './ActionFields';

export interface EditableAction extends Action {
    person: PersonReference;
    riskTitle: string;
}

interface ActionSheetProps {
    action: EditableAction;
    onClose: () => void;
    onOpenTimeline?: () => void;
}

/** Assigns, schedules and completes an action. */
export function ActionSheet({ action, onClose, onOpenTimeline }: ActionSheetProps) {
    const { t } = useTranslation('compliance');
    const heading = useActionHeading(action);
    const { formatDate } = useFormatters();
    const administrators = useAdministrators().data?.items ?? [];
    const query = useFreshAction(action.id);
    const editor = useRecordEditor(
        { record: query.data ?? action, api: actionApi, schema: actionFormSchema, getValues: createActionValues },
        outcome => {
            if (outcome?.status !== 'saved') return;
            showToast(t('editor.saved'));
            onClose();
        }
    );
    const confirmDiscard = useDiscardConfirmation(editor.saveState);

    const assignees = [
        editor.conflict?.latestRecord.assignee,
        editor.record?.assignee,
        action.person,
        ...administrators,
    ];
    const fields: FieldDescriptions<ActionValues> = {
        assigneeId: {
            label: t('editor.assignee'),
            format: id => assignees.find(person => person?.id === id)?.displayName ?? t('editor.nobody'),
        },
        dueDate: { label: t('editor.dueDate'), format: date => (date ? formatDate(date) : '') },
        instruction: { label: t('editor.instruction') },
        isCompleted: { label: t('editor.isCompleted') },
        completionNote: { label: t('editor.completionNote') },
    };

    async function handleClose() {
        if (editor.saveState !== 'saving' && (!editor.hasUnsavedEdits || (await confirmDiscard()))) onClose();
    }

    return (
        <Sheet
            isOpen
            title={heading}
            onClose={handleClose}
            footer={
                editor.conflict ? (
                    <ConflictFooter editor={editor} />
                ) : (
                    <SaveFooter editor={editor} disabled={!query.data} />
                )
            }
        >
            <Card className="gap-1">
                <Text variant="strong">{action.riskTitle}</Text>
                <Text variant="caption" tone="muted">
                    {`${action.person.displayName} · ${formatDate(action.createdAt)}`}
                </Text>
                {action.note !== null && <Text className="pt-1">{action.note}</Text>}
                {action.completedAt !== null && action.instruction !== null && <Text>{action.instruction}</Text>}
            </Card>
            {editor.conflict ? (
                <ConflictChoices editor={editor} fields={fields} />
            ) : (
                <QueryView query={query}>
                    {({ scope, isPersonRemoved }) => (
                        <ActionFields
                            control={editor.form.control}
                            person={action.person}
                            storedAssignee={editor.record?.assignee ?? null}
                            scope={scope}
                            isPersonRemoved={isPersonRemoved}
                        />
                    )}
                </QueryView>
            )}
            {onOpenTimeline && !editor.hasUnsavedEdits && (
                <Hint icon="list" text={t('editor.openTimeline')} onPress={onOpenTimeline} />
            )}
        </Sheet>
    );
}
