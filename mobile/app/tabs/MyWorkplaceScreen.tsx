import { MyWorkplaceView } from '@widgets/assessment/MyWorkplaceView';

export function MyWorkplaceScreen() {
    return <MyWorkplaceView />;
}
