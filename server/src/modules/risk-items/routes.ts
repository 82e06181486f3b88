import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { listCurrentRiskItems, updateRiskItem } from './queries.ts';

export function registerRiskItemRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    registerRoute(app, apiRoutes.listRiskItems, async ({ caller }) => ({
        items: await listCurrentRiskItems(database, caller),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.updateRiskItem, ({ caller, params, body }) =>
        updateRiskItem(database, caller.userId, params.id, body, clock.now())
    );
}
