import { apiRoutes, hasRole } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/errors.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getOrderVersion } from '../order-version.ts';
import { listQuestions } from './queries.ts';
import { createQuestion, reorderQuestions, setQuestionRetired, updateQuestion } from './service.ts';

export function registerQuestionRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.listQuestions, async ({ caller, query }) => {
        if (query.includeRetired && !hasRole(caller.role, 'admin')) {
            throw new ApiError('forbidden', 'includeRetired requires the admin role');
        }
        const orderVersion = await getOrderVersion(dependencies.database, caller.orgId, 'questionOrderVersion');
        return {
            items: await listQuestions(dependencies.database, caller.orgId, query),
            nextCursor: null,
            orderVersion,
        };
    });

    registerRoute(app, apiRoutes.createQuestion, async ({ caller, body, reply }) => {
        const { question, isRepeat } = await createQuestion(dependencies, caller, body);
        if (isRepeat) reply.code(200);
        return question;
    });

    registerRoute(app, apiRoutes.updateQuestion, ({ caller, params, body }) =>
        updateQuestion(dependencies, caller, params.id, body)
    );

    registerRoute(app, apiRoutes.setQuestionRetired, ({ caller, params, body }) =>
        setQuestionRetired(dependencies, caller, params.id, body.retired)
    );

    registerRoute(app, apiRoutes.reorderQuestions, ({ caller, body }) => reorderQuestions(dependencies, caller, body));
}
