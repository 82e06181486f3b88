import * as z from 'zod';
import { createPageSchema, idParamsSchema, idSchema } from '../schemas/common.ts';
import { teamCountsSchema, teamInputSchema, teamSchema } from '../schemas/team.ts';
import { versionInputSchema } from '../schemas/version.ts';
import type { RouteTable } from './route-definition.ts';

export const teamRoutes = {
    listTeams: {
        method: 'GET',
        path: '/teams',
        summary: 'List the teams by name',
        requiredRole: 'admin',
        requiredScope: 'any',
        status: 200,
        response: createPageSchema(teamSchema),
    },
    countTeamPeople: {
        method: 'GET',
        path: '/teams/counts',
        summary: 'Count the members and unused invites of each team',
        requiredRole: 'admin',
        status: 200,
        response: createPageSchema(teamCountsSchema),
    },
    createTeam: {
        method: 'POST',
        path: '/teams',
        summary: 'Create a team, or return the one that has this name',
        requiredRole: 'admin',
        body: teamInputSchema,
        status: 201,
        response: teamSchema,
    },
    renameTeam: {
        method: 'PUT',
        path: '/teams/:id',
        summary: 'Rename a team',
        requiredRole: 'admin',
        params: idParamsSchema,
        body: teamInputSchema.extend({ version: versionInputSchema }),
        status: 200,
        response: teamSchema,
    },
    mergeTeam: {
        method: 'POST',
        path: '/teams/:id/merge',
        summary: "Move a team's members and invites to another team, and delete it",
        requiredRole: 'admin',
        params: idParamsSchema,
        body: z.object({ version: versionInputSchema, targetId: idSchema, targetVersion: versionInputSchema }),
        status: 200,
        response: teamSchema,
    },
    deleteTeam: {
        method: 'DELETE',
        path: '/teams/:id',
        summary: 'Delete a team, leaving its people without one',
        requiredRole: 'admin',
        params: idParamsSchema,
        status: 204,
    },
    setPersonTeam: {
        method: 'PUT',
        path: '/users/:id/team',
        summary: "Set or clear a person's team; previousTeamId is the team that was read",
        requiredRole: 'admin',
        params: idParamsSchema,
        body: z.object({ teamId: idSchema.nullable(), previousTeamId: idSchema.nullable() }),
        status: 204,
    },
} as const satisfies RouteTable;
