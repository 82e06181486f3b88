import type { AssessmentDetail, RatingChange } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { Icon, SpringPressable, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const DIRECTION_STYLES = {
    worse: { icon: 'trending-down', tone: 'danger' },
    improved: { icon: 'trending-up', tone: 'success' },
} as const;

type Direction = keyof typeof DIRECTION_STYLES;

function RatingChangeRow({ change, direction }: { change: RatingChange; direction: Direction }) {
    const { t } = useTranslation('assessment');
    const { title, previousColour, previousSeverity, severity } = change;
    const colour = t(`colour.${change.colour}`);

    function getDescription(): string {
        if (previousColour === null) return t('comparison.newRisk', { colour });
        if (previousColour === change.colour)
            return t('comparison.severityChange', { colour, previousSeverity, severity });
        return t('comparison.change', { previousColour: t(`colour.${previousColour}`), colour: colour.toLowerCase() });
    }

    return (
        <View accessible>
            <Text variant="label">{title}</Text>
            <Text variant="footnote" tone={DIRECTION_STYLES[direction].tone}>
                {getDescription()}
            </Text>
        </View>
    );
}

/** Lists the regressions, then the improvements. It is initially collapsed, so that the open risks stay in the viewport. */
export function ComparisonCard({ assessment: { comparison, score } }: { assessment: AssessmentDetail }) {
    const { t } = useTranslation('assessment');
    const { formatDate } = useFormatters();
    const isLargeText = useIsLargeText();
    const [isExpanded, setIsExpanded] = useState(false);
    if (!comparison) return null;

    const { regressions, improvements, previousScore, previousSubmittedAt } = comparison;
    const groups = [
        { direction: 'worse' as const, changes: regressions },
        { direction: 'improved' as const, changes: improvements },
    ]
        .filter(({ changes }) => changes.length > 0)
        .map(group => ({ ...group, title: t(`comparison.${group.direction}`, { count: group.changes.length }) }));
    if (groups.length === 0) return null;

    return (
        <View className={regressions.length > 0 ? 'rounded-card bg-card' : 'rounded-card bg-success-surface'}>
            <SpringPressable
                label={groups.map(({ title }) => title).join(' ')}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                className="flex-row items-center gap-3 px-4.5 py-3.5"
            >
                <View className="flex-1 gap-1">
                    {groups.map(({ direction, title }) => {
                        const { icon, tone } = DIRECTION_STYLES[direction];
                        return (
                            <View key={direction} className="flex-row items-center gap-3">
                                {!isLargeText && <Icon name={icon} size={22} tone={tone} />}
                                <Text tone={tone} className="flex-1 font-bold">
                                    {title}
                                </Text>
                            </View>
                        );
                    })}
                </View>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />
            </SpringPressable>
            {isExpanded && (
                <View className="gap-3 px-4.5 pb-4.5">
                    {groups.flatMap(({ direction, changes }) =>
                        changes.map(change => (
                            <RatingChangeRow key={change.questionId} change={change} direction={direction} />
                        ))
                    )}
                    <Text variant="footnote" tone="muted">
                        {`${t('comparison.since', { date: formatDate(previousSubmittedAt) })} · ${t('comparison.score', { score, previousScore })}`}
                    </Text>
                </View>
            )}
        </View>
    );
}
