import { Dashboard } from '@widgets/dashboard/Dashboard';

export function DashboardScreen() {
    return <Dashboard />;
}
