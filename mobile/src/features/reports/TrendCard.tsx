import { getCalendarDate, getWeekStart, TREND_WEEK_COUNT, type Insights, type TrendWeek } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useMe } from '@shared/hooks/session';
import { Card, LineChart, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface TrendCardProps {
    insights: Insights;
    metric: Exclude<keyof TrendWeek, 'weekStart'>;
    title: string;
    note: string;
    minimum?: number;
    maximum?: number;
    formatValue: (value: number) => string;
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
    ...bounds
}: TrendCardProps) {
    const { t } = useTranslation('reports');
    const { formatShortDate } = useFormatters();
    const { createdAt, checkInSchedule } = useMe().organisation;
    const firstWeekStart = getWeekStart(getCalendarDate(createdAt, checkInSchedule.timezone));
    // The API reports 0 for the weeks before the organisation was created.
    const getValue = (week: TrendWeek) => (week.weekStart < firstWeekStart ? null : week[metric]);
    const values = weeks.map(getValue);
    const previousValues = previousWeeks.map(getValue);
    const hasPreviousValues = previousValues.some(value => value !== null);
    const isFirstWeek = weeks.at(-1)?.weekStart === firstWeekStart;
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
                    {!isFirstWeek && (
                        <Text variant="caption" tone="muted">
                            {t('insights.lastWeek', { value: formatWeek(values.at(-2)) })}
                        </Text>
                    )}
                </View>
            </View>
            {[...values, ...previousValues].some(value => value !== null) && (
                <>
                    <LineChart
                        label={title}
                        labels={weeks.map(week => formatShortDate(week.weekStart))}
                        values={values}
                        previousValues={hasPreviousValues ? previousValues : undefined}
                        formatValue={formatValue}
                        {...bounds}
                    />
                    <View className="flex-row flex-wrap gap-x-4">
                        <LegendEntry
                            label={t('insights.currentPeriod', { count: TREND_WEEK_COUNT })}
                            lineClassName="h-[3px] w-4 rounded-full bg-foreground"
                        />
                        {hasPreviousValues && (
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
        </Card>
    );
}
