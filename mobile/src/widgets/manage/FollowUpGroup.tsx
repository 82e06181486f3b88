import { useNavigation } from '@react-navigation/native';
import { useFollowUpCounts } from '@shared/hooks/compliance/use-risk-records';
import { useDashboard } from '@shared/hooks/dashboard/use-dashboard';
import { useNewIncidentCount } from '@shared/hooks/incidents/use-incidents';
import { useHasScope } from '@shared/hooks/session';
import { Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** The lists that wait for an administrator, with their counts in the filtered team. */
export function FollowUpGroup() {
    const { t } = useTranslation(['manage', 'compliance', 'incidents']);
    const { navigate } = useNavigation();
    const hasWorkstationScope = useHasScope('workstation');
    const hasWellbeingScope = useHasScope('wellbeing');
    const dashboard = useDashboard().data;
    const { data: counts, isError, refetch } = useFollowUpCounts();
    const newIncidentCount = useNewIncidentCount();

    function formatCount(status: 'waiting' | 'new' | 'overdue', count: number | null | undefined) {
        return count ? t(`menu.${status}Count`, { count }) : undefined;
    }

    const actionCounts = [
        formatCount('new', counts?.newRequestCount),
        formatCount('overdue', counts?.overdueActionCount),
    ];
    return (
        <RowGroup title={t('menu.followUp')}>
            {hasWorkstationScope && (
                <Row
                    icon="check-square"
                    title={t('menu.reviews')}
                    value={formatCount('waiting', dashboard?.pendingReviewCount)}
                    onPress={() => navigate('ReviewQueue')}
                />
            )}
            <Row
                icon="tool"
                title={t('menu.actions')}
                value={actionCounts.filter(Boolean).join(' · ')}
                onPress={() => navigate('Actions')}
            />
            <Row
                icon="shield"
                title={t('compliance:check.title')}
                value={formatCount('waiting', counts?.uncheckedRiskCount)}
                onPress={() => navigate('UncheckedRisks')}
            />
            {hasWorkstationScope && (
                <Row
                    icon="alert-octagon"
                    title={t('incidents:list.title')}
                    value={formatCount('new', newIncidentCount)}
                    onPress={() => navigate('Incidents')}
                />
            )}
            {hasWellbeingScope && (
                <Row icon="smile" title={t('menu.checkIns')} onPress={() => navigate('CheckInReview')} />
            )}
            {isError && (
                <Row
                    icon="refresh-cw"
                    title={t('compliance:followUp.unavailable')}
                    hasChevron={false}
                    onPress={refetch}
                />
            )}
        </RowGroup>
    );
}
