import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { setPushToken } from '../auth/sessions.ts';
import { findActiveUser, getUser, updateUser } from '../members/queries.ts';
import { getOrganisation } from '../organisations/queries.ts';

export function registerMeRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
    registerRoute(app, apiRoutes.getMe, async ({ caller }) => {
        const user = caller.userId === null ? undefined : await findActiveUser(database, caller.email);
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
}
