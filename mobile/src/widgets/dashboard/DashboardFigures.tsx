import { FigureTile } from '@entities/dashboard/FigureTile';
import { RiskBar } from '@entities/dashboard/RiskBar';
import { ShareTile } from '@entities/dashboard/ShareTile';
import type { Dashboard } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useHasScope } from '@shared/hooks/session';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function DashboardFigures({ dashboard }: { dashboard: Dashboard }) {
    const { t } = useTranslation(['dashboard', 'prompts', 'assessment']);
    const hasCheckIns = useHasScope('wellbeing');
    const { formatNumber } = useFormatters();
    const navigation = useNavigation();
    const { employeeCount, currentAssessmentCount, openRedCount, openRisksBySection } = dashboard;
    const amberCount = openRisksBySection.reduce((sum, section) => sum + section.amberCount, 0);
    return (
        <View className="flex-row flex-wrap gap-2">
            {hasCheckIns && (
                <ShareTile
                    title={t('figures.checkedIn')}
                    count={dashboard.checkedInTodayCount}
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
                    onPress={() => navigation.navigate('Funnel', { filter: 'not_assessed' })}
                />
            )}
            <FigureTile
                title={t('figures.openRed')}
                value={formatNumber(openRedCount)}
                tone={openRedCount > 0 ? 'danger' : 'default'}
                bar={<RiskBar redCount={openRedCount} amberCount={amberCount} />}
                caption={t('assessment:summary.amberCount', { count: amberCount })}
                onPress={() => navigation.navigate('OpenRisks', { colour: 'red' })}
            />
        </View>
    );
}
