import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { AdminTabParamList } from '@shared/config/navigation';
import { SupportQueue } from '@widgets/support-queue/SupportQueue';

export function SupportQueueScreen({ route, navigation }: BottomTabScreenProps<AdminTabParamList, 'SupportQueue'>) {
    return (
        <SupportQueue
            status={route.params?.status ?? 'open'}
            onStatusChange={status => navigation.setParams({ status })}
        />
    );
}
