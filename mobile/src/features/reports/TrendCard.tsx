import { getCalendarDate, getWeekStart, TREND_WEEK_COUNT, type Insights, type TrendWeek } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useMe } from '@shared/hooks/session';
import { Card, LineChart, SpringPressable, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

// A line of fewer weeks is too short to compare with.
const MIN_PREVIOUS_WEEK_COUNT = 4;

interface TrendCardProps {
    insights: Insights;
    metric: Exclude<keyof TrendWeek, 'weekStart'>;
    title: string;
    note: string;
    minimum?: number;
    maximum?: number;
    formatValue: (value: number) => string;
    /** Opens the list behind this week's figure. */
    link?: { label: string; onPress: () => void };
}

function LegendEntry({ label, lineClassName }: { label: string; lineClassName: string }) {
    return (
        <View className="max-w-full flex-row items-center gap-1.5">
            <View className={lineClassName} />
            <Text variant="footnote" tone="muted" className="shrink">
                {label}
            </Text>
        </View>
    );
}

export function TrendCard({
    insights: { weeks, previousWeeks },
    metric,
    title,
    note,
    formatValue,
    link,
    ...bounds
}: TrendCardProps) {
    const { t } = useTranslation('reports');
    const { formatShortDate } = useFormatters();
    const { createdAt, checkInSchedule } = useMe().organisation;
    const firstWeekStart = getWeekStart(getCalendarDate(createdAt, checkInSchedule.timezone));
    // The API reports 0 for the weeks before the organisation was created.
    const isMeasured = (week: TrendWeek) => week.weekStart >= firstWeekStart;
    const measuredWeeks = weeks.filter(isMeasured);
    const values = measuredWeeks.map(week => week[metric]);
    const previousValues = previousWeeks.map(week => (isMeasured(week) ? week[metric] : null));
    const hasLastWeek = values.length > 1;
    const hasPreviousLine = previousValues.filter(value => value !== null).length >= MIN_PREVIOUS_WEEK_COUNT;
    const hasChart = hasLastWeek && (hasPreviousLine || values.some(value => value !== null));
    const formatWeek = (value: number | null = null) => (value === null ? t('insights.withheld') : formatValue(value));

    return (
        <Card className="gap-3">
            <View>
                <Text variant="title" role="heading">
                    {title}
                </Text>
                <View className="flex-row flex-wrap items-baseline gap-x-2">
                    <Text variant={values.at(-1) === null ? 'header' : 'figure'}>{formatWeek(values.at(-1))}</Text>
                    <Text variant="caption" tone="muted" className="grow">
                        {t('insights.thisWeek')}
                    </Text>
                    {hasLastWeek && (
                        <Text variant="caption" tone="muted">
                            {t('insights.lastWeek', { value: formatWeek(values.at(-2)) })}
                        </Text>
                    )}
                </View>
            </View>
            {hasChart && (
                <>
                    <LineChart
                        label={title}
                        labels={measuredWeeks.map(week => formatShortDate(week.weekStart))}
                        values={values}
                        previousValues={hasPreviousLine ? previousValues : undefined}
                        formatValue={formatValue}
                        {...bounds}
                    />
                    <View className="flex-row flex-wrap gap-x-4">
                        <LegendEntry
                            label={t('insights.currentPeriod', { count: values.length })}
                            lineClassName="h-[3px] w-4 rounded-full bg-foreground"
                        />
                        {hasPreviousLine && (
                            <LegendEntry
                                label={t('insights.previousPeriod', { count: TREND_WEEK_COUNT })}
                                lineClassName="h-0.5 w-4 rounded-full bg-muted-foreground opacity-50"
                            />
                        )}
                    </View>
                </>
            )}
            <Text variant="footnote" tone="muted">
                {note}
            </Text>
            {link && (
                <SpringPressable {...link} containerClassName="-my-2 self-start" className="min-h-11 justify-center">
                    <Text variant="label" tone="accent">
                        {link.label}
                    </Text>
                </SpringPressable>
            )}
        </Card>
    );
}
