import {
    getTeamKey,
    type apiRoutes,
    type AuditEventType,
    type ParsedRouteRequest,
    type Team,
} from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { assertCurrentVersion } from '../../../http/assert-version.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { createUserNotFoundError } from '../members/queries.ts';
import { lockOrganisation } from '../organisations/lock-organisation.ts';
import { getTeam, selectTeams, TEAM_COLUMNS } from './queries.ts';
import { createTeamNameResolver, createTeams } from './team-names.ts';

type Body<Name extends 'renameTeam' | 'mergeTeam' | 'setPersonTeam'> = ParsedRouteRequest<
    (typeof apiRoutes)[Name]
>['body'];
type RecordEvent = (event: { type: AuditEventType; detail?: string; subjectId?: string }) => Promise<void>;

/** Runs `change` in a transaction that holds the organisation's lock. */
function changeTeams<Result>(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    change: (transaction: Database, recordEvent: RecordEvent) => Promise<Result>
): Promise<Result> {
    const createdAt = clock.now().toISOString();
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin');
        return change(transaction, event => recordAuditEvent(transaction, { caller, createdAt, ...event }));
    });
}

function selectTeamByName(transaction: Database, orgId: string, name: string) {
    return selectTeams(transaction, orgId).select(TEAM_COLUMNS).where('nameKey', '=', getTeamKey(name));
}

async function replaceTeam(transaction: Database, teamId: string, targetId: string | null): Promise<void> {
    // Invites come first: one that is being accepted holds its row's lock until its user exists.
    for (const table of ['invites', 'users', 'checkInTotals'] as const) {
        await transaction.updateTable(table).set({ teamId: targetId }).where('teamId', '=', teamId).execute();
    }
    await transaction.deleteFrom('teams').where('id', '=', teamId).execute();
}

export function createTeam(
    dependencies: ServerDependencies,
    caller: MemberCaller,
    name: string
): Promise<{ team: Team; isCreated: boolean }> {
    return changeTeams(dependencies, caller, async (transaction, recordEvent) => {
        const teamQuery = selectTeamByName(transaction, caller.orgId, name);
        const existingTeam = await teamQuery.executeTakeFirst();
        if (existingTeam) return { team: existingTeam, isCreated: false };

        const resolveTeamName = await createTeamNameResolver(transaction, caller.orgId);
        await createTeams(transaction, caller.orgId, [resolveTeamName(name)]);
        await recordEvent({ type: 'team_created', detail: name });
        return { team: await teamQuery.executeTakeFirstOrThrow(), isCreated: true };
    });
}

export function renameTeam(
    dependencies: ServerDependencies,
    caller: MemberCaller,
    teamId: string,
    { name, version }: Body<'renameTeam'>
): Promise<Team> {
    return changeTeams(dependencies, caller, async (transaction, recordEvent) => {
        const team = await getTeam(transaction, caller.orgId, teamId);
        assertCurrentVersion(team.version, version);
        if (name === team.name) return team;
        if (await selectTeamByName(transaction, caller.orgId, name).where('id', '<>', teamId).executeTakeFirst()) {
            throw new ApiError('team_name_taken', 'another team has this name; merge the teams instead');
        }

        await recordEvent({ type: 'team_renamed', detail: `${team.name} → ${name}` });
        return transaction
            .updateTable('teams')
            .set({ name, nameKey: getTeamKey(name), version: version + 1 })
            .where('id', '=', teamId)
            .returning(TEAM_COLUMNS)
            .executeTakeFirstOrThrow();
    });
}

/** Returns the target team. */
export function mergeTeam(
    dependencies: ServerDependencies,
    caller: MemberCaller,
    teamId: string,
    { version, targetId, targetVersion }: Body<'mergeTeam'>
): Promise<Team> {
    if (targetId === teamId) throw new ApiError('invalid_request', 'targetId must be another team');
    return changeTeams(dependencies, caller, async (transaction, recordEvent) => {
        const team = await getTeam(transaction, caller.orgId, teamId);
        const target = await getTeam(transaction, caller.orgId, targetId);
        assertCurrentVersion(team.version, version);
        assertCurrentVersion(target.version, targetVersion);

        await replaceTeam(transaction, teamId, targetId);
        await recordEvent({ type: 'teams_merged', detail: `${team.name} → ${target.name}` });
        return transaction
            .updateTable('teams')
            .set({ version: targetVersion + 1 })
            .where('id', '=', targetId)
            .returning(TEAM_COLUMNS)
            .executeTakeFirstOrThrow();
    });
}

export function deleteTeam(dependencies: ServerDependencies, caller: MemberCaller, teamId: string): Promise<void> {
    return changeTeams(dependencies, caller, async (transaction, recordEvent) => {
        const team = await getTeam(transaction, caller.orgId, teamId);
        await replaceTeam(transaction, teamId, null);
        await recordEvent({ type: 'team_deleted', detail: team.name });
    });
}

/** Repeating it changes nothing. */
export function setPersonTeam(
    dependencies: ServerDependencies,
    caller: MemberCaller,
    userId: string,
    { teamId, previousTeamId }: Body<'setPersonTeam'>
): Promise<void> {
    return changeTeams(dependencies, caller, async (transaction, recordEvent) => {
        const user = await transaction
            .selectFrom('users')
            .select('teamId')
            .where('id', '=', userId)
            .where('orgId', '=', caller.orgId)
            .where('removedAt', 'is', null)
            .executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
        if (user.teamId === teamId) return;
        if (user.teamId !== previousTeamId) {
            throw new ApiError('edit_conflict', `previousTeamId ${previousTeamId} is not the person's current team`);
        }

        const team = teamId === null ? undefined : await getTeam(transaction, caller.orgId, teamId);
        await transaction.updateTable('users').set({ teamId }).where('id', '=', userId).execute();
        await recordEvent({ type: 'person_team_changed', subjectId: userId, detail: team?.name });
    });
}
