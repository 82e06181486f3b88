import { RiskLevelBadge } from '@entities/risk/RiskBadges';
import { useNavigation } from '@react-navigation/native';
import { useAssessmentSummary } from '@shared/hooks/assessment/use-assessment-summary';
import { Badge, Skeleton } from '@shared/ui';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from './SummaryCard';

export function WorkplaceCard() {
    const { t } = useTranslation(['home', 'assessment']);
    const navigation = useNavigation();
    const { isLoading, isDue, overallLevel, openRiskCount } = useAssessmentSummary();
    if (isLoading) return <Skeleton className="h-20" />;
    // `isDue` and `overallLevel` are both unset when the assessment query has failed.
    if (!isDue && !overallLevel) return null;

    const riskCaption = openRiskCount > 0 ? t('workplace.risks', { count: openRiskCount }) : t('workplace.noRisks');
    return (
        <SummaryCard
            title={t('workplace.title')}
            caption={overallLevel ? riskCaption : t('workplace.notAssessed')}
            badgeLabels={[
                ...(overallLevel ? [t(`assessment:level.${overallLevel}`)] : []),
                ...(isDue ? [t('assessment.due')] : []),
            ]}
            badges={
                <>
                    {overallLevel && <RiskLevelBadge level={overallLevel} />}
                    {isDue && <Badge tone="warning" icon="clock" label={t('assessment.due')} />}
                </>
            }
            onPress={() => navigation.navigate(overallLevel ? 'RiskAssessment' : 'Assessment')}
        />
    );
}
