import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies.ts';
import { startInviteWorkers } from './accounts/invites/jobs.ts';
import { registerInviteRoutes } from './accounts/invites/routes.ts';
import { registerMemberRoutes } from './accounts/members/routes.ts';
import { startOrganisationWorkers } from './accounts/organisations/jobs.ts';
import { registerOrganisationRoutes } from './accounts/organisations/routes.ts';
import { startPurgeWorkers } from './accounts/purge/jobs.ts';
import { registerSignInRoutes } from './accounts/sign-in/routes.ts';
import { registerActionRoutes } from './assessments/actions/routes.ts';
import { startReassessmentWorkers } from './assessments/reassessment/jobs.ts';
import { registerReassessmentRoutes } from './assessments/reassessment/routes.ts';
import { registerReviewRoutes } from './assessments/reviews/routes.ts';
import { registerRiskRoutes } from './assessments/risks/routes.ts';
import { registerAssessmentRoutes } from './assessments/submissions/routes.ts';
import { registerAccessHistoryRoutes } from './audit/access-history/routes.ts';
import { registerAuditRoutes } from './audit/audit-log/routes.ts';
import { registerInfoPageRoutes } from './content/info-pages/routes.ts';
import { registerQuestionRoutes } from './content/questions/routes.ts';
import { registerStarterSetRoutes } from './content/starter-set/routes.ts';
import { registerTrainingRoutes } from './content/training/routes.ts';
import { registerPersonalDataRoutes } from './privacy/routes.ts';
import { registerDashboardRoutes } from './reports/dashboard/routes.ts';
import { registerExportRoutes } from './reports/exports/routes.ts';
import { registerInsightsRoutes } from './reports/insights/routes.ts';
import { startAlertWorkers } from './wellbeing/alerts/jobs.ts';
import { registerCheckInRoutes } from './wellbeing/check-ins/routes.ts';
import { registerSupportRoutes } from './wellbeing/support/routes.ts';

export const routeModules: ((app: FastifyInstance, dependencies: ServerDependencies) => void)[] = [
    registerAccessHistoryRoutes,
    registerActionRoutes,
    registerAssessmentRoutes,
    registerAuditRoutes,
    registerSignInRoutes,
    registerCheckInRoutes,
    registerDashboardRoutes,
    registerExportRoutes,
    registerInfoPageRoutes,
    registerInsightsRoutes,
    registerInviteRoutes,
    registerMemberRoutes,
    registerOrganisationRoutes,
    registerPersonalDataRoutes,
    registerQuestionRoutes,
    registerReassessmentRoutes,
    registerReviewRoutes,
    registerRiskRoutes,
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
