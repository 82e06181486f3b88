import { getTrainingIcon } from '@entities/training/get-training-icon';
import { useTrainingDescription } from '@entities/training/use-training-description';
import { CompletionControl } from '@features/training/CompletionControl';
import { TrainingVideo } from '@features/training/TrainingVideo';
import { findActivityName, findDrawingName, type TrainingItem } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { hasErrorCode } from '@shared/api/errors';
import { useSetCompletion } from '@shared/hooks/training/use-set-completion';
import { useTrainingItem, useTrainingLibrary } from '@shared/hooks/training/use-training';
import { announceMessage } from '@shared/lib/accessibility';
import { triggerSuccessHaptic } from '@shared/lib/haptics';
import { Badge, Button, EmptyState, QueryView, Screen, SkeletonParagraphs, Text } from '@shared/ui';
import { Illustration } from '@shared/ui/illustrations';
import { MarkdownView } from '@shared/ui/markdown-view';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityOutline } from './ActivityOutline';
import { RelatedRisks } from './RelatedRisks';
import { SuggestedTraining } from './SuggestedTraining';

function TrainingHeading({ item }: { item: Omit<TrainingItem, 'markdown'> }) {
    const description = useTrainingDescription(item);
    const cover = findDrawingName(item.cover);
    return (
        <View className="gap-3 py-1">
            {cover && item.type === 'guide' && <Illustration name={cover} />}
            <Badge icon={getTrainingIcon(item)} label={description} />
            <Text variant="heading">{item.title}</Text>
        </View>
    );
}

export function TrainingItemView({ trainingId }: { trainingId: string }) {
    const { t } = useTranslation('training');
    const navigation = useNavigation();
    const enqueueCompletion = useSetCompletion(trainingId);
    const query = useTrainingItem(trainingId);
    const summary = useTrainingLibrary().data?.find(({ id }) => id === trainingId);
    // `summary` has every field except `markdown`, so the screen renders before `query` resolves.
    const item = query.data ?? summary;

    function setCompletion(isCompleted: boolean) {
        enqueueCompletion(isCompleted);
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
    const activityName = findActivityName(item?.activity);
    const completionControl = summary && hasContent && (
        <CompletionControl
            completedAt={summary.completedAt}
            variant={activityName ? 'secondary' : 'primary'}
            onChange={setCompletion}
        />
    );
    const footer = activityName ? (
        <Button
            icon="play"
            label={t('start')}
            onPress={() => navigation.navigate('Activity', { trainingId, activityName })}
        />
    ) : (
        completionControl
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
            {activityName && <ActivityOutline activityName={activityName} />}
            {activityName && completionControl}
            {hasContent && <RelatedRisks trainingId={trainingId} />}
            {hasContent && <SuggestedTraining trainingId={trainingId} />}
        </Screen>
    );
}
