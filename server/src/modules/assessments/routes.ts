import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { recordAccess } from '../access-history/record-access.ts';
import { getReassessment } from '../reassessment/queries.ts';
import {
    findUserAssessments,
    getAssessmentDetail,
    getSubmittedAssessment,
    listSubmittedAssessments,
} from './queries.ts';
import { saveDraft, submitAssessment } from './service.ts';
import { getMember } from './users.ts';

export function registerAssessmentRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database, clock } = dependencies;

    registerRoute(app, apiRoutes.getAssessmentState, async ({ caller }) => {
        const { draft, latest } = await findUserAssessments(database, caller.userId);
        return {
            draft: draft ?? null,
            latest: latest ? await getAssessmentDetail(database, latest) : null,
            reassessment: getReassessment(await getMember(database, caller.orgId, caller.userId)),
        };
    });

    registerRoute(app, apiRoutes.saveDraft, ({ caller, body }) => saveDraft(dependencies, caller, body));

    registerRoute(app, apiRoutes.submitAssessment, async ({ caller, body, reply }) => {
        const { record, isRepeat } = await submitAssessment(dependencies, caller, body);
        if (isRepeat) reply.code(200);
        return getAssessmentDetail(database, record);
    });

    registerRoute(app, apiRoutes.listAssessments, ({ caller, query }) =>
        listSubmittedAssessments(database, caller.userId, query)
    );

    registerRoute(app, apiRoutes.listPersonAssessments, async ({ caller, params, query }) => {
        await getMember(database, caller.orgId, params.id);
        return listSubmittedAssessments(database, params.id, query);
    });

    registerRoute(app, apiRoutes.getAssessment, async ({ caller, params }) => {
        const record = await getSubmittedAssessment(database, caller, params.id);
        await recordAccess(database, {
            caller,
            subjectIds: [record.userId],
            recordType: 'assessment',
            accessType: 'opened',
            createdAt: clock.now().toISOString(),
        });
        return getAssessmentDetail(database, record);
    });
}
