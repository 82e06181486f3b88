import { RiskLevelBadge } from '@entities/risk/RiskBadges';
import { useIsDueVisible } from '@features/assessment/use-is-due-visible';
import type { AssessmentDetail, RiskItem } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { useAssessmentSummary } from '@shared/hooks/assessment/use-assessment-summary';
import { getWorkplaceProgress } from '@shared/lib/assessment/workplace-items';
import { Badge, Icon, ProgressBar, Skeleton, SpringPressable, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryCard } from './SummaryCard';

function DueBadge() {
    const { t } = useTranslation('home');
    return <Badge tone="warning" icon="clock" label={t('assessment.due')} />;
}

/** Also checks the section, because answers that an earlier release cached lack `isConfidential`. */
function isConfidentialItem({ answers }: AssessmentDetail, item: RiskItem): boolean {
    if (item.section === 'wellbeing') return true;
    return answers.some(({ questionId, isConfidential }) => questionId === item.questionId && isConfidential);
}

/** Opens the most serious open risk. With none left, it explains the level, which only a submission changes. */
function NextStep({ assessment, item }: { assessment: AssessmentDetail; item: RiskItem | undefined }) {
    const { t } = useTranslation('home');
    const navigation = useNavigation();
    // Other people may see the Home screen.
    const title = item && (isConfidentialItem(assessment, item) ? t('workplace.confidentialItem') : item.title);
    const label = title ? t('workplace.nextStep', { title }) : t('workplace.reassess');

    return (
        <SpringPressable
            label={label}
            onPress={() =>
                item ? navigation.navigate('RiskItem', { riskItemId: item.id }) : navigation.navigate('Assessment')
            }
            className="min-h-11 flex-row items-center gap-2 rounded-input bg-background px-3.5 py-2.5"
        >
            <Text variant={item ? 'label' : 'caption'} numberOfLines={item && 2} className="flex-1">
                {label}
            </Text>
            <Icon name="arrow-right" size={18} />
        </SpringPressable>
    );
}

function ProgressCard({ assessment, isDue }: { assessment: AssessmentDetail; isDue: boolean }) {
    const { t } = useTranslation(['home', 'assessment']);
    const navigation = useNavigation();
    const { riskCount, resolvedCount, nextItem } = getWorkplaceProgress(assessment);
    const { overallLevel } = assessment;

    function getSummary(): string {
        if (riskCount === 0) return t('workplace.noRisks');
        if (resolvedCount === 0) return t('workplace.risks', { count: riskCount });
        return t('workplace.progress', { resolvedCount, riskCount });
    }
    const summary = getSummary();
    const levelLabel = overallLevel && t(`assessment:level.${overallLevel}`);

    return (
        <View className="rounded-card bg-card">
            <SpringPressable
                label={[t('workplace.title'), summary, levelLabel, isDue && t('assessment.due')]
                    .filter(Boolean)
                    .join(' ')}
                onPress={() => navigation.navigate('RiskAssessment')}
                className="gap-2.5 px-4.5 py-3.5"
            >
                <View className="flex-row flex-wrap items-center justify-between gap-2">
                    <View className="shrink">
                        <Text variant="caption" tone="muted">
                            {t('workplace.title')}
                        </Text>
                        <Text variant="header" className="font-bold">
                            {summary}
                        </Text>
                    </View>
                    <View className="shrink flex-row flex-wrap gap-2">
                        {overallLevel && <RiskLevelBadge level={overallLevel} />}
                        {isDue && <DueBadge />}
                    </View>
                </View>
                {resolvedCount > 0 && (
                    <View aria-hidden>
                        <ProgressBar progress={resolvedCount / riskCount} label={summary} />
                    </View>
                )}
            </SpringPressable>
            {riskCount > 0 && (
                <View className="px-1.5 pb-1.5">
                    <NextStep assessment={assessment} item={nextItem} />
                </View>
            )}
        </View>
    );
}

export function WorkplaceCard() {
    const { t } = useTranslation(['home', 'common']);
    const navigation = useNavigation();
    const { isLoading } = useAssessmentSummary();
    const { query, assessment, dueReason } = useLatestAssessment();
    const isDue = useIsDueVisible(dueReason);
    if (assessment) return <ProgressCard assessment={assessment} isDue={isDue} />;
    if (isLoading) return <Skeleton className="h-20" />;
    if (query.data === undefined) {
        return (
            <SummaryCard
                title={t('workplace.title')}
                caption={t('common:states.errorTitle')}
                onPress={() => navigation.navigate('RiskAssessment')}
            />
        );
    }

    return (
        <SummaryCard
            title={t('workplace.title')}
            caption={t('workplace.notAssessed')}
            badgeLabels={isDue ? [t('assessment.due')] : []}
            badges={isDue && <DueBadge />}
            onPress={() => navigation.navigate('Assessment')}
        />
    );
}
