import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { AdminTabParamList } from '@shared/config/navigation';
import { PeopleDirectory } from '@widgets/people/PeopleDirectory';

export function PeopleScreen({ route, navigation }: BottomTabScreenProps<AdminTabParamList, 'People'>) {
    return (
        <PeopleDirectory
            filter={route.params?.filter ?? 'all'}
            onFilterChange={filter => navigation.setParams({ filter })}
        />
    );
}
