import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getFunnel, listTeamFunnels } from './counts.ts';
import { listFunnelEntries } from './entries.ts';

export function registerFunnelRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    registerRoute(app, apiRoutes.getFunnel, ({ caller, query }) =>
        getFunnel(database, caller, query.teamId, clock.now())
    );

    registerRoute(app, apiRoutes.listFunnelEntries, ({ caller, query }) =>
        listFunnelEntries(database, caller, query, clock.now())
    );

    registerRoute(app, apiRoutes.listTeamFunnels, async ({ caller }) => ({
        items: await listTeamFunnels(database, caller, clock.now()),
        nextCursor: null,
    }));
}
