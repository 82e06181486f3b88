import { TeamList } from '@widgets/teams/TeamList';

export function TeamsScreen() {
    return <TeamList />;
}
