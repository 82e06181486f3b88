import { TrainingLibrary } from '@widgets/training/TrainingLibrary';

export function TrainingScreen() {
    return <TrainingLibrary />;
}
