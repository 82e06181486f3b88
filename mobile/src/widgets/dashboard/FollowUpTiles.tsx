import { useHasNarrowTiles } from '@entities/dashboard/use-has-narrow-tiles';
import type { Dashboard } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useFollowUpCounts } from '@shared/hooks/compliance/use-risk-records';
import { useFunnel } from '@shared/hooks/funnel/use-funnel';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { Banner, Card, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface FollowUp {
    title: string;
    count: number;
    tone?: 'danger';
    onPress: () => void;
}

function FollowUpTile({ title, count, tone, onPress }: FollowUp) {
    const countText = useFormatters().formatNumber(count);
    return (
        <Card
            label={`${title} ${countText}`}
            tone={tone}
            onPress={onPress}
            containerClassName={useHasNarrowTiles() ? 'grow basis-2/5' : 'grow basis-full'}
            className="min-h-14 flex-row items-center gap-2 px-4 py-2"
        >
            <Text variant="caption" tone={tone} className="flex-1 font-semibold">
                {title}
            </Text>
            <Text variant="header" tone={tone}>
                {countText}
            </Text>
        </Card>
    );
}

/** One tile per list that is waiting for an administrator. */
export function FollowUpTiles({ dashboard }: { dashboard: Dashboard }) {
    const { t } = useTranslation(['dashboard', 'compliance', 'reminders']);
    const navigation = useNavigation();
    const { data: counts, isError, refetch } = useFollowUpCounts();
    const { data: funnel } = useFunnel(useTeamFilter()?.id);
    const followUps: FollowUp[] = [
        // First, because the shares directly above leave these people out.
        {
            title: t('reminders:filter.not_joined'),
            count: funnel?.not_joined ?? 0,
            onPress: () => navigation.navigate('Funnel', { filter: 'not_joined' }),
        },
        {
            title: t('followUp.overdueActions'),
            count: dashboard.overdueActionCount,
            tone: 'danger',
            onPress: () => navigation.navigate('Actions', { status: 'overdue' }),
        },
        {
            title: t('compliance:followUp.newRequests'),
            count: counts?.newRequestCount ?? 0,
            onPress: () => navigation.navigate('Actions', { status: 'new' }),
        },
        {
            title: t('compliance:check.title'),
            count: counts?.uncheckedRiskCount ?? 0,
            onPress: () => navigation.navigate('UncheckedRisks'),
        },
        {
            title: t('followUp.reviews'),
            count: dashboard.pendingReviewCount ?? 0,
            onPress: () => navigation.navigate('ReviewQueue'),
        },
    ];
    const pendingFollowUps = followUps.filter(({ count }) => count > 0);
    return (
        <>
            {pendingFollowUps.length > 0 && (
                <View className="flex-row flex-wrap gap-2">
                    {pendingFollowUps.map(followUp => (
                        <FollowUpTile key={followUp.title} {...followUp} />
                    ))}
                </View>
            )}
            {isError && (
                <Banner
                    tone="warning"
                    icon="refresh-cw"
                    title={t('compliance:followUp.unavailable')}
                    onPress={refetch}
                />
            )}
        </>
    );
}
