import { OwnIncidentList } from '@widgets/incidents/OwnIncidentList';

export function OwnIncidentsScreen() {
    return <OwnIncidentList />;
}
