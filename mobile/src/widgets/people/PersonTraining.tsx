import { TrainingRow } from '@entities/training/TrainingRow';
import { useNavigation } from '@react-navigation/native';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { usePersonTraining } from '@shared/hooks/people/use-people';
import { Button, EmptyState, Icon, QueryList, Row, Screen, SectionHeading } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { PersonCaption } from './PersonCaption';

export function PersonTraining({ userId }: { userId: string }) {
    const { t } = useTranslation(['people', 'editors']);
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
                            subtitle={
                                item.isDeleted
                                    ? `${formatDate(item.completedAt)} · ${t('editors:training.noLongerListed')}`
                                    : formatDate(item.completedAt)
                            }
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
