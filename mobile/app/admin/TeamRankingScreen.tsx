import { TeamRanking } from '@widgets/funnel/TeamRanking';

export function TeamRankingScreen() {
    return <TeamRanking />;
}
