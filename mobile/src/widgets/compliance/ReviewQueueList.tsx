import { AssessmentRow } from '@entities/assessment/AssessmentRow';
import { LowRiskSignOff } from '@features/reviews/LowRiskSignOff';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { apiRoutes } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { invalidateRoutes } from '@shared/api/queries';
import { useReviewQueue } from '@shared/hooks/reviews/use-reviews';
import { EmptyState, QueryList, Screen, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function ReviewQueueList() {
    const { t } = useTranslation('compliance');
    const navigation = useNavigation();
    const query = useReviewQueue();
    return (
        <Screen body="fixed" title={t('reviews.title')} subheader={<TeamFilterChip />}>
            <QueryList
                query={{
                    ...query,
                    refetch: () => invalidateRoutes(apiRoutes.listReviews, apiRoutes.listLowRiskReviews),
                }}
                renderItem={assessment => (
                    <AssessmentRow
                        showsPerson
                        assessment={assessment}
                        onPress={() =>
                            navigation.navigate('AssessmentDetail', { assessmentId: assessment.id, isInQueue: true })
                        }
                    />
                )}
                header={
                    Boolean(query.data?.length) && (
                        <>
                            <LowRiskSignOff />
                            <Text variant="caption" tone="muted" className="px-1">
                                {t('reviews.description')}
                            </Text>
                        </>
                    )
                }
                empty={
                    <EmptyState
                        illustration="review"
                        title={t('reviews.emptyTitle')}
                        message={t('reviews.emptyMessage')}
                    />
                }
            />
        </Screen>
    );
}
