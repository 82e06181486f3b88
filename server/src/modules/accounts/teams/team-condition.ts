import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** True if the user in `userIdColumn` belongs to the team, and for every user when `teamId` is undefined. */
export function isInTeam(userIdColumn: `${string}.userId`, teamId: string | undefined): RawBuilder<SqlBool> {
    if (!teamId) return sql`true`;
    return sql`${sql.ref(userIdColumn)} in (select members.id from users as members where members.team_id = ${teamId})`;
}
