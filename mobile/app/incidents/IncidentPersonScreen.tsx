import { IncidentPersonList } from '@widgets/incidents/IncidentPersonList';

export function IncidentPersonScreen() {
    return <IncidentPersonList />;
}
