import type { Database } from '../../../database/connection.ts';
import { selectUnusedInvites } from '../invites/queries.ts';

interface KnownAddress {
    status: 'member' | 'invited' | 'removed';
    team: string | null;
}

/** Maps the addresses of an organisation's people to their state. An invite that expired after its mail is left out. */
export async function getKnownAddresses(
    database: Database,
    orgId: string,
    now: Date
): Promise<Map<string, KnownAddress>> {
    // Invites are read first, so that one accepted meanwhile appears in at least one of the two results.
    const invites = await selectUnusedInvites(database, orgId)
        .where(builder => builder('expiresAt', '>', now.toISOString()).or('mailStatus', '=', 'pending'))
        .select(({ selectFrom }) => [
            'email',
            selectFrom('teams').select('name').whereRef('teams.id', '=', 'invites.teamId').as('team'),
        ])
        .execute();
    const users = await database
        .selectFrom('users')
        .leftJoin('teams', 'teams.id', 'users.teamId')
        .select(['email', 'removedAt', 'teams.name as team'])
        .where('users.orgId', '=', orgId)
        .execute();

    // A later entry replaces an earlier one: a removed person may have been invited again, or have rejoined.
    const toEntries = (people: typeof invites, status: KnownAddress['status']) =>
        people.map(({ email, team }) => [email, { status, team }] as const);
    const removedUsers = users.filter(user => user.removedAt);
    const members = users.filter(user => !user.removedAt);
    return new Map([
        ...toEntries(removedUsers, 'removed'),
        ...toEntries(invites, 'invited'),
        ...toEntries(members, 'member'),
    ]);
}
