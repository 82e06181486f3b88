import type { ScreenProps } from '@shared/config/navigation';
import { PersonTraining } from '@widgets/people/PersonTraining';

export function PersonTrainingScreen({ route }: ScreenProps<'PersonTraining'>) {
    return <PersonTraining userId={route.params.userId} />;
}
