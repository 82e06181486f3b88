import { RowAvatar } from '@entities/people/RowAvatar';
import { ReviewedCheckInRow } from '@entities/reports/ReviewedCheckInRow';
import { DayPicker } from '@features/reports/DayPicker';
import { apiRoutes, isCheckInFlagged, type ReviewedCheckIn } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { invalidateRoutes } from '@shared/api/queries';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { useDayAbsences, useDayCheckIns } from '@shared/hooks/reports/use-check-in-review';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Button, EmptyState, Hint, QueryList, Row, Screen, SectionHeading, SegmentedControl } from '@shared/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DaySummary } from './DaySummary';

const TABS = ['present', 'absent'] as const;

interface DayListProps {
    date: string;
    tab: (typeof TABS)[number];
    header: ReactNode;
}

/** Both tabs render one list instance, so that the controls in `header` stay mounted and keep the focus. */
function DayList({ date, tab, header }: DayListProps) {
    const { t } = useTranslation('reports');
    const navigation = useNavigation();
    const checkInsQuery = useDayCheckIns(date, tab === 'present');
    const absencesQuery = useDayAbsences(date, tab === 'absent');
    const refetch = () =>
        invalidateRoutes(apiRoutes.getCheckInDay, apiRoutes.listDayCheckIns, apiRoutes.listDayAbsences);
    const openPerson = (userId: string) => navigation.navigate('Person', { userId });

    if (tab === 'absent') {
        return (
            <QueryList
                query={{ ...absencesQuery, refetch }}
                header={header}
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
    const renderHeading = (checkIn: ReviewedCheckIn) => (
        <SectionHeading title={t(isCheckInFlagged(checkIn) ? 'checkIns.flaggedHeading' : 'checkIns.otherHeading')} />
    );
    return (
        <QueryList
            query={{ ...checkInsQuery, refetch }}
            header={header}
            getSectionKey={checkIn => String(isCheckInFlagged(checkIn))}
            renderSectionHeader={checkIns.some(isCheckInFlagged) ? renderHeading : undefined}
            renderItem={checkIn => (
                <ReviewedCheckInRow
                    checkIn={checkIn}
                    title={checkIn.person.displayName}
                    onPress={() => openPerson(checkIn.person.id)}
                />
            )}
            footer={checkIns.length > 0 && <Hint icon="eye" text={t('checkIns.accessHint')} />}
            empty={
                <EmptyState
                    illustration="checkIns"
                    title={t('checkIns.emptyTitle')}
                    message={t('checkIns.emptyMessage')}
                >
                    <Button label={t('checkIns.editSchedule')} onPress={() => navigation.navigate('ScheduleEditor')} />
                </EmptyState>
            }
        />
    );
}

export function CheckInReview() {
    const { t } = useTranslation('reports');
    const { getDate, getZoneCaption } = useCheckInDates();
    const now = useCurrentTime();
    const today = getDate(now);
    const zoneCaption = getZoneCaption(now);
    // Null follows the current day past midnight.
    const [earlierDate, setEarlierDate] = useState<string | null>(null);
    const date = earlierDate ?? today;
    const [tab, setTab] = useState<DayListProps['tab']>('present');
    const options = TABS.map(value => ({ value, label: t(`checkIns.${value}`) }));

    const header = (
        <>
            <DayPicker value={date} maximum={today} onChange={value => setEarlierDate(value < today ? value : null)} />
            <SegmentedControl label={t('checkIns.listLabel')} options={options} value={tab} onChange={setTab} />
            <DaySummary date={date} />
            {zoneCaption && <Hint icon="globe" text={zoneCaption} />}
        </>
    );
    return (
        <Screen title={t('checkIns.title')} body="fixed">
            <DayList date={date} tab={tab} header={header} />
        </Screen>
    );
}
