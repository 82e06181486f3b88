import type { ScreenProps } from '@shared/config/navigation';
import { PersonDetail } from '@widgets/people/PersonDetail';

export function PersonScreen({ route }: ScreenProps<'Person'>) {
    return <PersonDetail userId={route.params.userId} />;
}
