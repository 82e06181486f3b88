import type { AssessmentDetail, Improvement } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Icon, SpringPressable, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function ImprovementRow({ improvement: { title, previousColour, colour } }: { improvement: Improvement }) {
    const { t } = useTranslation('assessment');
    return (
        <View accessible>
            <Text variant="label">{title}</Text>
            <Text variant="footnote" tone="success">
                {t('comparison.change', {
                    previousColour: t(`colour.${previousColour}`),
                    colour: t(`colour.${colour}`).toLowerCase(),
                })}
            </Text>
        </View>
    );
}

/** Lists `comparison.improvements`. It is initially collapsed, so that the open risks stay in the viewport. */
export function ComparisonCard({ assessment: { comparison, score } }: { assessment: AssessmentDetail }) {
    const { t } = useTranslation('assessment');
    const { formatDate } = useFormatters();
    const [isExpanded, setIsExpanded] = useState(false);
    if (!comparison?.improvements.length) return null;

    const { improvements, previousScore, previousSubmittedAt } = comparison;
    const title = t('comparison.title', { count: improvements.length });
    const scoreText = t('comparison.score', { score, previousScore });
    return (
        <View className="rounded-card bg-success-surface">
            <SpringPressable
                label={`${title} ${scoreText}`}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                className="flex-row items-center gap-3 px-4.5 py-3.5"
            >
                <Icon name="trending-up" size={22} tone="success" />
                <View className="flex-1">
                    <Text tone="success" className="font-bold">
                        {title}
                    </Text>
                    <Text variant="caption" tone="success">
                        {scoreText}
                    </Text>
                </View>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="success" />
            </SpringPressable>
            {isExpanded && (
                <View className="gap-3 pb-4.5 pl-13 pr-4.5">
                    {improvements.map(improvement => (
                        <ImprovementRow key={improvement.questionId} improvement={improvement} />
                    ))}
                    <Text variant="footnote" tone="muted">
                        {t('comparison.since', { date: formatDate(previousSubmittedAt) })}
                    </Text>
                </View>
            )}
        </View>
    );
}
