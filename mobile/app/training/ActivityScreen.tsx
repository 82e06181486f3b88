import type { ScreenProps } from '@shared/config/navigation';
import { ActivityFlow } from '@widgets/training/ActivityFlow';

export function ActivityScreen({ route }: ScreenProps<'Activity'>) {
    return <ActivityFlow {...route.params} />;
}
