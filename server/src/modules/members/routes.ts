import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { changeRole, removePerson, transferOwnership } from './service.ts';

export function registerMemberRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.listAdministrators, async ({ caller }) => {
        const items = await dependencies.database
            .selectFrom('users')
            .select(['id', 'displayName'])
            .where('orgId', '=', caller.orgId)
            .where('role', '<>', sql.lit('employee'))
            .where('removedAt', 'is', null)
            .orderBy('displayName')
            .orderBy('id')
            .execute();
        return { items, nextCursor: null };
    });

    registerRoute(app, apiRoutes.changeRole, ({ caller, params, body }) =>
        changeRole(dependencies, caller, params.id, body.role)
    );

    registerRoute(app, apiRoutes.removePerson, ({ caller, params }) => removePerson(dependencies, caller, params.id));

    registerRoute(app, apiRoutes.transferOwnership, ({ caller, body }) =>
        transferOwnership(dependencies, caller, body.userId)
    );
}
