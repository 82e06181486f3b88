import { ReviewedCheckInRow } from '@entities/reports/ReviewedCheckInRow';
import { DayPicker } from '@features/reports/DayPicker';
import { apiRoutes, getCalendarDate, getIsoWeekday, isCheckInFlagged } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { invalidateRoutes } from '@shared/api/queries';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useCheckInDay, useDayAbsences, useDayCheckIns } from '@shared/hooks/reports/use-check-in-review';
import { useMe } from '@shared/hooks/session';
import { calculateShare } from '@shared/lib/calculate-share';
import {
    Avatar,
    Badge,
    Button,
    Card,
    EmptyState,
    Hint,
    ProgressBar,
    QueryList,
    Row,
    Screen,
    SectionHeading,
    SegmentedControl,
    Skeleton,
    Text,
} from '@shared/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface DayListProps {
    date: string;
    header: ReactNode;
}

function DaySummary({ date }: { date: string }) {
    const { t } = useTranslation('reports');
    const { formatDate, formatPercent, formatWeekday } = useFormatters();
    const { data: day, isPending } = useCheckInDay(date);
    if (!day) return isPending ? <Skeleton className="h-36" /> : null;
    if (day.employeeCount === 0) return null;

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
                {t('checkIns.share', { count: day.checkedInCount, total: day.employeeCount })}
            </Text>
        </Card>
    );
}

function CheckInList({ date, header }: DayListProps) {
    const { t } = useTranslation('reports');
    const navigation = useNavigation();
    const query = useDayCheckIns(date);
    const hasFlaggedCheckIns = query.data?.some(isCheckInFlagged);
    return (
        <QueryList
            query={{ ...query, refetch: () => invalidateRoutes(apiRoutes.getCheckInDay, apiRoutes.listDayCheckIns) }}
            header={header}
            getSectionKey={checkIn => String(isCheckInFlagged(checkIn))}
            renderSectionHeader={
                hasFlaggedCheckIns
                    ? checkIn => (
                          <SectionHeading
                              title={t(isCheckInFlagged(checkIn) ? 'checkIns.flaggedHeading' : 'checkIns.otherHeading')}
                          />
                      )
                    : undefined
            }
            renderItem={checkIn => (
                <ReviewedCheckInRow
                    checkIn={checkIn}
                    title={checkIn.person.displayName}
                    onPress={() => navigation.navigate('Person', { userId: checkIn.person.id })}
                />
            )}
            footer={Boolean(query.data?.length) && <Hint icon="eye" text={t('checkIns.accessHint')} />}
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

function AbsenceList({ date, header }: DayListProps) {
    const { t } = useTranslation('reports');
    const navigation = useNavigation();
    const query = useDayAbsences(date);
    return (
        <QueryList
            query={{ ...query, refetch: () => invalidateRoutes(apiRoutes.getCheckInDay, apiRoutes.listDayAbsences) }}
            header={header}
            renderItem={({ id, displayName }) => (
                <Row
                    title={displayName}
                    leading={<Avatar name={displayName} size={40} />}
                    onPress={() => navigation.navigate('Person', { userId: id })}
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

export function CheckInReview() {
    const { t } = useTranslation('reports');
    const today = getCalendarDate(new Date(), useMe().organisation.checkInSchedule.timezone);
    const [date, setDate] = useState(today);
    const [tab, setTab] = useState<'present' | 'absent'>('present');
    const DayList = tab === 'present' ? CheckInList : AbsenceList;
    const options = (['present', 'absent'] as const).map(value => ({ value, label: t(`checkIns.${value}`) }));

    return (
        <Screen
            title={t('checkIns.title')}
            body="fixed"
            subheader={
                <>
                    <DayPicker value={date} maximum={today} onChange={setDate} />
                    <SegmentedControl label={t('checkIns.listLabel')} options={options} value={tab} onChange={setTab} />
                </>
            }
        >
            <DayList key={date} date={date} header={<DaySummary date={date} />} />
        </Screen>
    );
}
