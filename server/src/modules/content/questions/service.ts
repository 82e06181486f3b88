import { randomUUID } from 'node:crypto';
import {
    COUNT_LIMITS,
    isConfidentialByDefault,
    type Option,
    type Order,
    type Question,
    type questionCreationSchema,
    type questionInputSchema,
    type questionUpdateSchema,
} from '@nookwell/contract';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { assertCurrentVersion } from '../../../http/assert-version.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { assertAccess } from '../../../http/assert-access.ts';
import { unassignActionsOutsideScope } from '../../accounts/members/membership-changes.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { listTrainingIds } from '../training/queries.ts';
import { assertCompleteOrder, assertWithinLimit, findIdByLocalId, runContentEdit } from '../content-edit.ts';
import { getOrderVersion, incrementOrderVersion } from '../order-version.ts';
import { appendQuestions, countQuestions, getQuestion, listQuestions, setQuestionOrders } from './queries.ts';
import { preserveSectionOrder } from './section-order.ts';

type QuestionInput = z.output<typeof questionInputSchema>;

/** The title of a risk would be false on My Workplace for an option that has become green. */
function resolveRiskTitle(input: QuestionInput['options'][number], storedOptions: Option[]): string | null {
    const storedOption = storedOptions.find(({ id }) => id === input.id);
    const isRiskTitle = storedOption?.riskColour !== 'green' && storedOption?.riskTitle === input.riskTitle;
    return input.riskColour === 'green' && isRiskTitle ? null : input.riskTitle;
}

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
    return inputs.map(input => ({
        ...input,
        id: input.id !== undefined && unusedIds.delete(input.id) ? input.id : randomUUID(),
        riskTitle: resolveRiskTitle(input, storedOptions),
        trainingIds: [...new Set(input.trainingIds)],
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
        const [question] = await preserveSectionOrder(transaction, caller.orgId, () =>
            appendQuestions(transaction, caller.orgId, [{ ...input, options, createdAt }])
        );
        await recordAuditEvent(transaction, { caller, type: 'question_created', detail: input.text, createdAt });
        return { question: await getQuestion(transaction, caller.orgId, question!.id), isRepeat: false };
    });
}

export function updateQuestion(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    questionId: string,
    input: z.output<typeof questionUpdateSchema>
): Promise<Question> {
    return runContentEdit(database, caller, async transaction => {
        const question = await getQuestion(transaction, caller.orgId, questionId);
        assertCurrentVersion(question.version, input.version);
        const options = await createOptions(transaction, caller.orgId, input.options, question.options);
        const isConfidential = resolveIsConfidential(question, input);
        // Otherwise scope `workstation` could give itself the question's later answers.
        if (question.isConfidential && !isConfidential) assertAccess(caller, 'admin', 'all');
        await preserveSectionOrder(transaction, caller.orgId, () =>
            transaction
                .updateTable('questions')
                .set({ ...input, isConfidential, options: JSON.stringify(options), version: question.version + 1 })
                .where('id', '=', questionId)
                .execute()
        );
        if (isConfidential !== question.isConfidential) await unassignActionsOutsideScope(transaction, caller.orgId);
        // An order that was arranged before this change would move the question's new section.
        if (input.section !== question.section) {
            await incrementOrderVersion(transaction, caller.orgId, 'questionOrderVersion');
        }
        const createdAt = clock.now().toISOString();
        await recordAuditEvent(transaction, { caller, type: 'question_edited', detail: input.text, createdAt });
        return getQuestion(transaction, caller.orgId, questionId);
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
        await preserveSectionOrder(transaction, caller.orgId, () =>
            transaction.updateTable('questions').set({ retired }).where('id', '=', questionId).execute()
        );
        await recordAuditEvent(transaction, {
            caller,
            type: retired ? 'question_retired' : 'question_restored',
            detail: question.text,
            createdAt: clock.now().toISOString(),
        });
        return getQuestion(transaction, caller.orgId, questionId);
    });
}

/** The active questions exchange their `order` values, so a retired question keeps its own for a restore. */
export function reorderQuestions(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    { ids, version }: Order
): Promise<Order> {
    return runContentEdit(database, caller, async transaction => {
        assertCurrentVersion(await getOrderVersion(transaction, caller.orgId, 'questionOrderVersion'), version);
        const questions = await listQuestions(transaction, caller.orgId);
        assertCompleteOrder(ids, questions);
        const orders = questions.map(question => question.order);
        await setQuestionOrders(transaction, ids, orders);
        await incrementOrderVersion(transaction, caller.orgId, 'questionOrderVersion');
        const createdAt = clock.now().toISOString();
        await recordAuditEvent(transaction, { caller, type: 'questions_reordered', createdAt });
        return { ids, version: version + 1 };
    });
}
