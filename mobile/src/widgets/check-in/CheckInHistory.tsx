import { OwnCheckInRow } from '@entities/check-in/OwnCheckInRow';
import { MoodChart } from '@features/check-in/MoodChart';
import { useNavigation } from '@react-navigation/native';
import { useCheckIns } from '@shared/hooks/check-in/use-check-ins';
import { Button, EmptyState, QueryList, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function CheckInHistory() {
    const { t } = useTranslation('checkIn');
    const navigation = useNavigation();
    const { query, checkIns } = useCheckIns();
    const openCheckIn = () => navigation.navigate('CheckIn', { source: 'manual' });

    return (
        <Screen
            title={t('history.title')}
            body="fixed"
            action={checkIns.length > 0 ? { icon: 'plus', label: t('form.submit'), onPress: openCheckIn } : undefined}
        >
            <QueryList
                query={query}
                items={checkIns}
                keyExtractor={checkIn => checkIn.localId}
                renderItem={checkIn => <OwnCheckInRow checkIn={checkIn} />}
                header={<MoodChart checkIns={checkIns} />}
                empty={
                    <EmptyState
                        illustration="checkIns"
                        title={t('history.emptyTitle')}
                        message={t('history.emptyMessage')}
                    >
                        <Button label={t('form.submit')} onPress={openCheckIn} />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
