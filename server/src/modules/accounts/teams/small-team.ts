import { MIN_PEOPLE_PER_AVERAGE } from '@nookwell/contract';

/** True if a wellbeing figure over `personCount` people of a team is withheld. A figure over nobody reveals nothing. */
export function isSmallTeam(teamId: string | undefined, personCount: number): boolean {
    return teamId !== undefined && personCount > 0 && personCount < MIN_PEOPLE_PER_AVERAGE;
}

/** The number of people in one team whom a wellbeing figure covers. `teamId` is null for those without a team. */
export interface TeamPersonCount {
    teamId: string | null;
    personCount: number;
}

export function sumPersonCounts(counts: TeamPersonCount[]): number {
    return counts.reduce((sum, { personCount }) => sum + personCount, 0);
}

/**
 * True if the figure of `teamId`, or of the organisation when it is undefined, is withheld. `counts` has one entry per
 * team of the whole organisation.
 *
 * A figure needs `MIN_PEOPLE_PER_AVERAGE` people. Subtracting every such team from the organisation gives the figure of
 * the remaining people, so when those are fewer, the smallest such team is withheld too.
 */
export function isFigureWithheld(counts: TeamPersonCount[], teamId: string | undefined): boolean {
    if (teamId === undefined) return sumPersonCounts(counts) < MIN_PEOPLE_PER_AVERAGE;
    const largeTeams = counts
        .filter(team => team.teamId !== null && team.personCount >= MIN_PEOPLE_PER_AVERAGE)
        .sort((first, second) => first.personCount - second.personCount || (first.teamId! < second.teamId! ? -1 : 1));
    const remainingCount = sumPersonCounts(counts) - sumPersonCounts(largeTeams);
    const shownTeams = isSmallTeam(teamId, remainingCount) ? largeTeams.slice(1) : largeTeams;
    return !shownTeams.some(team => team.teamId === teamId);
}

/** The entries of `teamId`, or all of them when it is undefined. */
export function filterByTeam<Entry extends { teamId: string | null }>(entries: Entry[], teamId?: string): Entry[] {
    return entries.filter(entry => teamId === undefined || entry.teamId === teamId);
}
