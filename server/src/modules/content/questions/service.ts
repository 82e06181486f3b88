import { randomUUID } from 'node:crypto';
import {
    COUNT_LIMITS,
    isConfidentialByDefault,
    type Option,
    type Question,
    type questionCreationSchema,
    type questionInputSchema,
} from '@nookwell/contract';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { listTrainingIds } from '../training/queries.ts';
import { assertCompleteOrder, assertWithinLimit, findIdByLocalId, runContentEdit } from '../content-edit.ts';
import { appendQuestions, countQuestions, getQuestion, listQuestions, setQuestionOrders } from './queries.ts';

type QuestionInput = z.output<typeof questionInputSchema>;

/** An input id is kept only if it names one of `storedOptions`, so an option id is never shared or revived. */
async function createOptions(
    transaction: Database,
    orgId: string,
    inputs: QuestionInput['options'],
    storedOptions: Option[]
): Promise<Option[]> {
    const libraryIds = new Set(await listTrainingIds(transaction, orgId));
    const unknownId = inputs.flatMap(input => input.trainingIds).find(trainingId => !libraryIds.has(trainingId));
    if (unknownId) throw new ApiError('invalid_training_link', `trainingId ${unknownId} does not exist`);

    const unusedIds = new Set(storedOptions.map(option => option.id));
    return inputs.map(({ id, trainingIds, ...fields }) => ({
        ...fields,
        id: id !== undefined && unusedIds.delete(id) ? id : randomUUID(),
        trainingIds: [...new Set(trainingIds)],
    }));
}

/** Without a value in `input`, a change of section can make a question confidential, but never the reverse. */
function resolveIsConfidential(question: Question, input: QuestionInput): boolean {
    if (input.isConfidential !== undefined) return input.isConfidential;
    return question.isConfidential || (input.section !== question.section && isConfidentialByDefault(input.section));
}

export function createQuestion(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    input: z.output<typeof questionCreationSchema>
): Promise<{ question: Question; isRepeat: boolean }> {
    return runContentEdit(database, caller, async transaction => {
        const storedId = await findIdByLocalId(transaction, 'questions', caller.orgId, input.localId);
        if (storedId) return { question: await getQuestion(transaction, caller.orgId, storedId), isRepeat: true };

        const options = await createOptions(transaction, caller.orgId, input.options, []);
        const createdAt = clock.now().toISOString();
        const [question] = await appendQuestions(transaction, caller.orgId, [{ ...input, options, createdAt }]);
        await recordAuditEvent(transaction, { caller, type: 'question_created', detail: input.text, createdAt });
        return { question: question!, isRepeat: false };
    });
}

export function updateQuestion(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    questionId: string,
    input: QuestionInput
): Promise<Question> {
    return runContentEdit(database, caller, async transaction => {
        const question = await getQuestion(transaction, caller.orgId, questionId);
        const options = await createOptions(transaction, caller.orgId, input.options, question.options);
        const isConfidential = resolveIsConfidential(question, input);
        await transaction
            .updateTable('questions')
            .set({ ...input, isConfidential, options: JSON.stringify(options) })
            .where('id', '=', questionId)
            .execute();
        const createdAt = clock.now().toISOString();
        await recordAuditEvent(transaction, { caller, type: 'question_edited', detail: input.text, createdAt });
        return { ...question, ...input, isConfidential, options };
    });
}

export function setQuestionRetired(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    questionId: string,
    retired: boolean
): Promise<Question> {
    return runContentEdit(database, caller, async transaction => {
        const question = await getQuestion(transaction, caller.orgId, questionId);
        if (question.retired === retired) return question;
        if (!retired) {
            const { activeCount } = await countQuestions(transaction, caller.orgId);
            assertWithinLimit(activeCount + 1, COUNT_LIMITS.activeQuestions, 'active questions');
        }
        await transaction.updateTable('questions').set({ retired }).where('id', '=', questionId).execute();
        await recordAuditEvent(transaction, {
            caller,
            type: retired ? 'question_retired' : 'question_restored',
            detail: question.text,
            createdAt: clock.now().toISOString(),
        });
        return { ...question, retired };
    });
}

/** The active questions exchange their `order` values, so a retired question keeps its own for a restore. */
export function reorderQuestions({ database, clock }: ServerDependencies, caller: MemberCaller, ids: string[]) {
    return runContentEdit(database, caller, async transaction => {
        const questions = await listQuestions(transaction, caller.orgId);
        assertCompleteOrder(ids, questions);
        const orders = questions.map(question => question.order);
        await setQuestionOrders(transaction, ids, orders);
        const createdAt = clock.now().toISOString();
        await recordAuditEvent(transaction, { caller, type: 'questions_reordered', createdAt });
    });
}
