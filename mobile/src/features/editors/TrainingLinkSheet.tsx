import { COUNT_LIMITS, type TrainingSummary } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useTrainingLibrary } from '@shared/hooks/training/use-training';
import { matchesSearchText } from '@shared/lib/search-text';
import { Button, Choice, ChoiceGroup, EmptyState, Hint, QueryView, SearchField, Sheet } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

// A sheet does not virtualise its rows. Items past this limit are found by search.
const MAX_VISIBLE_ITEMS = 30;

interface TrainingChoicesProps {
    trainingIds: string[];
    onToggle: (trainingId: string) => void;
}

function TrainingChoices({ items, trainingIds, onToggle }: TrainingChoicesProps & { items: TrainingSummary[] }) {
    const { t } = useTranslation('editors');
    const [searchText, setSearchText] = useState('');
    const matches = items.filter(item => matchesSearchText(item.title, searchText));
    const isAtLimit = trainingIds.length >= COUNT_LIMITS.trainingItemsPerOption;

    return (
        <>
            <SearchField label={t('training.search')} value={searchText} onChangeText={setSearchText} />
            {isAtLimit && (
                <Hint icon="info" text={t('links.limit', { maximum: COUNT_LIMITS.trainingItemsPerOption })} />
            )}
            <ChoiceGroup type="checkbox" label={t('links.title')}>
                {matches.slice(0, MAX_VISIBLE_ITEMS).map(({ id, title, type, activity }) => (
                    <Choice
                        key={id}
                        type="checkbox"
                        label={title}
                        description={t(activity ? 'training.activity' : `training.types.${type}`)}
                        isSelected={trainingIds.includes(id)}
                        disabled={isAtLimit && !trainingIds.includes(id)}
                        onPress={() => onToggle(id)}
                    />
                ))}
            </ChoiceGroup>
            {matches.length === 0 && <Hint icon="search" text={t('training.noMatches')} />}
            {matches.length > MAX_VISIBLE_ITEMS && <Hint icon="search" text={t('links.searchForMore')} />}
        </>
    );
}

export function TrainingLinkSheet({ onClose, ...choiceProps }: TrainingChoicesProps & { onClose: () => void }) {
    const { t } = useTranslation(['editors', 'common']);
    const navigation = useNavigation();
    const library = useTrainingLibrary();
    // Linked items and those added from this sheet come first. The set is fixed, so that a tap moves no row.
    const [initialUnlinkedIds] = useState(
        () => new Set(library.data?.map(({ id }) => id).filter(id => !choiceProps.trainingIds.includes(id)))
    );
    const getSortKey = ({ id }: TrainingSummary) => Number(initialUnlinkedIds.has(id));
    const hasItems = Boolean(library.data?.length);

    // The sheet stays open behind the editor, so that the new item can be linked on return.
    const footer = (
        <>
            {hasItems && <Button label={t('common:actions.done')} onPress={onClose} />}
            <Button
                variant={hasItems ? 'ghost' : 'primary'}
                size={hasItems ? 'small' : undefined}
                icon="plus"
                label={t('training.add')}
                onPress={() => navigation.navigate('TrainingEditor')}
            />
        </>
    );

    return (
        <Sheet isOpen onClose={onClose} title={t('links.title')} footer={footer}>
            <QueryView query={library}>
                {items =>
                    hasItems ? (
                        <TrainingChoices
                            items={[...items].sort((first, second) => getSortKey(first) - getSortKey(second))}
                            {...choiceProps}
                        />
                    ) : (
                        <EmptyState
                            illustration="training"
                            title={t('training.emptyTitle')}
                            message={t('links.emptyMessage')}
                        />
                    )
                }
            </QueryView>
        </Sheet>
    );
}
