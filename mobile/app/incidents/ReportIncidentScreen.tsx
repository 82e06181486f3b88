import { ReportFlow } from '@widgets/incidents/ReportFlow';
import type { ScreenProps } from '@shared/config/navigation';

export function ReportIncidentScreen({ route }: ScreenProps<'ReportIncident'>) {
    return <ReportFlow {...route.params} />;
}
