import {
    calculateOverallLevel,
    calculateScore,
    type Assessment,
    type assessmentInputSchema,
    type RecordedAnswer,
} from '@nookwell/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import type { Insertable } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import type { DatabaseSchema } from '../../../database/schema.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { resolveInputTime } from '../../accounts/members/queued-input.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { listQuestions } from '../../content/questions/queries.ts';
import { setReassessment } from '../reassessment/queries.ts';
import { insertRiskItems } from '../risks/queries.ts';
import { findUserAssessments, getSubmittedAssessment, type AssessmentRecord } from './queries.ts';
import { recordDraftAnswers, recordSubmittedAnswers } from './record-answers.ts';

type AssessmentInput = z.output<typeof assessmentInputSchema>;
type AssessmentValues = Omit<Insertable<DatabaseSchema['assessments']>, 'startedAt'>;

/** Writes over the user's draft, whatever its `localId`, or else inserts a row. */
function writeAssessment(transaction: Database, draft: Assessment | undefined, values: AssessmentValues) {
    if (draft) {
        const update = transaction.updateTable('assessments').set(values).where('id', '=', draft.id);
        return update.returningAll().executeTakeFirstOrThrow();
    }
    const insert = transaction.insertInto('assessments').values({ ...values, startedAt: values.answeredAt });
    return insert.returningAll().executeTakeFirstOrThrow();
}

/** A save that is older than the stored draft or the latest submission changes nothing. */
export function saveDraft({ database, clock }: ServerDependencies, caller: MemberCaller, input: AssessmentInput) {
    const { orgId, userId } = caller;
    const { localId } = input;
    return database.transaction().execute(async (transaction): Promise<Assessment> => {
        const user = await lockUser(transaction, orgId, userId);
        const answeredAt = resolveInputTime(input.createdAt, user, clock.now());
        const { draft, latest, submittedWithLocalId } = await findUserAssessments(transaction, userId, localId);
        if (submittedWithLocalId) return submittedWithLocalId;

        const questions = await listQuestions(transaction, orgId, { includeRetired: true });
        const answers = JSON.stringify(recordDraftAnswers(questions, input.answers));
        const newestRecord = draft ?? latest;
        if (newestRecord && answeredAt < newestRecord.answeredAt) {
            if (newestRecord.localId === localId) return newestRecord;
            throw new ApiError(
                'assessment_superseded',
                `localId ${localId} is older than assessment ${newestRecord.id}`
            );
        }

        const values = { orgId, userId, localId, status: 'draft' as const, answers, answeredAt };
        return { ...(await writeAssessment(transaction, draft, values)), signOff: null };
    });
}

function calculateResult(answers: RecordedAnswer[]) {
    return {
        overallLevel: calculateOverallLevel(answers),
        score: calculateScore(answers),
        redCount: answers.filter(answer => answer.colour === 'red').length,
        amberCount: answers.filter(answer => answer.colour === 'amber').length,
    };
}

/** Later than the previous submission even if the replicas' clocks differ, because it orders the history. */
function getSubmissionTime(now: Date, previousSubmittedAt: string | null): string {
    return (previousSubmittedAt ? max([now, addMilliseconds(previousSubmittedAt, 1)]) : now).toISOString();
}

/** Its risk items leave every current list, and stay in the history. */
async function supersedeAssessment(transaction: Database, assessmentId: string, supersededAt: string): Promise<void> {
    await transaction
        .updateTable('assessments')
        .set({ status: 'superseded', supersededAt })
        .where('id', '=', assessmentId)
        .execute();
    await transaction.updateTable('riskItems').set({ supersededAt }).where('assessmentId', '=', assessmentId).execute();
}

export function submitAssessment(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    input: AssessmentInput
): Promise<{ record: AssessmentRecord; isRepeat: boolean }> {
    const { orgId, userId } = caller;
    const { localId } = input;
    return database.transaction().execute(async transaction => {
        const user = await lockUser(transaction, orgId, userId);
        const answeredAt = resolveInputTime(input.createdAt, user, clock.now());
        const { draft, latest, submittedWithLocalId } = await findUserAssessments(transaction, userId, localId);
        if (submittedWithLocalId) return { record: submittedWithLocalId, isRepeat: true };

        const questions = await listQuestions(transaction, orgId, { includeRetired: true });
        const answers = recordSubmittedAnswers(questions, input.answers);
        const submittedAt = getSubmissionTime(clock.now(), user.lastAssessmentAt);
        if (latest) await supersedeAssessment(transaction, latest.id, submittedAt);
        const { id: assessmentId } = await writeAssessment(transaction, draft, {
            orgId,
            userId,
            localId,
            status: 'submitted',
            answers: JSON.stringify(answers),
            answeredAt,
            submittedAt,
            ...calculateResult(answers),
        });
        await insertRiskItems(transaction, { orgId, userId, assessmentId, createdAt: submittedAt }, answers);
        if (user.reassessmentReason) await setReassessment(transaction, userId, null);
        return { record: await getSubmittedAssessment(transaction, caller, assessmentId), isRepeat: false };
    });
}
