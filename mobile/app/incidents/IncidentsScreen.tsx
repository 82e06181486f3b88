import { IncidentList } from '@widgets/incidents/IncidentList';
import type { ScreenProps } from '@shared/config/navigation';

export function IncidentsScreen({ route }: ScreenProps<'Incidents'>) {
    return <IncidentList initialFilter={route.params?.filter ?? 'all'} />;
}
