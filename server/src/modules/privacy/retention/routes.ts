import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getRetentionPolicy, updateRetentionPolicy } from './policy.ts';
import { previewRetention } from './preview.ts';

export function registerRetentionRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database, clock } = dependencies;

    registerRoute(app, apiRoutes.getRetentionPolicy, ({ caller }) => getRetentionPolicy(database, caller.orgId));

    registerRoute(app, apiRoutes.updateRetentionPolicy, ({ caller, body }) =>
        updateRetentionPolicy(dependencies, caller, body)
    );

    registerRoute(app, apiRoutes.previewRetention, ({ caller, query }) =>
        previewRetention(database, caller, query, clock.now())
    );
}
