import { MIN_PEOPLE_PER_AVERAGE } from '@nookwell/contract';

/** True if a wellbeing figure over `personCount` people of a team is withheld. A figure over nobody reveals nothing. */
export function isSmallTeam(teamId: string | undefined, personCount: number): boolean {
    return teamId !== undefined && personCount > 0 && personCount < MIN_PEOPLE_PER_AVERAGE;
}
