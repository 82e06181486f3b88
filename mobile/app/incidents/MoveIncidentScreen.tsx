import type { ScreenProps } from '@shared/config/navigation';
import { MoveIncidentView } from '@widgets/incidents/MoveIncidentView';

export function MoveIncidentScreen({ route }: ScreenProps<'MoveIncident'>) {
    return <MoveIncidentView incidentId={route.params.incidentId} />;
}
