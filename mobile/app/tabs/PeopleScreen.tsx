import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { AdminTabParamList } from '@shared/config/navigation';
import { PeopleDirectory } from '@widgets/people/PeopleDirectory';

export function PeopleScreen({ route }: BottomTabScreenProps<AdminTabParamList, 'People'>) {
    return <PeopleDirectory params={route.params} />;
}
