import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { listLowRiskReviewIds, signOffLowRisk } from './low-risk.ts';
import { listPendingReviews } from './queries.ts';
import { signOffAssessment } from './service.ts';

export function registerReviewRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.listReviews, ({ caller, query }) =>
        listPendingReviews(dependencies.database, caller, query)
    );

    registerRoute(app, apiRoutes.signOffAssessment, ({ caller, params, body }) =>
        signOffAssessment(dependencies, caller, params.id, body.comment)
    );

    registerRoute(app, apiRoutes.listLowRiskReviews, async ({ caller, query }) => ({
        assessmentIds: await listLowRiskReviewIds(dependencies.database, caller, query.teamId),
    }));

    registerRoute(app, apiRoutes.signOffLowRisk, async ({ caller, body }) => ({
        signedCount: await signOffLowRisk(dependencies, caller, body.assessmentIds),
    }));
}
