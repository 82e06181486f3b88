import type { Team, TeamCounts } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/errors.ts';
import { isUnused } from '../invites/queries.ts';

export const TEAM_COLUMNS = ['id', 'name', 'version'] as const;

export function selectTeams(database: Database, orgId: string) {
    return database.selectFrom('teams').where('teams.orgId', '=', orgId);
}

export function listTeams(database: Database, orgId: string): Promise<Team[]> {
    return selectTeams(database, orgId)
        .select(TEAM_COLUMNS)
        .orderBy(sql`name collate "und-x-icu"`)
        .execute();
}

export function getTeam(database: Database, orgId: string, teamId: string): Promise<Team> {
    return selectTeams(database, orgId)
        .select(TEAM_COLUMNS)
        .where('id', '=', teamId)
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `team ${teamId} does not exist`));
}

export function countTeamPeople(database: Database, orgId: string): Promise<TeamCounts[]> {
    return selectTeams(database, orgId)
        .select(({ selectFrom, fn }) => [
            'id as teamId',
            selectFrom('users')
                .select(fn.countAll<number>().as('count'))
                .whereRef('teamId', '=', 'teams.id')
                .where('removedAt', 'is', null)
                .as('memberCount'),
            selectFrom('invites')
                .select(fn.countAll<number>().as('count'))
                .whereRef('teamId', '=', 'teams.id')
                .where(isUnused)
                .as('inviteCount'),
        ])
        .$narrowType<{ memberCount: number; inviteCount: number }>()
        .execute();
}
