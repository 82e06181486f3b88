import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getWorkingDays } from './queries.ts';
import { updateWorkingDays } from './service.ts';

export function registerWorkingDaysRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.getWorkingDays, ({ caller }) => getWorkingDays(dependencies.database, caller.userId));

    registerRoute(app, apiRoutes.updateWorkingDays, ({ caller, body }) =>
        updateWorkingDays(dependencies, caller, body)
    );
}
