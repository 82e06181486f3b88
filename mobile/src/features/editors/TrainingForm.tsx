import { isMediaFileUrl, TEXT_LIMITS, videoUrlSchema, type TrainingItem } from '@nookwell/contract';
import { TrainingVideo } from '@features/training/TrainingVideo';
import { useAllQuestions } from '@shared/hooks/editors/use-all-questions';
import { useCloseEditor } from '@shared/hooks/editors/use-close-editor';
import { useEditorForm } from '@shared/hooks/editors/use-editor-form';
import { useDeleteTrainingItem, useSaveTrainingItem } from '@shared/hooks/editors/use-training-mutations';
import { getNextFieldProps } from '@shared/lib/get-next-field-props';
import { Banner, Chips, FormTextField } from '@shared/ui';
import { MarkdownView } from '@shared/ui/markdown-view';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentPreview } from './ContentPreview';
import { DestructiveAction } from './DestructiveAction';
import { EditorScreen } from './EditorScreen';
import { MarkdownField } from './MarkdownField';
import { createTrainingValues, trainingFormSchema } from './training-values';

const TRAINING_TYPES = ['guide', 'video'] as const;

function DeleteTrainingAction({ item, onDeleted }: { item: TrainingItem; onDeleted: () => void }) {
    const { t } = useTranslation(['editors', 'common']);
    const mutation = useDeleteTrainingItem(item.id);
    const questions = useAllQuestions().data ?? [];
    const linkCount = questions.filter(({ options }) =>
        options.some(option => option.trainingIds.includes(item.id))
    ).length;
    return (
        <DestructiveAction
            label={t(`training.delete.${item.type}`)}
            confirmation={{
                title: t('deleteTitle', { title: item.title }),
                message: linkCount > 0 ? t('training.deleteLinked', { count: linkCount }) : t('training.deleteMessage'),
                confirmLabel: t('common:actions.delete'),
            }}
            mutation={mutation}
            onConfirm={() => mutation.mutate(undefined, { onSuccess: onDeleted })}
        />
    );
}

export function TrainingForm({ item }: { item?: TrainingItem }) {
    const { t } = useTranslation('editors');
    const savedValues = useMemo(() => createTrainingValues(item), [item]);
    const form = useEditorForm(trainingFormSchema, savedValues, { videoUrl: t('training.invalidUrl') });
    const { control } = form;
    const closeEditor = useCloseEditor(form.formState.isDirty);
    const saveMutation = useSaveTrainingItem(item?.id);

    const [type, title, markdown, videoUrlText] = useWatch({
        control,
        name: ['type', 'title', 'markdown', 'videoUrl'],
    });
    const videoUrl = videoUrlSchema.safeParse(videoUrlText).data;

    return (
        <EditorScreen
            title={t(item ? `training.types.${item.type}` : 'training.newTitle')}
            form={form}
            saveMutation={saveMutation}
            onSaved={() => closeEditor(t('training.saved'))}
            preview={
                <ContentPreview title={title}>
                    {type === 'video'
                        ? videoUrl && <TrainingVideo videoUrl={videoUrl} title={title} />
                        : markdown.trim() && <MarkdownView markdown={markdown} />}
                </ContentPreview>
            }
        >
            {/* A saved item keeps its type: a change would delete its text or URL. */}
            {!item && (
                <Chips
                    label={t('training.type')}
                    options={TRAINING_TYPES.map(value => ({ value, label: t(`training.types.${value}`) }))}
                    value={type}
                    onChange={value => form.setValue('type', value, { shouldDirty: true })}
                />
            )}
            <FormTextField
                control={control}
                name="title"
                label={t('titleField')}
                maxCharacters={TEXT_LIMITS.title}
                {...getNextFieldProps(form, type === 'video' ? 'videoUrl' : 'markdown')}
            />
            {type === 'video' ? (
                <>
                    <FormTextField
                        control={control}
                        name="videoUrl"
                        label={t('training.videoUrl')}
                        hint={t('training.videoUrlHint')}
                        maxCharacters={TEXT_LIMITS.url}
                        placeholder="https://"
                        inputMode="url"
                        autoCapitalize="none"
                        autoCorrect={false}
                        enterKeyHint="done"
                    />
                    {videoUrl && !isMediaFileUrl(videoUrl) ? (
                        <Banner
                            tone="warning"
                            icon="external-link"
                            title={t('training.webPageTitle')}
                            message={t('training.webPageMessage')}
                        />
                    ) : null}
                </>
            ) : (
                <MarkdownField control={control} name="markdown" label={t('training.markdown')} />
            )}
            <FormTextField
                control={control}
                name="durationMin"
                label={t('training.duration')}
                inputMode="numeric"
                enterKeyHint="done"
            />
            {item && <DeleteTrainingAction item={item} onDeleted={() => closeEditor(t('training.deleted'))} />}
        </EditorScreen>
    );
}
