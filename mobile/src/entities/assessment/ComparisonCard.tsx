import type { AssessmentDetail } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Button, Card, Icon, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const COLLAPSED_ROW_COUNT = 3;

/** What improved since the previous assessment. Renders nothing when nothing did. */
export function ComparisonCard({ assessment: { comparison, score } }: { assessment: AssessmentDetail }) {
    const { t } = useTranslation('assessment');
    const { formatDate } = useFormatters();
    const [isExpanded, setIsExpanded] = useState(false);
    if (!comparison?.improvements.length) return null;

    const { improvements, previousScore, previousSubmittedAt } = comparison;
    const visibleImprovements = isExpanded ? improvements : improvements.slice(0, COLLAPSED_ROW_COUNT);
    return (
        <Card tone="success" className="gap-3">
            <View>
                <Text variant="title" role="heading" tone="success">
                    {t('comparison.title', { date: formatDate(previousSubmittedAt) })}
                </Text>
                <Text variant="caption" tone="success">
                    {t('comparison.score', { score, previousScore })}
                </Text>
            </View>
            {visibleImprovements.map(({ questionId, title, previousColour, colour }) => (
                <View key={questionId} accessible className="flex-row items-center gap-3">
                    <Icon name="trending-up" size={18} tone="success" />
                    <View className="flex-1">
                        <Text variant="label">{title}</Text>
                        <Text variant="footnote" tone="success">
                            {t('comparison.change', {
                                previousColour: t(`colour.${previousColour}`),
                                colour: t(`colour.${colour}`).toLowerCase(),
                            })}
                        </Text>
                    </View>
                </View>
            ))}
            {visibleImprovements.length < improvements.length && (
                <Button
                    size="small"
                    variant="surface"
                    label={t('comparison.showAll', { total: improvements.length })}
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </Card>
    );
}
