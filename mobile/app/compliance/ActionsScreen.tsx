import type { ScreenProps } from '@shared/config/navigation';
import { ActionList } from '@widgets/compliance/ActionList';

export function ActionsScreen({ route, navigation }: ScreenProps<'Actions'>) {
    return (
        <ActionList
            filter={route.params?.status ?? 'open'}
            onFilterChange={status => navigation.setParams({ status })}
        />
    );
}
