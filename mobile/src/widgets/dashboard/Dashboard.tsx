import { SetupChecklist } from '@features/dashboard/SetupChecklist';
import { NotificationPermissionBanner } from '@features/prompts/NotificationPermissionBanner';
import { useNavigation } from '@react-navigation/native';
import { useDashboard } from '@shared/hooks/dashboard/use-dashboard';
import { useIsOnline } from '@shared/hooks/network';
import { useOpenSupportRequests } from '@shared/hooks/support-queue/use-open-support-requests';
import { Banner, QueryView, Screen, Skeleton, SkeletonRows } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DashboardFigures } from './DashboardFigures';
import { OpenRequests } from './OpenRequests';

function FiguresSkeleton() {
    return (
        <>
            <View className="flex-row gap-3">
                <Skeleton className="h-32 flex-1" />
                <Skeleton className="h-32 flex-1" />
            </View>
            <SkeletonRows rowCount={3} />
        </>
    );
}

/** Requests and figures load separately, so that a failure of the figures never hides an urgent request. */
export function Dashboard() {
    const { t } = useTranslation('dashboard');
    const navigation = useNavigation();
    const dashboardQuery = useDashboard();
    const requestsQuery = useOpenSupportRequests();
    const requests = requestsQuery.data?.items;
    const isQueueOutdated = !useIsOnline() || requestsQuery.isError;

    return (
        <Screen
            title={t('title')}
            action={{ icon: 'settings', label: t('settings'), onPress: () => navigation.navigate('Settings') }}
            onRefresh={() => Promise.all([dashboardQuery.refetch(), requestsQuery.refetch()])}
        >
            {isQueueOutdated && (dashboardQuery.data ?? requests) && (
                <Banner
                    tone="warning"
                    icon="refresh-cw"
                    title={t('requests.unavailable')}
                    onPress={requestsQuery.refetch}
                />
            )}
            {requestsQuery.isPending && <Skeleton className="h-20" />}
            {requests && (requests.length > 0 || !isQueueOutdated) && <OpenRequests requests={requests} />}
            <QueryView query={dashboardQuery} skeleton={<FiguresSkeleton />}>
                {dashboard => {
                    const checklist = <SetupChecklist setup={dashboard.setup} />;
                    const isNewOrganisation = !dashboard.setup.hasQuestions || !dashboard.setup.hasInvitedPeople;
                    return (
                        <>
                            {isNewOrganisation && checklist}
                            <DashboardFigures dashboard={dashboard} />
                            <NotificationPermissionBanner />
                            {!isNewOrganisation && checklist}
                        </>
                    );
                }}
            </QueryView>
        </Screen>
    );
}
