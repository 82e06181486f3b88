import { TrainingForm } from '@features/editors/TrainingForm';
import { RecordLoader } from '@features/editors/RecordLoader';
import type { ScreenProps } from '@shared/config/navigation';
import { useFreshTrainingItem } from '@shared/hooks/editors/use-training-mutations';
import { useTranslation } from 'react-i18next';

function SavedTrainingForm({ trainingId }: { trainingId: string }) {
    const { t } = useTranslation('editors');
    return (
        <RecordLoader title={t('training.editTitle')} query={useFreshTrainingItem(trainingId)}>
            {item => <TrainingForm item={item} />}
        </RecordLoader>
    );
}

export function TrainingEditorScreen({ route }: ScreenProps<'TrainingEditor'>) {
    const trainingId = route.params?.trainingId;
    return trainingId ? <SavedTrainingForm key={trainingId} trainingId={trainingId} /> : <TrainingForm />;
}
