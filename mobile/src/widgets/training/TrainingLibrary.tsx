import { ActivityTile } from '@entities/training/ActivityTile';
import { TrainingRow } from '@entities/training/TrainingRow';
import { apiRoutes, findActivityName, type TrainingSummary } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { refetchStaleRoutes } from '@shared/api/queries';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { useHasScope } from '@shared/hooks/session';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useTrainingLibrary } from '@shared/hooks/training/use-training';
import { useRefreshOnReturn } from '@shared/hooks/use-refresh-on-return';
import { findRecommendedItems } from '@shared/lib/assessment/recommended-training';
import { Button, Card, EmptyState, ProgressBar, QueryList, RowGroup, Screen, SectionHeading, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const refreshLibrary = () => refetchStaleRoutes(apiRoutes.listTraining);

function CompletionCard({ library }: { library: readonly TrainingSummary[] }) {
    const { t } = useTranslation('training');
    const completedCount = library.filter(({ completedAt }) => completedAt !== null).length;
    const text = t('progress', { completedCount, totalCount: library.length });
    return (
        <Card className="gap-3">
            <Text variant="title">{text}</Text>
            <ProgressBar progress={completedCount / library.length} label={text} />
        </Card>
    );
}

function ActivityTiles({ items, onOpen }: { items: TrainingSummary[]; onOpen: (item: TrainingSummary) => void }) {
    const isLargeText = useIsLargeText();
    if (items.length === 0) return null;
    if (isLargeText) {
        return (
            <RowGroup>
                {items.map(item => (
                    <TrainingRow key={item.id} item={item} onPress={() => onOpen(item)} />
                ))}
            </RowGroup>
        );
    }
    return (
        <View className="flex-row flex-wrap gap-3">
            {items.map(item => (
                <View key={item.id} className="grow basis-[8rem]">
                    <ActivityTile item={item} onPress={() => onOpen(item)} />
                </View>
            ))}
        </View>
    );
}

export function TrainingLibrary() {
    const { t } = useTranslation('training');
    const navigation = useNavigation();
    const canEditTraining = useHasScope('workstation');
    const query = useTrainingLibrary();
    useRefreshOnReturn(refreshLibrary);
    const { assessment } = useLatestAssessment();

    const library = query.data ?? [];
    const activities = library.filter(item => findActivityName(item.activity));
    const listedItems = library.filter(item => !activities.includes(item));
    const recommendedItems = findRecommendedItems(listedItems, assessment?.riskItems ?? []);
    const openItem = (item: TrainingSummary) => navigation.navigate('TrainingItem', { trainingId: item.id });
    const getGroup = (item: TrainingSummary) => (recommendedItems.includes(item) ? 'recommended' : 'library');
    const renderGroupHeading = (item: TrainingSummary) => <SectionHeading title={t(`group.${getGroup(item)}`)} />;

    const empty = (
        <EmptyState
            illustration="training"
            title={t('empty.title')}
            message={canEditTraining ? t('empty.administratorMessage') : t('empty.message')}
        >
            {canEditTraining && (
                <Button icon="plus" label={t('empty.action')} onPress={() => navigation.navigate('TrainingEditor')} />
            )}
        </EmptyState>
    );

    return (
        <Screen body="fixed" title={t('title')}>
            <QueryList
                query={query}
                items={[...new Set([...recommendedItems, ...listedItems])]}
                renderItem={item => <TrainingRow item={item} onPress={() => openItem(item)} />}
                getSectionKey={getGroup}
                renderSectionHeader={recommendedItems.length > 0 ? renderGroupHeading : undefined}
                header={
                    library.length > 0 && (
                        <>
                            <CompletionCard library={library} />
                            <ActivityTiles items={activities} onOpen={openItem} />
                        </>
                    )
                }
                empty={library.length === 0 ? empty : <></>}
            />
        </Screen>
    );
}
