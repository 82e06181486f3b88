import { isMediaFileUrl, TEXT_LIMITS, videoUrlSchema, type TrainingItem } from '@nookwell/contract';
import { getTrainingIcon } from '@entities/training/get-training-icon';
import { TrainingVideo } from '@features/training/TrainingVideo';
import { useAllQuestions } from '@shared/hooks/editors/use-all-questions';
import { useScreenEditor } from '@shared/hooks/editors/use-screen-editor';
import { trainingItemApi, useDeleteTrainingItem } from '@shared/hooks/editors/use-training-mutations';
import { getNextFieldProps } from '@shared/lib/get-next-field-props';
import { Banner, Chips, FormTextField, Icon, RowGroup } from '@shared/ui';
import { Illustration } from '@shared/ui/illustrations';
import { MarkdownView } from '@shared/ui/markdown-view';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityRow } from './ActivityRow';
import { ContentPreview } from './ContentPreview';
import type { FieldDescriptions } from './ConflictChoices';
import { DestructiveAction } from './DestructiveAction';
import { DrawingRow, PICTURE_HEIGHT } from './DrawingRow';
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
    const { t } = useTranslation(['editors', 'drawings', 'activities']);
    const editor = useScreenEditor({
        record: item,
        api: trainingItemApi,
        schema: trainingFormSchema,
        getValues: createTrainingValues,
        initialValues: createTrainingValues(undefined),
        formatMessages: { videoUrl: t('training.invalidUrl') },
        savedMessage: t('training.saved'),
    });
    const { form, record } = editor;
    const { control } = form;
    const fields: FieldDescriptions<ReturnType<typeof createTrainingValues>> = {
        type: { label: t('training.type'), format: value => t(`training.types.${value}`) },
        title: { label: t('titleField') },
        videoUrl: { label: t('training.videoUrl') },
        markdown: { label: t('training.markdown') },
        durationMin: { label: t('training.duration') },
        cover: {
            label: t('training.cover'),
            format: name => (name ? t(`drawings:names.${name}`) : t('training.noCover')),
        },
        activity: {
            label: t('training.activity'),
            format: name => (name ? t(`activities:names.${name}`) : t('training.noActivity')),
        },
    };

    const [type, title, markdown, videoUrlText, cover, activity] = useWatch({
        control,
        name: ['type', 'title', 'markdown', 'videoUrl', 'cover', 'activity'],
    });
    const videoUrl = videoUrlSchema.safeParse(videoUrlText).data;

    return (
        <EditorScreen
            title={t(record ? `training.types.${record.type}` : 'training.newTitle')}
            editor={editor}
            fields={fields}
            preview={
                <ContentPreview title={title} cover={type === 'guide' && cover && <Illustration name={cover} />}>
                    {type === 'video'
                        ? videoUrl && <TrainingVideo videoUrl={videoUrl} title={title} />
                        : markdown.trim() && <MarkdownView markdown={markdown} />}
                </ContentPreview>
            }
        >
            {/* A saved item keeps its type: a change would delete its text or URL. */}
            {!record && (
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
            <RowGroup>
                <DrawingRow
                    title={t('training.cover')}
                    value={cover ?? null}
                    defaultOption={{
                        label: t('training.noCover'),
                        picture: (
                            <View className="items-center justify-center" style={{ height: PICTURE_HEIGHT }}>
                                <Icon name={getTrainingIcon({ type, activity })} size={32} />
                            </View>
                        ),
                    }}
                    onChange={name => form.setValue('cover', name, { shouldDirty: true })}
                />
                {type === 'guide' && (
                    <ActivityRow
                        value={activity ?? null}
                        onChange={name => form.setValue('activity', name, { shouldDirty: true })}
                    />
                )}
            </RowGroup>
            {record && (
                <DeleteTrainingAction item={record} onDeleted={() => editor.closeEditor(t('training.deleted'))} />
            )}
        </EditorScreen>
    );
}
