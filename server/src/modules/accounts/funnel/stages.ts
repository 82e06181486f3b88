import { NO_TEAM_ID, type FunnelFilter } from '@nookwell/contract';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { DatabaseSchema } from '../../../database/schema.ts';
import { isAssessmentDue } from '../members/assessment-due.ts';

// Each figure, its list and its reminders take their people from these conditions. Like every rate, they count
// employees only.

const INVITE_FILTERS: FunnelFilter[] = ['invited', 'not_joined', 'outstanding'];

// A scalar subquery runs per row, so a page does not read every assessment as a join would.
const isSignedOff = sql<SqlBool>`(
    select signed_off_at from assessments where assessments.user_id = users.id and status = 'submitted'
) is not null`;

/** A condition on `users` or `invites`. */
export function isInFunnelTeam(teamId: string | undefined): Expression<SqlBool> {
    if (teamId === undefined) return sql`true`;
    return teamId === NO_TEAM_ID ? sql`team_id is null` : sql`team_id = ${teamId}`;
}

/** A condition on `users`. */
export function isFunnelMember(filter: FunnelFilter, validityDays: number, now: Date): Expression<SqlBool> {
    const eb = expressionBuilder<DatabaseSchema, 'users'>();
    const hasJoined = eb('removedAt', 'is', null).and('role', '=', 'employee');
    const isDue = isAssessmentDue(validityDays, now);
    switch (filter) {
        case 'not_joined':
            return eb.lit(false);
        case 'invited':
        case 'joined':
            return hasJoined;
        case 'outstanding':
        case 'not_assessed':
            return hasJoined.and(isDue);
        case 'assessed':
            return hasJoined.and(eb.not(isDue));
        case 'signed_off':
            return hasJoined.and(eb.not(isDue)).and(isSignedOff);
    }
}

/** A condition on unused `invites`. An expired one counts, since its recipient has still not joined. */
export function isFunnelInvite(filter: FunnelFilter): Expression<SqlBool> {
    const eb = expressionBuilder<DatabaseSchema, 'invites'>();
    return INVITE_FILTERS.includes(filter) ? eb('role', '=', 'employee') : eb.lit(false);
}
