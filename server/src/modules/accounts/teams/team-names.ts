import { COUNT_LIMITS, getTeamKey } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/errors.ts';
import { listTeams, selectTeams } from './queries.ts';

/**
 * Returns a function that gives a name in its team's spelling: that of the stored team, or else of its first call.
 * The function throws `too_many_teams` for the first name past the limit.
 */
export async function createTeamNameResolver(database: Database, orgId: string): Promise<(name: string) => string> {
    const teams = await listTeams(database, orgId);
    const namesByKey = new Map(teams.map(({ name }) => [getTeamKey(name), name]));
    return name => {
        const key = getTeamKey(name);
        const teamName = namesByKey.get(key) ?? name;
        if (namesByKey.set(key, teamName).size > COUNT_LIMITS.teams) {
            throw new ApiError('too_many_teams', `an organisation can have ${COUNT_LIMITS.teams} teams`);
        }
        return teamName;
    };
}

/**
 * Creates the missing teams, and returns the id of every team by name. `names` come from `createTeamNameResolver`.
 * Requires `lockOrganisation`.
 */
export async function createTeams(transaction: Database, orgId: string, names: string[]): Promise<Map<string, string>> {
    const rows = [...new Set(names)].map(name => ({ orgId, name, nameKey: getTeamKey(name) }));
    if (rows.length > 0) {
        await transaction
            .insertInto('teams')
            .values(rows)
            .onConflict(conflict => conflict.doNothing())
            .execute();
    }
    const teams = await selectTeams(transaction, orgId).select(['name', 'id']).execute();
    return new Map(teams.map(({ name, id }) => [name, id]));
}

/** Moves the members and unused invites with these addresses to existing teams. Requires `lockOrganisation`. */
export async function applyTeamChanges(
    transaction: Database,
    orgId: string,
    changes: { email: string; team: string }[]
): Promise<void> {
    const source = sql`
        json_to_recordset(${JSON.stringify(changes)}) as change (email text, team text)
        join teams on teams.org_id = ${orgId} and teams.name = change.team
    `;
    // Invites come first: one that is being accepted holds its row's lock until its user exists.
    await sql`
        update invites set team_id = teams.id from ${source}
        where invites.org_id = ${orgId} and invites.email = change.email and used_at is null and revoked_at is null
    `.execute(transaction);
    await sql`
        update users set team_id = teams.id from ${source}
        where users.org_id = ${orgId} and users.email = change.email and removed_at is null
    `.execute(transaction);
}
