import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getReviewDate, setReviewDate } from './review-date.ts';
import { reportWorkspaceChange, requestReassessment } from './service.ts';

export function registerReassessmentRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.reportWorkspaceChange, async ({ caller, body }) => ({
        reassessment: await reportWorkspaceChange(dependencies, caller, body.createdAt),
    }));

    registerRoute(app, apiRoutes.requestReassessment, ({ caller, params }) =>
        requestReassessment(dependencies, caller, params.id)
    );

    registerRoute(app, apiRoutes.getReviewDate, async ({ caller, params }) => ({
        date: await getReviewDate(dependencies.database, caller, params.id),
    }));

    registerRoute(app, apiRoutes.setReviewDate, ({ caller, params, body }) =>
        setReviewDate(dependencies, caller, params.id, body)
    );
}
