import type { Database } from '../../../database/connection.ts';

/** Undefined without a `teamId`, and for one that is not a team of `orgId`. */
export async function findTeamName(database: Database, orgId: string, teamId?: string): Promise<string | undefined> {
    if (!teamId) return undefined;
    const team = await database
        .selectFrom('teams')
        .select('name')
        .where('orgId', '=', orgId)
        .where('id', '=', teamId)
        .executeTakeFirst();
    return team?.name;
}
