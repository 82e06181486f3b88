import { questionInputSchema, TEXT_LIMITS, type Question } from '@nookwell/contract';
import { useCloseEditor } from '@shared/hooks/editors/use-close-editor';
import { useEditorForm } from '@shared/hooks/editors/use-editor-form';
import { useSaveQuestion, useSetQuestionRetired } from '@shared/hooks/editors/use-question-mutations';
import { Banner, ErrorNotice, FormTextField, Hint, RowGroup, showToast, SwitchRow } from '@shared/ui';
import { useMemo } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DestructiveAction } from './DestructiveAction';
import { EditorScreen } from './EditorScreen';
import { OptionList } from './OptionList';
import { createQuestionValues } from './question-values';
import { QuestionPreview } from './QuestionPreview';
import { SectionRow } from './SectionRow';

export function QuestionForm({ question }: { question?: Question }) {
    const { t } = useTranslation('editors');
    const savedValues = useMemo(() => createQuestionValues(question), [question]);
    const form = useEditorForm(questionInputSchema, savedValues, { riskTitle: t('option.riskTitleMissing') });
    const { isDirty } = form.formState;
    const closeEditor = useCloseEditor(isDirty);
    const saveMutation = useSaveQuestion(question?.id);
    const retireMutation = useSetQuestionRetired();

    function setRetired(id: string, retired: boolean) {
        const message = t(retired ? 'question.retired' : 'question.restored');
        // Unsaved edits keep the editor open.
        retireMutation.mutate(
            { id, retired },
            { onSuccess: () => (isDirty ? showToast(message) : closeEditor(message)) }
        );
    }

    return (
        <EditorScreen
            title={t(question ? 'question.editTitle' : 'question.newTitle')}
            form={form}
            saveMutation={saveMutation}
            onSaved={() => closeEditor(t('question.saved'))}
            preview={<QuestionPreview form={form} />}
        >
            {question?.retired && (
                <>
                    <Banner
                        icon="archive"
                        title={t('question.retiredTitle')}
                        message={t('question.retiredMessage')}
                        action={{ label: t('question.restore'), onPress: () => setRetired(question.id, false) }}
                    />
                    <ErrorNotice error={retireMutation.error} />
                </>
            )}
            <FormTextField
                multiline
                control={form.control}
                name="text"
                label={t('question.text')}
                maxCharacters={TEXT_LIMITS.questionText}
                submitBehavior="blurAndSubmit"
                enterKeyHint="done"
            />
            <RowGroup>
                <Controller
                    control={form.control}
                    name="section"
                    render={({ field }) => <SectionRow value={field.value} onChange={field.onChange} />}
                />
                <Controller
                    control={form.control}
                    name="required"
                    render={({ field }) => (
                        <SwitchRow title={t('question.required')} value={field.value} onValueChange={field.onChange} />
                    )}
                />
            </RowGroup>
            <OptionList form={form} />
            {question && <Hint icon="clock" text={t('question.historyHint')} />}
            {question && !question.retired && (
                <DestructiveAction
                    icon="archive"
                    label={t('question.retire')}
                    confirmation={{
                        title: t('question.retireTitle'),
                        message: t('question.retireMessage'),
                        confirmLabel: t('question.retireConfirm'),
                    }}
                    mutation={retireMutation}
                    onConfirm={() => setRetired(question.id, true)}
                />
            )}
        </EditorScreen>
    );
}
