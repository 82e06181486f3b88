import { OwnCheckInRow } from '@entities/check-in/OwnCheckInRow';
import { MoodCalendar } from '@features/check-in/MoodCalendar';
import { MoodChart } from '@features/check-in/MoodChart';
import { getIsoWeekday } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { useCheckInMonth } from '@shared/hooks/check-in/use-check-in-month';
import type { CheckInEntry } from '@shared/hooks/check-in/use-check-ins';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useOwnTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Button, Card, EmptyState, Hint, QueryView, RowGroup, Screen, Sheet, Skeleton, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

function CheckInRows({ title, checkIns }: { title?: string; checkIns: readonly CheckInEntry[] }) {
    if (checkIns.length === 0) return null;
    return (
        <RowGroup title={title}>
            {checkIns.map(checkIn => (
                <OwnCheckInRow key={checkIn.localId} checkIn={checkIn} />
            ))}
        </RowGroup>
    );
}

function LowWeekCard() {
    const { t } = useTranslation(['checkIn', 'support']);
    const navigation = useNavigation();
    return (
        <Card>
            <Text variant="title" role="heading">
                {t('history.lowWeekTitle')}
            </Text>
            <Text variant="caption" tone="muted" className="pb-2">
                {t('history.lowWeekMessage')}
            </Text>
            <Button
                size="small"
                icon="life-buoy"
                label={t('support:title')}
                onPress={() => navigation.navigate('SupportForm')}
            />
            <Button
                size="small"
                variant="surface"
                icon="phone"
                label={t('support:crisis.title')}
                onPress={() => navigation.navigate('CrisisLines')}
            />
        </Card>
    );
}

export function CheckInHistory() {
    const { t } = useTranslation('checkIn');
    const navigation = useNavigation();
    const { formatDate, formatWeekday } = useFormatters();
    const zoneCaption = useCheckInDates(useOwnTimeZone()).getZoneCaption(useCurrentTime());
    const { query, checkIns, isComplete, trendPoints, hasLowWeek, setMonth, ...calendar } = useCheckInMonth();
    const [openDate, setOpenDate] = useState<string | null>(null);
    const hasCheckIns = checkIns.length > 0;
    const openCheckIn = () => navigation.navigate('CheckIn', { source: 'manual' });

    const content = hasCheckIns ? (
        <>
            {hasLowWeek && <LowWeekCard />}
            <CheckInRows
                title={t('history.unsent')}
                checkIns={checkIns.filter(checkIn => checkIn.deliveryStatus === 'queued')}
            />
            <MoodCalendar {...calendar} onChangeMonth={setMonth} onOpenDay={setOpenDate} />
            {isComplete && <MoodChart points={trendPoints} />}
            {!isComplete && !query.isError && <Skeleton className="h-48" />}
            {!isComplete && query.isError && (
                <Hint icon="refresh-cw" text={t('history.incomplete')} onPress={query.refetch} />
            )}
            {zoneCaption && <Hint icon="globe" text={zoneCaption} />}
        </>
    ) : (
        <EmptyState illustration="checkIns" title={t('history.emptyTitle')} message={t('history.emptyMessage')}>
            <Button label={t('form.submit')} onPress={openCheckIn} />
        </EmptyState>
    );

    return (
        <Screen
            title={t('history.title')}
            action={hasCheckIns ? { icon: 'plus', label: t('form.submit'), onPress: openCheckIn } : undefined}
            onRefresh={query.refetch}
        >
            {/* Queued check-ins show without a response, and an incomplete month has its own error. */}
            <QueryView
                query={{
                    ...query,
                    data: hasCheckIns ? checkIns : query.data,
                    error: hasCheckIns && !isComplete ? null : query.error,
                }}
                skeleton={<Skeleton className="h-96" />}
            >
                {() => content}
            </QueryView>
            {openDate && (
                <Sheet
                    isOpen
                    title={`${formatWeekday(getIsoWeekday(openDate), 'long')}, ${formatDate(openDate)}`}
                    onClose={() => setOpenDate(null)}
                >
                    <CheckInRows checkIns={calendar.checkInsByDate.get(openDate) ?? []} />
                </Sheet>
            )}
        </Screen>
    );
}
