import type { ScreenProps } from '@shared/config/navigation';
import { PersonCheckIns } from '@widgets/people/PersonCheckIns';

export function PersonCheckInsScreen({ route }: ScreenProps<'PersonCheckIns'>) {
    return <PersonCheckIns userId={route.params.userId} />;
}
