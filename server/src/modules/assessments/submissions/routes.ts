import { apiRoutes, type AssessmentInput } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { createKeyedMutex } from '../../../keyed-mutex.ts';
import { recordView } from '../../audit/access-history/record-access.ts';
import { getEarlierActions } from '../actions/queries.ts';
import { getUser } from '../../accounts/members/queries.ts';
import { getUserState } from '../../accounts/members/user-state.ts';
import { getReassessment } from '../reassessment/queries.ts';
import {
    findUserAssessments,
    getAssessmentDetail,
    getSubmittedAssessment,
    listSubmittedAssessments,
} from './queries.ts';
import { saveDraft } from './save-draft.ts';
import { submitAssessment } from './service.ts';

const MAX_CONCURRENT_SAVE_ANSWER_COUNT = 50;

export function registerAssessmentRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database } = dependencies;
    const runExclusively = createKeyedMutex();

    /** An organisation's long saves run one at a time: together they fill the event loop and delay support requests. */
    function runSave<Result>(
        orgId: string,
        { answers }: AssessmentInput,
        save: () => Promise<Result>
    ): Promise<Result> {
        return answers.length > MAX_CONCURRENT_SAVE_ANSWER_COUNT ? runExclusively(orgId, save) : save();
    }

    registerRoute(app, apiRoutes.getAssessmentState, async ({ caller }) => {
        const { draft, latest } = await findUserAssessments(database, caller.userId);
        return {
            draft: draft ?? null,
            latest: latest
                ? { ...(await getAssessmentDetail(database, caller, latest)), draftContent: latest.draftContent }
                : null,
            reassessment: getReassessment(await getUserState(database, caller.orgId, caller.userId)),
            ...(await getEarlierActions(database, caller, dependencies.clock.now())),
        };
    });

    registerRoute(app, apiRoutes.saveDraft, ({ caller, body }) =>
        runSave(caller.orgId, body, () => saveDraft(dependencies, caller, body))
    );

    registerRoute(app, apiRoutes.submitAssessment, async ({ caller, body, reply }) => {
        const { record, isRepeat } = await runSave(caller.orgId, body, () =>
            submitAssessment(dependencies, caller, body)
        );
        if (isRepeat) reply.code(200);
        return getAssessmentDetail(database, caller, record);
    });

    registerRoute(app, apiRoutes.listAssessments, ({ caller, query }) =>
        listSubmittedAssessments(database, caller, caller.userId, query)
    );

    registerRoute(app, apiRoutes.listPersonAssessments, async ({ caller, params, query }) => {
        const person = await getUser(database, caller, params.id);
        return listSubmittedAssessments(database, caller, person.id, query);
    });

    registerRoute(app, apiRoutes.getAssessment, async ({ caller, params }) => {
        const record = await getSubmittedAssessment(database, caller, params.id);
        await recordView(dependencies, caller, 'assessment', [record.userId]);
        return getAssessmentDetail(database, caller, record);
    });
}
