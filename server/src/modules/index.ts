import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies.ts';
import { registerAccessHistoryRoutes } from './access-history/routes.ts';
import { registerActionRoutes } from './actions/routes.ts';
import { startAlertWorkers } from './alerts/jobs.ts';
import { registerAssessmentRoutes } from './assessments/routes.ts';
import { registerAuditRoutes } from './audit/routes.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import { registerCheckInRoutes } from './check-ins/routes.ts';
import { registerDashboardRoutes } from './dashboard/routes.ts';
import { registerExportRoutes } from './exports/routes.ts';
import { registerHealthRoutes } from './health/routes.ts';
import { registerInfoPageRoutes } from './info-pages/routes.ts';
import { registerInsightsRoutes } from './insights/routes.ts';
import { startInviteWorkers } from './invites/jobs.ts';
import { registerInviteRoutes } from './invites/routes.ts';
import { registerMeRoutes } from './me/routes.ts';
import { registerMemberRoutes } from './members/routes.ts';
import { registerOpenRiskRoutes } from './open-risks/routes.ts';
import { startOrganisationWorkers } from './organisations/jobs.ts';
import { registerOrganisationRoutes } from './organisations/routes.ts';
import { registerPeopleRoutes } from './people/routes.ts';
import { registerPersonalDataRoutes } from './personal-data/routes.ts';
import { startPurgeWorkers } from './purge/jobs.ts';
import { registerQuestionRoutes } from './questions/routes.ts';
import { startReassessmentWorkers } from './reassessment/jobs.ts';
import { registerReassessmentRoutes } from './reassessment/routes.ts';
import { registerReviewRoutes } from './reviews/routes.ts';
import { registerRiskItemRoutes } from './risk-items/routes.ts';
import { registerStarterSetRoutes } from './starter-set/routes.ts';
import { registerSupportRoutes } from './support/routes.ts';
import { registerTrainingRoutes } from './training/routes.ts';

export const routeModules: ((app: FastifyInstance, dependencies: ServerDependencies) => void)[] = [
    registerAccessHistoryRoutes,
    registerActionRoutes,
    registerAssessmentRoutes,
    registerAuditRoutes,
    registerAuthRoutes,
    registerCheckInRoutes,
    registerDashboardRoutes,
    registerExportRoutes,
    registerHealthRoutes,
    registerInfoPageRoutes,
    registerInsightsRoutes,
    registerInviteRoutes,
    registerMeRoutes,
    registerMemberRoutes,
    registerOpenRiskRoutes,
    registerOrganisationRoutes,
    registerPeopleRoutes,
    registerPersonalDataRoutes,
    registerQuestionRoutes,
    registerReassessmentRoutes,
    registerReviewRoutes,
    registerRiskItemRoutes,
    registerStarterSetRoutes,
    registerSupportRoutes,
    registerTrainingRoutes,
];

export const workerModules: ((dependencies: ServerDependencies) => Promise<void>)[] = [
    startAlertWorkers,
    startInviteWorkers,
    startOrganisationWorkers,
    startPurgeWorkers,
    startReassessmentWorkers,
];
