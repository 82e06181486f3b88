import { sql, type SqlBool } from 'kysely';

/**
 * True unless the user in `userIdColumn` has been removed. It reads only the organisation's removed users, where a join
 * would read all of them. `is false` makes it a hashed subplan, which unlike an anti-join keeps the order of an index.
 */
export function isActiveUser(userIdColumn: `${string}.userId`, orgId: string) {
    return sql<SqlBool>`(exists (
        select from users as removed_users
        where removed_users.org_id = ${orgId} and removed_users.id = ${sql.ref(userIdColumn)}
            and removed_users.removed_at is not null
    ) is false)`;
}
