import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies.ts';
import { registerAccessHistoryRoutes } from './access-history/routes.ts';
import { registerAuditRoutes } from './audit/routes.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import { registerInviteRoutes } from './invites/routes.ts';
import { registerMeRoutes } from './me/routes.ts';
import { registerMemberRoutes } from './members/routes.ts';
import { registerOrganisationRoutes } from './organisations/routes.ts';
import { registerPersonalDataRoutes } from './personal-data/routes.ts';
import { startInviteWorkers } from './invites/jobs.ts';
import { startOrganisationWorkers } from './organisations/deletion.ts';
import { startPurgeWorkers } from './purge/jobs.ts';
import { registerHealthRoutes } from './health/routes.ts';

export const routeModules: ((app: FastifyInstance, dependencies: ServerDependencies) => void)[] = [
    registerHealthRoutes,
    registerAccessHistoryRoutes,
    registerAuditRoutes,
    registerAuthRoutes,
    registerInviteRoutes,
    registerMeRoutes,
    registerMemberRoutes,
    registerOrganisationRoutes,
    registerPersonalDataRoutes,
];

export const workerModules: ((dependencies: ServerDependencies) => Promise<void>)[] = [
    startInviteWorkers,
    startOrganisationWorkers,
    startPurgeWorkers,
];
