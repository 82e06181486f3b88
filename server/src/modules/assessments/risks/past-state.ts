import { sql } from 'kysely';

// A figure for a past period never changes, so it counts a resolution or a completion that was revoked after its end.

/** For a query on `riskItems`: `resolvedAt` as it was at `instant`, or a later one. */
export function getPastResolvedAt(instant: string) {
    return sql<string | null>`coalesce((
        select min(revoked_step_at) from risk_events
        where risk_item_id = risk_items.id and action_id is null and revoked_step_at is not null and created_at >= ${instant}
    ), risk_items.resolved_at)`;
}

/** For a query on `actions`: `completedAt` as it was at `instant`, or a later one. */
export function getPastCompletedAt(instant: string) {
    return sql<string | null>`coalesce((
        select min(revoked_step_at) from risk_events where action_id = actions.id and created_at >= ${instant}
    ), actions.completed_at)`;
}
