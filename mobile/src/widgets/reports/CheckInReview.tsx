import { RowAvatar } from '@entities/people/RowAvatar';
import { ReviewedCheckInRow } from '@entities/reports/ReviewedCheckInRow';
import { WithheldFigures } from '@entities/reports/WithheldFigures';
import { DeletedDayNotice } from '@features/privacy/DeletedDayNotice';
import { DayPicker } from '@features/reports/DayPicker';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { apiRoutes, getCalendarDate, isCheckInFlagged, type ReviewedCheckIn } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { invalidateRoutes } from '@shared/api/queries';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { useRetentionPolicy } from '@shared/hooks/privacy/use-retention';
import { useCheckInDay, useDayAbsences, useDayCheckIns } from '@shared/hooks/reports/use-check-in-review';
import { useHasScope, useMe } from '@shared/hooks/session';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Button, Chips, EmptyState, ErrorNotice, Hint, QueryList, Row, Screen, SectionHeading } from '@shared/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayNotes, DayRate } from './DaySummary';
import { MoodDistribution } from './MoodDistribution';

const TABS = ['present', 'absent'] as const;
/** No date on earth is later than this zone's. */
const EASTERNMOST_TIME_ZONE = 'Pacific/Kiritimati';

interface DayListProps {
    date: string;
    tab: (typeof TABS)[number];
    header: ReactNode;
}

/** Both tabs render one list instance, so that the controls in `header` stay mounted and keep the focus. */
function DayList({ date, tab, header }: DayListProps) {
    const { t } = useTranslation(['reports', 'checkIn']);
    const navigation = useNavigation();
    const canEditSchedule = useHasScope('all');
    const hasSchedule = useMe().organisation.checkInSchedule.enabled;
    // Naming everyone is logged in their access history, so it is asked for per day and team.
    const listKey = `${date} ${useTeamFilter()?.id}`;
    const [namedList, setNamedList] = useState<string | null>(null);
    const isEveryoneNamed = namedList === listKey;
    const checkInsQuery = useDayCheckIns(date, isEveryoneNamed ? 'all' : 'notable', tab === 'present');
    const dayQuery = useCheckInDay(date);
    const absencesQuery = useDayAbsences(date, tab === 'absent');
    const refetch = () =>
        invalidateRoutes(apiRoutes.getCheckInDay, apiRoutes.listDayCheckIns, apiRoutes.listDayAbsences);
    const openPerson = (userId: string) => navigation.navigate('Person', { userId });

    if (tab === 'absent') {
        return (
            <QueryList
                query={{ ...absencesQuery, refetch }}
                header={header}
                footer={<DayNotes date={date} />}
                renderItem={({ id, displayName }) => (
                    <Row
                        title={displayName}
                        leading={<RowAvatar name={displayName} />}
                        onPress={() => openPerson(id)}
                    />
                )}
                empty={
                    <EmptyState
                        illustration="allClear"
                        title={t('checkIns.noAbsencesTitle')}
                        message={t('checkIns.noAbsencesMessage')}
                    />
                }
            />
        );
    }

    const checkIns = checkInsQuery.data ?? [];
    const unnamedMoods = isEveryoneNamed ? [] : dayQuery.data?.otherMoods;
    const areMoodsWithheld = !isEveryoneNamed && dayQuery.data?.areMoodsWithheld;
    const showNames = () => setNamedList(listKey);
    const unflaggedHeading = t(isEveryoneNamed ? 'checkIn:review.otherHeading' : 'checkIn:review.notesHeading');
    const flaggedCount = dayQuery.data?.flaggedCount;
    const flaggedHeading = flaggedCount
        ? t('checkIns.flaggedCount', { count: flaggedCount })
        : t('checkIn:review.flaggedHeading');
    const renderHeading = (checkIn: ReviewedCheckIn) => (
        <SectionHeading title={isCheckInFlagged(checkIn) ? flaggedHeading : unflaggedHeading} />
    );
    const hasNoCheckIns = unnamedMoods?.length === 0 && !areMoodsWithheld;
    const otherCheckIns = !checkInsQuery.hasNextPage && (
        <>
            {unnamedMoods && unnamedMoods.length > 0 && (
                <MoodDistribution moodCounts={unnamedMoods} onShowNames={showNames} />
            )}
            {areMoodsWithheld && (
                <WithheldFigures figure="moods">
                    <Button
                        size="small"
                        variant="surface"
                        icon="eye"
                        label={t('checkIn:review.showNames')}
                        onPress={showNames}
                    />
                </WithheldFigures>
            )}
            {!unnamedMoods && <ErrorNotice error={dayQuery.error} onRetry={dayQuery.refetch} />}
            {checkIns.length > 0 && <Hint icon="eye" text={t('checkIns.accessHint')} />}
        </>
    );
    return (
        <QueryList
            query={{ ...checkInsQuery, refetch }}
            header={header}
            getSectionKey={checkIn => String(isCheckInFlagged(checkIn))}
            renderSectionHeader={checkIns.some(isCheckInFlagged) || !isEveryoneNamed ? renderHeading : undefined}
            renderItem={checkIn => (
                <ReviewedCheckInRow
                    checkIn={checkIn}
                    title={checkIn.person.displayName}
                    onPress={() => openPerson(checkIn.person.id)}
                />
            )}
            footer={
                <>
                    {checkIns.length > 0 && otherCheckIns}
                    <DayNotes date={date} />
                </>
            }
            empty={
                hasNoCheckIns ? (
                    <EmptyState
                        illustration="checkIns"
                        title={t('checkIns.emptyTitle')}
                        message={t(hasSchedule ? 'checkIns.emptyMessage' : 'checkIns.noScheduleMessage')}
                    >
                        {canEditSchedule && !hasSchedule && (
                            <Button
                                label={t('checkIns.editSchedule')}
                                onPress={() => navigation.navigate('ScheduleEditor')}
                            />
                        )}
                    </EmptyState>
                ) : (
                    otherCheckIns
                )
            }
        />
    );
}

export function CheckInReview() {
    const { t } = useTranslation('reports');
    const { isLocalTime } = useMe().organisation.checkInSchedule;
    const { getDate } = useCheckInDates();
    const now = useCurrentTime();
    const today = getDate(now);
    const latestDate = isLocalTime ? getCalendarDate(now, EASTERNMOST_TIME_ZONE) : today;
    // Null follows the current day past midnight.
    const [otherDate, setOtherDate] = useState<string | null>(null);
    const date = otherDate ?? today;
    const [tab, setTab] = useState<DayListProps['tab']>('present');
    const options = TABS.map(value => ({ value, label: t(`checkIns.${value}`) }));

    const cutoffDate = useRetentionPolicy().data?.checkInsDeletedBefore;

    const dayPicker = (
        <DayPicker value={date} maximum={latestDate} onChange={value => setOtherDate(value === today ? null : value)} />
    );
    if (cutoffDate && date < cutoffDate) {
        return (
            <Screen title={t('checkIns.title')}>
                {dayPicker}
                <DeletedDayNotice cutoffDate={cutoffDate} />
            </Screen>
        );
    }

    const header = (
        <>
            <TeamFilterChip />
            {dayPicker}
            <Chips label={t('checkIns.listLabel')} options={options} value={tab} onChange={setTab} />
            <DayRate date={date} />
        </>
    );
    return (
        <Screen title={t('checkIns.title')} body="fixed">
            <DayList date={date} tab={tab} header={header} />
        </Screen>
    );
}
