import type { ScreenProps } from '@shared/config/navigation';
import { IncidentPersonList } from '@widgets/incidents/IncidentPersonList';

export function IncidentPersonScreen({ navigation }: ScreenProps<'IncidentPerson'>) {
    return <IncidentPersonList onSelect={person => navigation.replace('ReportIncident', { person })} />;
}
