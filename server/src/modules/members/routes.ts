import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { listAdministrators } from './queries.ts';
import { changeRole, removePerson, transferOwnership } from './service.ts';

export function registerMemberRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.listAdministrators, async ({ caller }) => ({
        items: await listAdministrators(dependencies.database, caller.orgId),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.changeRole, ({ caller, params, body }) =>
        changeRole(dependencies, caller, params.id, body.role)
    );

    registerRoute(app, apiRoutes.removePerson, ({ caller, params }) => removePerson(dependencies, caller, params.id));

    registerRoute(app, apiRoutes.transferOwnership, ({ caller, body }) =>
        transferOwnership(dependencies, caller, body.userId)
    );
}
