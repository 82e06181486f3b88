import { TrainingForm } from '@features/editors/TrainingForm';
import { RecordLoader } from '@features/editors/RecordLoader';
import type { ScreenProps } from '@shared/config/navigation';
import { useEditableTrainingItem } from '@shared/hooks/editors/use-editable-training-item';
import { useTranslation } from 'react-i18next';

function SavedTrainingForm({ trainingId }: { trainingId: string }) {
    const { t } = useTranslation('editors');
    const query = useEditableTrainingItem(trainingId);
    return (
        <RecordLoader title={t('training.editTitle')} query={query} record={query.data}>
            {item => <TrainingForm item={item} />}
        </RecordLoader>
    );
}

export function TrainingEditorScreen({ route }: ScreenProps<'TrainingEditor'>) {
    const trainingId = route.params?.trainingId;
    return trainingId ? <SavedTrainingForm key={trainingId} trainingId={trainingId} /> : <TrainingForm />;
}
