import { isConfidentialByDefault, questionInputSchema, TEXT_LIMITS, type Question } from '@nookwell/contract';
import { useScreenEditor } from '@shared/hooks/editors/use-screen-editor';
import { questionApi, useSetQuestionRetired } from '@shared/hooks/editors/use-question-mutations';
import { useHasScope } from '@shared/hooks/session';
import { Banner, ErrorNotice, FormTextField, Hint, RowGroup, showToast, SwitchRow } from '@shared/ui';
import { getSectionIllustration, Illustration } from '@shared/ui/illustrations';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DestructiveAction } from './DestructiveAction';
import { DrawingRow, PICTURE_HEIGHT } from './DrawingRow';
import { EditorScreen } from './EditorScreen';
import { OptionList } from './OptionList';
import { createQuestionValues } from './question-values';
import { QuestionPreview } from './QuestionPreview';
import { SectionRow } from './SectionRow';
import { useQuestionFields } from './use-question-fields';

export function QuestionForm({ question }: { question?: Question }) {
    const { t } = useTranslation(['editors', 'scopes']);
    const isConfidentialityLocked = !useHasScope('all') && question?.isConfidential === true;
    const editor = useScreenEditor({
        record: question,
        api: questionApi,
        schema: questionInputSchema,
        getValues: createQuestionValues,
        initialValues: createQuestionValues(undefined),
        formatMessages: { riskTitle: t('option.riskTitleMissing') },
        savedMessage: t('question.saved'),
    });
    const { form } = editor;
    const sectionDrawing = getSectionIllustration(useWatch({ control: form.control, name: 'section' }));
    const fields = useQuestionFields();
    const retireMutation = useSetQuestionRetired();

    function setRetired(id: string, retired: boolean) {
        const message = t(retired ? 'question.retired' : 'question.restored');
        // Unsaved edits keep the editor open.
        retireMutation.mutate(
            { id, retired },
            { onSuccess: () => (editor.hasUnsavedEdits ? showToast(message) : editor.closeEditor(message)) }
        );
    }

    function selectSection(section: string) {
        if (section === form.getValues('section')) return;
        form.setValue('section', section, { shouldDirty: true });
        if (isConfidentialByDefault(section)) form.setValue('isConfidential', true, { shouldDirty: true });
    }

    function getOptionName(optionId: string): string {
        return t('option.name', { number: form.getValues('options').findIndex(({ id }) => id === optionId) + 1 });
    }

    return (
        <EditorScreen
            title={t(editor.record ? 'question.editTitle' : 'question.newTitle')}
            editor={editor}
            fields={fields}
            getItemName={getOptionName}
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
                    render={({ field }) => <SectionRow value={field.value} onChange={selectSection} />}
                />
                <Controller
                    control={form.control}
                    name="drawing"
                    render={({ field }) => (
                        <DrawingRow
                            title={t('question.drawing')}
                            value={field.value ?? null}
                            defaultOption={{
                                label: t('question.sectionDrawing'),
                                picture: <Illustration name={sectionDrawing} height={PICTURE_HEIGHT} />,
                            }}
                            onChange={field.onChange}
                        />
                    )}
                />
            </RowGroup>
            <OptionList form={form} />
            <RowGroup title={t('question.settings')}>
                <Controller
                    control={form.control}
                    name="required"
                    render={({ field }) => (
                        <SwitchRow title={t('question.required')} value={field.value} onValueChange={field.onChange} />
                    )}
                />
                <Controller
                    control={form.control}
                    name="isConfidential"
                    render={({ field }) => (
                        <SwitchRow
                            title={t('question.confidential')}
                            subtitle={t(
                                isConfidentialityLocked ? 'scopes:confidentialLock' : 'question.confidentialHint'
                            )}
                            disabled={isConfidentialityLocked}
                            value={field.value === true}
                            onValueChange={field.onChange}
                        />
                    )}
                />
            </RowGroup>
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
