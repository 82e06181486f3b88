import type { ScreenProps } from '@shared/config/navigation';
import { TrainingItemView } from '@widgets/training/TrainingItemView';

export function TrainingItemScreen({ route }: ScreenProps<'TrainingItem'>) {
    return <TrainingItemView trainingId={route.params.trainingId} />;
}
