import { Screen } from '@shared/ui';

export function HomeScreen() {
    return <Screen>{null}</Screen>;
}
