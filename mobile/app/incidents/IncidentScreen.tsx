import { IncidentDetail } from '@widgets/incidents/IncidentDetail';
import type { ScreenProps } from '@shared/config/navigation';

export function IncidentScreen({ route }: ScreenProps<'Incident'>) {
    return <IncidentDetail incidentId={route.params.incidentId} />;
}
