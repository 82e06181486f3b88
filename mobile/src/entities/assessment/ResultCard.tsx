import { RiskLevelBadge } from '@entities/risk/RiskBadges';
import type { AssessmentDetail } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { countOpenItems } from '@shared/lib/assessment/workplace-items';
import { Card, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RiskRing } from './RiskRing';

interface ResultCardProps {
    assessment: AssessmentDetail;
    /** When true, the headline is the risk count instead of advice, and the card gives the score. */
    isRecord?: boolean;
}

export function ResultCard({ assessment, isRecord = false }: ResultCardProps) {
    const { t } = useTranslation(['assessment', 'home']);
    const { formatDate } = useFormatters();
    const isLargeText = useIsLargeText();
    const { riskItems, overallLevel, score, submittedAt, startedAt } = assessment;
    const counts = countOpenItems(assessment);
    const date = formatDate(submittedAt ?? startedAt).replaceAll(' ', '\u00A0');

    function getHeadline(): string {
        if (riskItems.length === 0) return t('result.noRisks');
        if (isRecord) return t('detail.found', { count: riskItems.length });
        if (counts.red > 0) return t('result.startWithRed', { count: counts.red });
        return counts.amber > 0 ? t('result.improveSoon', { count: counts.amber }) : t('result.allResolved');
    }

    function getCaption(): string {
        if (isRecord) return t('result.scoreAndDate', { score, date });
        return riskItems.some(({ status }) => status === 'resolved')
            ? t('home:workplace.ratedBeforeFixes', { date })
            : date;
    }

    return (
        <Card className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
            <RiskRing counts={counts} caption={isRecord ? t('detail.leftOpen') : t('result.toFix')} />
            <View className={isLargeText ? 'basis-full gap-1.5' : 'shrink grow basis-[7.5rem] gap-1.5'}>
                {overallLevel && <RiskLevelBadge level={overallLevel} />}
                <Text variant="title">{getHeadline()}</Text>
                <Text variant="caption" tone="muted">
                    {getCaption()}
                </Text>
            </View>
            {isRecord && score > 0 && (
                <Text variant="footnote" tone="muted" className="basis-full">
                    {t('result.scoreHint')}
                </Text>
            )}
        </Card>
    );
}
