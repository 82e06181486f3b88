import { TrainingRow } from '@entities/training/TrainingRow';
import { useNavigation } from '@react-navigation/native';
import { useTrainingLibrary } from '@shared/hooks/training/use-training';
import { matchesSearchText } from '@shared/lib/search-text';
import { Button, EmptyState, QueryList, Screen, SearchField } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function TrainingList() {
    const { t } = useTranslation('editors');
    const navigation = useNavigation();
    const query = useTrainingLibrary();
    const [searchText, setSearchText] = useState('');
    const hasItems = Boolean(query.data?.length);
    const openTrainingEditor = () => navigation.navigate('TrainingEditor');

    return (
        <Screen
            title={t('training.title')}
            body="fixed"
            action={hasItems ? { icon: 'plus', label: t('training.add'), onPress: openTrainingEditor } : undefined}
            subheader={
                hasItems && <SearchField label={t('training.search')} value={searchText} onChangeText={setSearchText} />
            }
        >
            <QueryList
                query={query}
                items={query.data?.filter(item => matchesSearchText(item.title, searchText))}
                // The administrator's own completions are not part of the library that they edit.
                renderItem={item => (
                    <TrainingRow
                        item={{ ...item, completedAt: null }}
                        onPress={() => navigation.navigate('TrainingEditor', { trainingId: item.id })}
                    />
                )}
                empty={
                    hasItems ? (
                        <EmptyState
                            illustration="search"
                            title={t('training.noMatches')}
                            message={t('training.noMatchesMessage')}
                        />
                    ) : (
                        <EmptyState
                            illustration="training"
                            title={t('training.emptyTitle')}
                            message={t('training.emptyMessage')}
                        >
                            <Button icon="plus" label={t('training.add')} onPress={openTrainingEditor} />
                        </EmptyState>
                    )
                }
            />
        </Screen>
    );
}
