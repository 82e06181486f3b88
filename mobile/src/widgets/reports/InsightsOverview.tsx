import { WithheldFigures } from '@entities/reports/WithheldFigures';
import { RiskColourBadge } from '@entities/risk/RiskBadges';
import { ScopeNotice } from '@entities/scopes/ScopeNotice';
import { TrendCard } from '@features/reports/TrendCard';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { MIN_PEOPLE_PER_AVERAGE, type Insights } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useInsights } from '@shared/hooks/reports/use-reports';
import { useHasScope } from '@shared/hooks/session';
import { EmptyState, Hint, QueryView, Row, RowGroup, Screen, Skeleton } from '@shared/ui';
import { useTranslation } from 'react-i18next';

function CommonRisks({ risks }: { risks: Insights['commonRisks'] }) {
    const { t } = useTranslation('reports');
    const navigation = useNavigation();
    const getSectionName = useSectionName();
    return (
        <RowGroup title={t('insights.commonRisks')}>
            {risks.map(({ title, section, colour, personCount }, index) => (
                <Row
                    key={index}
                    title={title}
                    subtitle={`${t('insights.personCount', { count: personCount })} · ${getSectionName(section)}`}
                    trailing={<RiskColourBadge colour={colour} />}
                    hasChevron={false}
                    onPress={() =>
                        navigation.navigate('OpenRisks', {
                            title,
                            section,
                            colour: colour === 'green' ? undefined : colour,
                        })
                    }
                />
            ))}
        </RowGroup>
    );
}

function InsightsBody({ insights }: { insights: Insights }) {
    const { t } = useTranslation(['reports', 'dashboard']);
    const navigation = useNavigation();
    const { formatNumber, formatPercent } = useFormatters();
    const hasCheckIns = useHasScope('wellbeing');
    const hasWorkstationRisks = useHasScope('workstation');
    const isWithheld = hasCheckIns && insights.isSmallTeam;
    const hasActivity = [...insights.weeks, ...insights.previousWeeks].some(
        week => week.openRiskCount > 0 || (week.checkInRate ?? 0) > 0
    );
    if (!hasActivity && !isWithheld && insights.commonRisks.length === 0) {
        return (
            <EmptyState illustration="insights" title={t('insights.emptyTitle')} message={t('insights.emptyMessage')} />
        );
    }
    return (
        <>
            {isWithheld && <WithheldFigures figure="trends" />}
            {(hasWorkstationRisks || !isWithheld) && (
                <TrendCard
                    insights={insights}
                    metric="openRiskCount"
                    title={t('insights.openRisks')}
                    note={t('insights.openRisksNote')}
                    formatValue={formatNumber}
                    link={{ label: t('dashboard:risks.seeAll'), onPress: () => navigation.navigate('OpenRisks') }}
                />
            )}
            {hasCheckIns && !isWithheld && (
                <>
                    <TrendCard
                        insights={insights}
                        metric="checkInRate"
                        title={t('insights.checkInRate')}
                        note={t('insights.checkInRateNote')}
                        maximum={1}
                        formatValue={formatPercent}
                    />
                    <TrendCard
                        insights={insights}
                        metric="averageMood"
                        title={t('insights.averageMood')}
                        note={t('insights.averageMoodNote', { count: MIN_PEOPLE_PER_AVERAGE })}
                        minimum={1}
                        maximum={5}
                        formatValue={mood => formatNumber(mood, 1)}
                    />
                </>
            )}
            {insights.commonRisks.length > 0 && <CommonRisks risks={insights.commonRisks} />}
            {hasCheckIns && !isWithheld && (
                <Hint text={t('dashboard:withheld.commonRisks', { count: MIN_PEOPLE_PER_AVERAGE })} />
            )}
            <ScopeNotice />
        </>
    );
}

export function InsightsOverview() {
    const { t } = useTranslation('reports');
    const query = useInsights();
    return (
        <Screen title={t('insights.title')} onRefresh={query.refetch}>
            <TeamFilterChip />
            <QueryView
                query={query}
                skeleton={
                    <>
                        <Skeleton className="h-80" />
                        <Skeleton className="h-80" />
                    </>
                }
            >
                {insights => <InsightsBody insights={insights} />}
            </QueryView>
        </Screen>
    );
}
