import { WithheldFigures } from '@entities/reports/WithheldFigures';
import { getIsoWeekday } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useCheckInDay } from '@shared/hooks/reports/use-check-in-review';
import { calculateShare } from '@shared/lib/calculate-share';
import { Badge, Card, Hint, ProgressBar, Skeleton, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function DaySummary({ date }: { date: string }) {
    const { t } = useTranslation(['reports', 'checkIn', 'prompts']);
    const { formatDate, formatPercent, formatWeekday } = useFormatters();
    const { data: day, isPending } = useCheckInDay(date);
    if (!day) return isPending ? <Skeleton className="h-36" /> : null;
    const notWorkingText = day.notWorkingCount > 0 && t('prompts:review.notWorking', { count: day.notWorkingCount });
    if (day.employeeCount === 0) return notWorkingText && <Hint icon="calendar" text={notWorkingText} />;
    if (day.checkedInCount === null) return <WithheldFigures figure="rate" />;

    const share = calculateShare(day.checkedInCount, day.employeeCount);
    return (
        <Card>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <View className="shrink">
                    <Text
                        variant="caption"
                        tone="muted"
                    >{`${formatWeekday(getIsoWeekday(date), 'long')}, ${formatDate(date)}`}</Text>
                    <Text variant="figure">{formatPercent(share)}</Text>
                </View>
                {day.flaggedCount > 0 && (
                    <Badge tone="warning" icon="flag" label={t('checkIns.flaggedCount', { count: day.flaggedCount })} />
                )}
            </View>
            <ProgressBar progress={share} label={t('checkIns.present')} />
            <Text variant="caption" tone="muted">
                {t('checkIns.share', { count: day.checkedInCount, totalCount: day.employeeCount })}
            </Text>
            <Text variant="footnote" tone="muted">
                {t('checkIn:review.rateHint')} {notWorkingText}
            </Text>
        </Card>
    );
}
