import type { User } from '@nookwell/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../../database/connection.ts';

// A figure for a day or a week counts people as they were at its end, so a later change leaves it unchanged.

type Instant = string | Expression<unknown>;

/** `user.role` is the role before the change. Requires `lockOrganisation`. */
export async function recordRoleChange(
    transaction: Database,
    user: Pick<User, 'id' | 'role'>,
    createdAt: string
): Promise<void> {
    await transaction.updateTable('users').set({ roleChangedAt: createdAt }).where('id', '=', user.id).execute();
    await transaction
        .insertInto('roleChanges')
        .values({ userId: user.id, previousRole: user.role, createdAt })
        .execute();
}

/** For a query on `users`: true unless the user was removed before `instant`. */
export function wasActiveAt(instant: Instant) {
    return sql<SqlBool>`(users.removed_at is null or users.removed_at >= ${instant})`;
}

/** For a query on `users`: `wasActiveAt`, with the employee role at `instant`. It does not check the join date. */
export function wasEmployeeAt(instant: Instant) {
    const hadEmployeeRole = sql`case
        when users.role_changed_at is null or users.role_changed_at < ${instant} then users.role = 'employee'
        else (
            select previous_role = 'employee' from role_changes
            where role_changes.user_id = users.id and role_changes.created_at >= ${instant}
            order by role_changes.id limit 1
        )
    end`;
    return sql<SqlBool>`(${wasActiveAt(instant)} and ${hadEmployeeRole})`;
}
