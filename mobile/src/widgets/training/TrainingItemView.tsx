import { TRAINING_ICONS } from '@entities/training/training-icons';
import { useTrainingDescription } from '@entities/training/use-training-description';
import { CompletionControl } from '@features/training/CompletionControl';
import { TrainingVideo } from '@features/training/TrainingVideo';
import type { TrainingItem } from '@nookwell/contract';
import { hasErrorCode } from '@shared/api/errors';
import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import { useTrainingItem, useTrainingLibrary } from '@shared/hooks/training/use-training';
import { announceMessage } from '@shared/lib/accessibility';
import { triggerSuccessHaptic } from '@shared/lib/haptics';
import { getCreationTimestamp } from '@shared/lib/offline-queue/offline-queue';
import { Badge, EmptyState, QueryView, Screen, SkeletonParagraphs, Text } from '@shared/ui';
import { MarkdownView } from '@shared/ui/markdown-view';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RelatedRisks } from './RelatedRisks';
import { SuggestedTraining } from './SuggestedTraining';

function TrainingHeading({ item }: { item: Omit<TrainingItem, 'markdown'> }) {
    const description = useTrainingDescription(item);
    return (
        <View className="gap-3 py-1">
            <Badge icon={TRAINING_ICONS[item.type]} label={description} />
            <Text variant="heading">{item.title}</Text>
        </View>
    );
}

export function TrainingItemView({ trainingId }: { trainingId: string }) {
    const { t } = useTranslation('training');
    const enqueueChange = useEnqueueChange();
    const query = useTrainingItem(trainingId);
    const summary = useTrainingLibrary().data?.find(({ id }) => id === trainingId);
    // `summary` has every field except `markdown`, so the screen renders before `query` resolves.
    const item = query.data ?? summary;

    function setCompletion(isCompleted: boolean) {
        const body = { isCompleted, createdAt: getCreationTimestamp() };
        void enqueueChange('trainingCompletion', { params: { id: trainingId }, body });
        if (!isCompleted) return;
        triggerSuccessHaptic();
        announceMessage(t('completed'));
    }

    if (hasErrorCode(query.error, 'not_found')) {
        return (
            <Screen title={t('title')}>
                <EmptyState illustration="training" title={t('missing.title')} message={t('missing.message')} />
            </Screen>
        );
    }

    const hasContent = Boolean(item?.videoUrl ?? query.data);
    const footer = summary && hasContent && (
        <CompletionControl completedAt={summary.completedAt} onChange={setCompletion} />
    );
    return (
        <Screen title={t('title')} footer={footer} onRefresh={query.refetch}>
            {item && <TrainingHeading item={item} />}
            {item?.videoUrl ? (
                <TrainingVideo
                    videoUrl={item.videoUrl}
                    title={item.title}
                    onPlayToEnd={() => summary?.completedAt === null && setCompletion(true)}
                />
            ) : (
                <QueryView query={query} skeleton={<SkeletonParagraphs />}>
                    {({ markdown }) => <MarkdownView markdown={markdown ?? ''} />}
                </QueryView>
            )}
            {hasContent && <RelatedRisks trainingId={trainingId} />}
            {hasContent && <SuggestedTraining trainingId={trainingId} />}
        </Screen>
    );
}
