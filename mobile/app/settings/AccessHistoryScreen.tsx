import { AccessHistory } from '@widgets/privacy/AccessHistory';

export function AccessHistoryScreen() {
    return <AccessHistory />;
}
