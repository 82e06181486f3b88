import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getDistinctPeople, listRemovedUsers } from '../members/leavers.ts';
import { listInvites, listReceivedInvites } from './queries.ts';
import { acceptInvite, createInvite, getInviteDelivery, resendInvite, revokeInvite } from './service.ts';

export function registerInviteRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database, clock } = dependencies;

    registerRoute(app, apiRoutes.listInvites, ({ caller, query }) => listInvites(database, caller.orgId, query));

    registerRoute(app, apiRoutes.listLeavers, async ({ caller, query }) => ({
        items: getDistinctPeople(await listRemovedUsers(database, caller.orgId, query.email)),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.createInvite, ({ caller, body, reply }) =>
        createInvite(dependencies, { ...caller, ipAddress: reply.request.ip }, body)
    );

    registerRoute(app, apiRoutes.resendInvite, ({ caller, params, reply }) =>
        resendInvite(dependencies, { ...caller, ipAddress: reply.request.ip }, params.id)
    );

    registerRoute(app, apiRoutes.revokeInvite, ({ caller, params }) => revokeInvite(dependencies, caller, params.id));

    registerRoute(app, apiRoutes.getInviteDelivery, ({ caller }) => getInviteDelivery(dependencies, caller.orgId));

    registerRoute(app, apiRoutes.listReceivedInvites, async ({ caller }) => ({
        items: await listReceivedInvites(database, caller.email, clock.now()),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.acceptInvite, ({ caller, body }) => acceptInvite(dependencies, caller, body));
}
