import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getOrganisation } from '../organisations/queries.ts';
import { setPushToken } from '../sign-in/sessions.ts';
import { countPeople, getPerson, listPeople } from './directory.ts';
import { findActiveUser, getUser, listAdministrators, updateUser } from './queries.ts';
import { changeRole, removePerson, transferOwnership } from './service.ts';

export function registerMemberRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database, clock } = dependencies;

    registerRoute(app, apiRoutes.getMe, async ({ caller }) => {
        const user = caller.userId === null ? undefined : await findActiveUser(database, caller.userId, 'id');
        if (!user) return { organisation: null, user: null };
        return { organisation: await getOrganisation(database, user.orgId), user };
    });

    registerRoute(app, apiRoutes.updateMe, ({ caller, body }) =>
        Object.keys(body).length > 0
            ? updateUser(database, caller.userId, body)
            : getUser(database, caller, caller.userId)
    );

    registerRoute(app, apiRoutes.setPushToken, ({ caller, body }) =>
        setPushToken(database, caller.sessionId, body.token)
    );

    registerRoute(app, apiRoutes.listPeople, ({ caller, query }) => listPeople(database, caller, query, clock.now()));

    registerRoute(app, apiRoutes.countPeople, ({ caller, query }) =>
        countPeople(database, caller, query.teamId, clock.now())
    );

    registerRoute(app, apiRoutes.getPerson, ({ caller, params }) =>
        getPerson(database, caller, params.id, clock.now())
    );

    registerRoute(app, apiRoutes.listAdministrators, async ({ caller }) => ({
        items: await listAdministrators(database, caller.orgId),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.changeRole, ({ caller, params, body }) =>
        changeRole(dependencies, caller, params.id, body)
    );

    registerRoute(app, apiRoutes.removePerson, ({ caller, params }) => removePerson(dependencies, caller, params.id));

    registerRoute(app, apiRoutes.transferOwnership, ({ caller, body }) =>
        transferOwnership(dependencies, caller, body.userId)
    );
}
