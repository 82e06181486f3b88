import { WithheldFigures } from '@entities/reports/WithheldFigures';
import { getIsoWeekday } from '@nookwell/contract';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useCheckInDay } from '@shared/hooks/reports/use-check-in-review';
import { useMe } from '@shared/hooks/session';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { calculateShare } from '@shared/lib/calculate-share';
import { ProgressBar, Skeleton, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Compact, so that the flagged check-ins start on the first screen. `DayNotes` explains a missing rate. */
export function DayRate({ date }: { date: string }) {
    const { t } = useTranslation('reports');
    const { formatPercent, formatWeekday } = useFormatters();
    const { data: day, isPending } = useCheckInDay(date);
    if (isPending) return <Skeleton className="h-9" />;
    if (!day?.employeeCount || day.checkedInCount === null) return null;

    const share = calculateShare(day.checkedInCount, day.employeeCount);
    const shareText = t('checkIns.share', { count: day.checkedInCount, totalCount: day.employeeCount });
    return (
        <View className="gap-1.5">
            <View className="flex-row items-center gap-3">
                <Text variant="caption" tone="muted" className="flex-1">
                    {`${formatWeekday(getIsoWeekday(date), 'long')} · ${shareText}`}
                </Text>
                <Text variant="title">{formatPercent(share)}</Text>
            </View>
            <ProgressBar progress={share} label={t('checkIns.present')} />
        </View>
    );
}

/** Who the day's rate counts, and the time zone of the day. */
export function DayNotes({ date }: { date: string }) {
    const { t } = useTranslation(['checkIn', 'prompts']);
    const { isLocalTime } = useMe().organisation.checkInSchedule;
    const zoneCaption = useCheckInDates().getZoneCaption(useCurrentTime());
    const { data: day } = useCheckInDay(date);
    if (!day) return null;

    const hasEmployees = day.employeeCount > 0;
    const isRateWithheld = hasEmployees && day.checkedInCount === null;
    const notes = [
        hasEmployees && !isRateWithheld && t('review.rateHint'),
        day.notWorkingCount > 0 && t('prompts:review.notWorking', { count: day.notWorkingCount }),
        isLocalTime ? t('prompts:review.localDays') : zoneCaption,
    ].filter(note => typeof note === 'string');
    return (
        <>
            {isRateWithheld && <WithheldFigures figure="rate" />}
            {notes.map(note => (
                <Text key={note} variant="footnote" tone="muted" className="text-center">
                    {note}
                </Text>
            ))}
        </>
    );
}
