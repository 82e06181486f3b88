import { TrainingRow } from '@entities/training/TrainingRow';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTrainingLibrary } from '@shared/hooks/training/use-training';
import { RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const MAX_SUGGESTION_COUNT = 3;

/** Other items that the user has not completed. Opening one replaces the screen, so Back returns to the library. */
export function SuggestedTraining({ trainingId }: { trainingId: string }) {
    const { t } = useTranslation('training');
    const navigation = useNavigation();
    const library = useTrainingLibrary().data ?? [];
    const suggestions = library.filter(({ id, completedAt }) => id !== trainingId && completedAt === null);
    if (suggestions.length === 0) return null;
    return (
        <RowGroup title={t('suggestions')}>
            {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(item => (
                <TrainingRow
                    key={item.id}
                    item={item}
                    onPress={() => navigation.dispatch(StackActions.replace('TrainingItem', { trainingId: item.id }))}
                />
            ))}
        </RowGroup>
    );
}
