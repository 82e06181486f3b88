import { ReviewedCheckInRow } from '@entities/reports/ReviewedCheckInRow';
import { TrainingRow } from '@entities/training/TrainingRow';
import { useNavigation } from '@react-navigation/native';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { usePerson, usePersonCheckIns, usePersonTraining } from '@shared/hooks/people/use-people';
import { Avatar, Button, EmptyState, Icon, QueryList, Row, Screen, SectionHeading, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function PersonCaption({ userId }: { userId: string }) {
    const name = usePerson(userId).data?.displayName;
    return (
        <View className="min-h-8 flex-row items-center justify-center gap-2">
            {name && <Avatar name={name} size={32} />}
            <Text variant="strong" numberOfLines={2} className="shrink">
                {name}
            </Text>
        </View>
    );
}

export function PersonTraining({ userId }: { userId: string }) {
    const { t } = useTranslation('people');
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const query = usePersonTraining(userId);
    const library = query.data?.items ?? [];
    const items = [...library.filter(item => item.completedAt), ...library.filter(item => !item.completedAt)];
    return (
        <Screen title={t('person.training')} body="fixed" subheader={<PersonCaption userId={userId} />}>
            <QueryList
                query={query}
                items={items}
                getSectionKey={item => String(item.completedAt !== null)}
                renderSectionHeader={item => (
                    <SectionHeading title={t(item.completedAt ? 'person.completed' : 'person.notCompleted')} />
                )}
                renderItem={item =>
                    item.completedAt ? (
                        <Row
                            leading={<Icon name="check-circle" tone="success" />}
                            title={item.title}
                            subtitle={formatDate(item.completedAt)}
                        />
                    ) : (
                        <TrainingRow item={item} />
                    )
                }
                empty={
                    <EmptyState
                        illustration="training"
                        title={t('person.noTrainingTitle')}
                        message={t('person.noTrainingMessage')}
                    >
                        <Button label={t('person.addTraining')} onPress={() => navigation.navigate('TrainingEditor')} />
                    </EmptyState>
                }
            />
        </Screen>
    );
}

export function PersonCheckIns({ userId }: { userId: string }) {
    const { t } = useTranslation('people');
    const navigation = useNavigation();
    const { formatDay } = useFormatters();
    const query = usePersonCheckIns(userId);
    return (
        <Screen title={t('person.checkIns')} body="fixed" subheader={<PersonCaption userId={userId} />}>
            <QueryList
                query={query}
                renderItem={checkIn => <ReviewedCheckInRow checkIn={checkIn} title={formatDay(checkIn.createdAt)} />}
                empty={
                    <EmptyState
                        illustration="checkIns"
                        title={t('person.noCheckInsTitle')}
                        message={t('person.noCheckInsMessage')}
                    >
                        <Button
                            variant="secondary"
                            label={t('person.editSchedule')}
                            onPress={() => navigation.navigate('ScheduleEditor')}
                        />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
