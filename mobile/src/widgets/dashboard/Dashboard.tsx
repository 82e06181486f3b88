import { ScopeNotice } from '@entities/scopes/ScopeNotice';
import { SetupChecklist } from '@features/dashboard/SetupChecklist';
import { FunnelCard } from '@features/funnel/FunnelCard';
import { NewIncidentsBanner } from '@features/incidents/NewIncidentsBanner';
import { NotificationPermissionBanner } from '@features/prompts/NotificationPermissionBanner';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { apiRoutes } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { invalidateRoutes } from '@shared/api/queries';
import { useDashboard } from '@shared/hooks/dashboard/use-dashboard';
import { useIsOnline } from '@shared/hooks/network';
import { useHasScope } from '@shared/hooks/session';
import { useOpenSupportRequests } from '@shared/hooks/support-queue/use-open-support-requests';
import { refreshMe } from '@shared/lib/session/membership';
import { Banner, FadeIn, QueryView, Row, RowGroup, Screen, Skeleton, SkeletonRows } from '@shared/ui';
import { SignalsCard } from '@widgets/signals/SignalsCard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DashboardFigures } from './DashboardFigures';
import { FollowUpTiles } from './FollowUpTiles';
import { OpenRequests } from './OpenRequests';
import { SectionRisksCard } from './SectionRisksCard';

function FiguresSkeleton() {
    return (
        <>
            <View className="flex-row gap-2">
                <Skeleton className="h-32 flex-1" />
                <Skeleton className="h-32 flex-1" />
                <Skeleton className="h-32 flex-1" />
            </View>
            <SkeletonRows rowCount={3} />
        </>
    );
}

function SupportRequests({ hasFigures }: { hasFigures: boolean }) {
    const { t } = useTranslation('dashboard');
    const query = useOpenSupportRequests();
    const requests = query.data?.items;
    const isQueueOutdated = !useIsOnline() || query.isError;
    return (
        <>
            {isQueueOutdated && (hasFigures || requests) && (
                <Banner tone="warning" icon="refresh-cw" title={t('requests.unavailable')} onPress={query.refetch} />
            )}
            {query.isPending && <Skeleton className="h-20" />}
            {requests && (requests.length > 0 || !isQueueOutdated) && <OpenRequests requests={requests} />}
        </>
    );
}

/**
 * Ordered by urgency. Requests and figures load separately, so that a failure of the figures never hides an urgent
 * request. The team filter applies only to what follows its chip.
 */
export function Dashboard() {
    const { t } = useTranslation('dashboard');
    const navigation = useNavigation();
    const hasWellbeingScope = useHasScope('wellbeing');
    const hasWorkstationScope = useHasScope('workstation');
    const canSetUp = useHasScope('all');
    const dashboardQuery = useDashboard();

    return (
        <Screen
            title={t('title')}
            action={{ icon: 'settings', label: t('settings'), onPress: () => navigation.navigate('Settings') }}
            onRefresh={() =>
                Promise.all([
                    dashboardQuery.refetch(),
                    invalidateRoutes(
                        apiRoutes.listSupportRequests,
                        apiRoutes.listSignals,
                        apiRoutes.getFunnel,
                        apiRoutes.listTeams,
                        apiRoutes.countIncidents,
                        apiRoutes.getFollowUpCounts
                    ),
                    refreshMe(),
                ])
            }
        >
            {hasWellbeingScope && <SupportRequests hasFigures={dashboardQuery.data !== undefined} />}
            {hasWellbeingScope && <SignalsCard />}
            <TeamFilterChip />
            <NewIncidentsBanner />
            <QueryView query={dashboardQuery} skeleton={<FiguresSkeleton />}>
                {dashboard => {
                    const checklist = canSetUp && <SetupChecklist setup={dashboard.setup} />;
                    const isNewOrganisation = !dashboard.setup.hasQuestions || !dashboard.setup.hasInvitedPeople;
                    return (
                        <>
                            {isNewOrganisation && checklist}
                            <FadeIn index={1}>
                                <DashboardFigures dashboard={dashboard} />
                            </FadeIn>
                            <FollowUpTiles dashboard={dashboard} />
                            {hasWorkstationScope && <FunnelCard />}
                            <SectionRisksCard sections={dashboard.openRisksBySection} />
                            <RowGroup>
                                <Row
                                    icon="trending-up"
                                    title={t('followUp.insights')}
                                    onPress={() => navigation.navigate('Insights')}
                                />
                            </RowGroup>
                            <ScopeNotice />
                            {hasWellbeingScope && <NotificationPermissionBanner />}
                            {!isNewOrganisation && checklist}
                        </>
                    );
                }}
            </QueryView>
        </Screen>
    );
}
