import { getBadgeStatus, TrackingBadge } from '@entities/support/TrackingBadge';
import { UnsubmittedChangesBanner } from '@features/assessment/UnsubmittedChangesBanner';
import { CheckInWeek } from '@features/check-in/CheckInWeek';
import { ReportIncidentRow } from '@features/incidents/ReportIncidentRow';
import { OutboxBanner } from '@features/outbox/OutboxBanner';
import { DuePromptBanner, NextPromptBanner } from '@features/prompts/PromptBanners';
import { apiRoutes } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { queryClient, refetchStaleRoutes } from '@shared/api/queries';
import { useCheckIns } from '@shared/hooks/check-in/use-check-ins';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useIsAdministrator } from '@shared/hooks/session';
import {
    findActiveRequest,
    useOwnSupportRequests,
    type TrackedRequest,
} from '@shared/hooks/support/use-own-support-requests';
import { useIsShortWindow } from '@shared/hooks/theme/use-is-short-window';
import { useRefreshOnReturn } from '@shared/hooks/use-refresh-on-return';
import { refreshMe } from '@shared/lib/session/membership';
import { synchroniseSession } from '@shared/lib/session/session';
import { FadeIn, Row, RowGroup, Screen, Skeleton } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OwnActionsCard } from '@widgets/compliance/OwnActionsCard';
import { CheckInTile } from './CheckInTile';
import { AssessmentTile, SupportButton, SupportTile } from './HomeTiles';
import { SummaryCard } from './SummaryCard';
import { WorkplaceCard } from './WorkplaceCard';

const SUPPORT_POLL_INTERVAL_MS = 30_000;

function refreshHome() {
    return Promise.all([synchroniseSession(), queryClient.refetchQueries({ type: 'active' })]);
}

/** Also refetches the membership, which is the only response with the role and the schedule. */
function refreshSummaries() {
    refetchStaleRoutes(apiRoutes.getAssessmentState, apiRoutes.listQuestions, apiRoutes.listCheckIns);
    void refreshMe();
}

function ActiveRequestCard({ request }: { request: TrackedRequest }) {
    const { t } = useTranslation(['home', 'support']);
    const navigation = useNavigation();
    const { formatDateTime } = useFormatters();
    const { createdAt } = request;
    const status = getBadgeStatus(request);

    // `category` is confidential, and other people may see the Home screen.
    return (
        <SummaryCard
            title={t('request')}
            caption={status === 'queued' ? t('support:confirmation.queuedMessage') : formatDateTime(createdAt)}
            badges={<TrackingBadge status={status} />}
            badgeLabels={[t(`support:status.${status}`)]}
            onPress={() => navigation.navigate('SupportTracking')}
        />
    );
}

function WeekCard() {
    const { t } = useTranslation(['checkIn', 'common']);
    const navigation = useNavigation();
    const { query, checkIns } = useCheckIns();
    const openHistory = () => navigation.navigate('CheckInHistory');
    if (query.data || checkIns.length > 0) return <CheckInWeek checkIns={checkIns} onPress={openHistory} />;
    if (query.isPending) return <Skeleton className="h-32" />;
    return <SummaryCard title={t('week.title')} caption={t('common:states.errorTitle')} onPress={openHistory} />;
}

/** The screens that an employee has as tabs. */
function EmployeeTabRows() {
    const { t } = useTranslation('home');
    const navigation = useNavigation();
    return (
        <RowGroup>
            <Row icon="monitor" title={t('tabs.MyWorkplace')} onPress={() => navigation.navigate('MyWorkplace')} />
            <Row icon="play-circle" title={t('tabs.Training')} onPress={() => navigation.navigate('Training')} />
            <Row icon="info" title={t('tabs.Information')} onPress={() => navigation.navigate('Information')} />
        </RowGroup>
    );
}

/**
 * "I need support" never needs a scroll: only content of a bounded height precedes its tile, and a short window pins it
 * to the footer instead.
 */
export function Home() {
    const { t } = useTranslation(['home', 'support']);
    const navigation = useNavigation();
    const isAdministrator = useIsAdministrator();
    const { requests } = useOwnSupportRequests(SUPPORT_POLL_INTERVAL_MS);
    const activeRequest = findActiveRequest(requests);
    const isShortWindow = useIsShortWindow();
    useRefreshOnReturn(refreshSummaries);

    return (
        <Screen
            title={t('title')}
            action={{ icon: 'settings', label: t('settings'), onPress: () => navigation.navigate('Settings') }}
            onRefresh={refreshHome}
            footer={isShortWindow && <SupportButton />}
        >
            <DuePromptBanner />
            <OutboxBanner />
            <WorkplaceCard />
            <CheckInTile />
            <View className="flex-row gap-3">
                {!isShortWindow && <SupportTile />}
                <AssessmentTile isFullWidth={isShortWindow} />
            </View>
            <UnsubmittedChangesBanner onPress={() => navigation.navigate('Assessment')} />
            {activeRequest && <ActiveRequestCard request={activeRequest} />}
            <NextPromptBanner />
            <OwnActionsCard />
            <FadeIn index={4}>
                <WeekCard />
            </FadeIn>
            {isAdministrator && <EmployeeTabRows />}
            <RowGroup>
                {requests.length > 0 && !activeRequest && (
                    <Row
                        icon="archive"
                        title={t('support:tracking.earlier')}
                        onPress={() => navigation.navigate('SupportTracking')}
                    />
                )}
                <Row
                    icon="phone"
                    title={t('support:crisis.title')}
                    onPress={() => navigation.navigate('CrisisLines')}
                />
            </RowGroup>
            <ReportIncidentRow />
        </Screen>
    );
}
