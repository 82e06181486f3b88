import { Home } from '@widgets/home/Home';

export function HomeScreen() {
    return <Home />;
}
