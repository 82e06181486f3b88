import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { importStarterSet } from './service.ts';

export function registerStarterSetRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.importStarterSet, ({ caller }) => importStarterSet(dependencies, caller));
}
