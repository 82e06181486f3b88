import type { RequiredScope } from '@nookwell/contract';
import { sql, type Expression, type SqlBool } from 'kysely';

/** `hasScope` in SQL: the row of `usersTable` is an active administrator whose scope covers `requiredScope`. */
export function isAdministratorWithScope(requiredScope: RequiredScope, usersTable = 'users'): Expression<SqlBool> {
    const users = sql.table(usersTable);
    const isAdministrator = sql<SqlBool>`(${users}.role <> 'employee' and ${users}.removed_at is null)`;
    if (requiredScope === 'any') return isAdministrator;
    return sql`(${isAdministrator} and ${users}.admin_scope in ('all', ${sql.lit(requiredScope)}))`;
}
