import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { countTeamPeople, listTeams } from './queries.ts';
import { createTeam, deleteTeam, mergeTeam, renameTeam, setPersonTeam } from './service.ts';

export function registerTeamRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database } = dependencies;

    registerRoute(app, apiRoutes.listTeams, async ({ caller }) => ({
        items: await listTeams(database, caller.orgId),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.countTeamPeople, async ({ caller }) => ({
        items: await countTeamPeople(database, caller.orgId),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.createTeam, async ({ caller, body, reply }) => {
        const { team, isCreated } = await createTeam(dependencies, caller, body.name);
        if (!isCreated) reply.code(200);
        return team;
    });

    registerRoute(app, apiRoutes.renameTeam, ({ caller, params, body }) =>
        renameTeam(dependencies, caller, params.id, body)
    );

    registerRoute(app, apiRoutes.mergeTeam, ({ caller, params, body }) =>
        mergeTeam(dependencies, caller, params.id, body)
    );

    registerRoute(app, apiRoutes.deleteTeam, ({ caller, params }) => deleteTeam(dependencies, caller, params.id));

    registerRoute(app, apiRoutes.setPersonTeam, ({ caller, params, body }) =>
        setPersonTeam(dependencies, caller, params.id, body)
    );
}
