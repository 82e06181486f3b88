import { TrainingList } from '@widgets/editors/TrainingList';

export function TrainingListScreen() {
    return <TrainingList />;
}
