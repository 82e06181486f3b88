import { ReviewedCheckInRow } from '@entities/reports/ReviewedCheckInRow';
import type { CheckIn } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { usePerson, usePersonCheckIns } from '@shared/hooks/people/use-people';
import { useHasScope } from '@shared/hooks/session';
import { Button, EmptyState, QueryList, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { PersonCaption } from './PersonCaption';

function DatedCheckInRow({ checkIn }: { checkIn: CheckIn }) {
    const { formatDay } = useCheckInDates(checkIn.timezone);
    return <ReviewedCheckInRow checkIn={checkIn} title={formatDay(checkIn.createdAt)} />;
}

export function PersonCheckIns({ userId }: { userId: string }) {
    const { t } = useTranslation('people');
    const navigation = useNavigation();
    const canEditSchedule = useHasScope('all');
    const isRemoved = Boolean(usePerson(userId).data?.removedAt);
    const query = usePersonCheckIns(userId);
    return (
        <Screen title={t('person.checkIns')} body="fixed" subheader={<PersonCaption userId={userId} />}>
            <QueryList
                query={query}
                renderItem={checkIn => <DatedCheckInRow checkIn={checkIn} />}
                empty={
                    <EmptyState
                        illustration="checkIns"
                        title={t('person.noCheckInsTitle')}
                        message={t(isRemoved ? 'person.noCheckInsRemoved' : 'person.noCheckInsMessage')}
                    >
                        {canEditSchedule && !isRemoved && (
                            <Button
                                variant="secondary"
                                label={t('person.editSchedule')}
                                onPress={() => navigation.navigate('ScheduleEditor')}
                            />
                        )}
                    </EmptyState>
                }
            />
        </Screen>
    );
}
