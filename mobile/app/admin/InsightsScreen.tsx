import { InsightsOverview } from '@widgets/reports/InsightsOverview';

export function InsightsScreen() {
    return <InsightsOverview />;
}
