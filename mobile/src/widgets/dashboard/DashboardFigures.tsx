import { SectionRiskBar } from '@entities/dashboard/SectionRiskBar';
import { ShareTile } from '@entities/dashboard/ShareTile';
import { FunnelCard } from '@features/funnel/FunnelCard';
import type { Dashboard } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useHasScope } from '@shared/hooks/session';
import { Badge, Card, FadeIn, Icon, Row, RowGroup, SpringPressable, Text } from '@shared/ui';
import { FollowUpRows } from '@widgets/compliance/FollowUpRows';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const MAX_SECTION_COUNT = 4;

function OpenRisksCard({ dashboard: { openRedCount, openRisksBySection } }: { dashboard: Dashboard }) {
    const { t } = useTranslation('dashboard');
    const { formatNumber } = useFormatters();
    const navigation = useNavigation();
    const sections = openRisksBySection.slice(0, MAX_SECTION_COUNT);
    const maximumCount = Math.max(...sections.map(({ redCount, amberCount }) => redCount + amberCount));
    return (
        <Card className="gap-0">
            <SpringPressable
                label={`${t('risks.title')} ${formatNumber(openRedCount)}`}
                onPress={() => navigation.navigate('OpenRisks', { colour: 'red' })}
                className="flex-row items-center gap-3"
            >
                <View className="flex-1">
                    <Text variant="caption" tone="muted">
                        {t('risks.title')}
                    </Text>
                    <Text variant="figure" tone={openRedCount > 0 ? 'danger' : 'default'}>
                        {formatNumber(openRedCount)}
                    </Text>
                </View>
                <Icon name="chevron-right" tone="muted" />
            </SpringPressable>
            {sections.map(risks => (
                <SectionRiskBar
                    key={risks.section}
                    risks={risks}
                    maximumCount={maximumCount}
                    onPress={() => navigation.navigate('OpenRisks', { section: risks.section })}
                />
            ))}
            {sections.length === 0 ? (
                <Text variant="caption" tone="muted">
                    {t('risks.empty')}
                </Text>
            ) : (
                <SpringPressable
                    label={t('risks.seeAll')}
                    onPress={() => navigation.navigate('OpenRisks')}
                    containerClassName="-mb-2 self-start"
                    className="min-h-11 justify-center"
                >
                    <Text variant="label" tone="accent">
                        {t('risks.seeAll')}
                    </Text>
                </SpringPressable>
            )}
        </Card>
    );
}

export function DashboardFigures({ dashboard }: { dashboard: Dashboard }) {
    const { t } = useTranslation(['dashboard', 'prompts']);
    const hasFunnel = useHasScope('workstation');
    const hasCheckIns = useHasScope('wellbeing');
    const { formatNumber } = useFormatters();
    const navigation = useNavigation();
    const { employeeCount, checkedInTodayCount, currentAssessmentCount, pendingReviewCount, overdueActionCount } =
        dashboard;
    return (
        <>
            <FadeIn index={1}>
                <View className="flex-row flex-wrap gap-3">
                    {hasCheckIns && (
                        <ShareTile
                            title={t('figures.checkedIn')}
                            count={checkedInTodayCount}
                            totalCount={dashboard.workingTodayCount ?? employeeCount}
                            emptyText={employeeCount > 0 ? t('prompts:review.nobodyWorking') : undefined}
                            onPress={() => navigation.navigate('CheckInReview')}
                        />
                    )}
                    {currentAssessmentCount !== null && (
                        <ShareTile
                            title={t('figures.assessed')}
                            count={currentAssessmentCount}
                            totalCount={employeeCount}
                            onPress={() => navigation.navigate('AssessmentStatus')}
                        />
                    )}
                </View>
            </FadeIn>
            <FadeIn index={2}>
                <OpenRisksCard dashboard={dashboard} />
            </FadeIn>
            <FadeIn index={3}>
                <FollowUpRows />
            </FadeIn>
            <FadeIn index={4}>
                <RowGroup>
                    {pendingReviewCount !== null && (
                        <Row
                            icon="clipboard"
                            title={t('followUp.reviews')}
                            value={formatNumber(pendingReviewCount)}
                            onPress={() => navigation.navigate('ReviewQueue')}
                        />
                    )}
                    <Row
                        icon="tool"
                        title={t('followUp.overdueActions')}
                        value={overdueActionCount === 0 ? formatNumber(0) : undefined}
                        trailing={
                            overdueActionCount > 0 && (
                                <Badge tone="danger" icon="clock" label={formatNumber(overdueActionCount)} />
                            )
                        }
                        onPress={() => navigation.navigate('Actions', { status: 'overdue' })}
                    />
                    <Row
                        icon="trending-up"
                        title={t('followUp.insights')}
                        onPress={() => navigation.navigate('Insights')}
                    />
                </RowGroup>
            </FadeIn>
            {hasFunnel && <FunnelCard />}
        </>
    );
}
