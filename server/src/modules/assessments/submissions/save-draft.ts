import { randomUUID } from 'node:crypto';
import {
    applyDraftSave,
    convertInputToContent,
    getNoteText,
    type Assessment,
    type AssessmentInput,
} from '@nookwell/contract';
import { max } from 'date-fns/max';
import type { Insertable } from 'kysely';
import type { Clock } from '../../../clock.ts';
import type { Database } from '../../../database/connection.ts';
import type { DatabaseSchema } from '../../../database/schema.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { resolveInputTime } from '../../accounts/members/queued-input.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { loadNamedQuestions } from './load-questions.ts';
import { findUserAssessments } from './queries.ts';
import { addCurrentWording, recordAnswers } from './record-answers.ts';

/** Locks the user, and reads their assessments and the content of `input`. */
export async function beginSave(transaction: Database, clock: Clock, caller: MemberCaller, input: AssessmentInput) {
    const user = await lockUser(transaction, caller.orgId, caller.userId);
    const assessments = await findUserAssessments(transaction, caller.userId, input.localId);
    // Not earlier than a stored time even if the replicas' clocks differ, so that a new answer can always win.
    const now = max([clock.now(), assessments.draft?.answeredAt ?? 0, assessments.latest?.submittedAt ?? 0]);
    const savedAt = resolveInputTime(input.createdAt, user, now);
    const answeredAt = max([savedAt, assessments.draft?.answeredAt ?? 0]).toISOString();
    return { ...assessments, caller, input, user, answeredAt, content: convertInputToContent(input, savedAt) };
}

export type Save = Awaited<ReturnType<typeof beginSave>>;

/** Writes over the user's draft, whatever its `localId`, or else inserts a row. */
export function writeAssessment(
    transaction: Database,
    { caller: { orgId, userId }, draft, answeredAt }: Save,
    fields: Omit<Insertable<DatabaseSchema['assessments']>, 'orgId' | 'userId' | 'answeredAt'>
) {
    const values = { ...fields, orgId, userId, answeredAt };
    const query = draft
        ? transaction.updateTable('assessments').set(values).where('id', '=', draft.id).returningAll()
        : transaction.insertInto('assessments').values(values).returningAll();
    return query.executeTakeFirstOrThrow();
}

/** Returns null for a late save that changes no submitted answer. It loads only the questions that the save names. */
async function mergeIntoDraft(transaction: Database, save: Save, draftLocalId: string): Promise<Assessment | null> {
    const { caller, input, draft, latest } = save;
    const questions = await loadNamedQuestions(transaction, caller.orgId, save.content);

    const submission = latest?.submittedAt
        ? { localId: latest.localId, submittedAt: latest.submittedAt, content: latest.draftContent }
        : null;
    const state = { draft: draft?.draftContent ?? null, submission };
    const content = applyDraftSave(state, input.localId, addCurrentWording(questions, save.content));
    if (!content) return null;

    const unchangedIds = new Set(content.answers.map(answer => answer.questionId));
    for (const { id } of questions) unchangedIds.delete(id);
    const unchangedAnswers = (draft ?? latest)?.answers.filter(answer => unchangedIds.has(answer.questionId)) ?? [];
    const row = await writeAssessment(transaction, save, {
        localId: draftLocalId,
        status: 'draft',
        startedAt: content.startedAt,
        draftContent: JSON.stringify(content),
        note: getNoteText(content),
        answers: JSON.stringify([...unchangedAnswers, ...recordAnswers(questions, content.answers)]),
    });
    return { ...row, signOff: null };
}

/**
 * Keeps the changes of a request whose `localId` has been submitted, in a draft with another `localId`. A request
 * without `createdAt` cannot be told from a delayed earlier one, and changes nothing.
 */
export async function keepLateChanges(transaction: Database, save: Save): Promise<void> {
    if (save.input.createdAt) await mergeIntoDraft(transaction, save, save.draft?.localId ?? randomUUID());
}

export function saveDraft({ database, clock }: ServerDependencies, caller: MemberCaller, input: AssessmentInput) {
    return database.transaction().execute(async (transaction): Promise<Assessment> => {
        const save = await beginSave(transaction, clock, caller, input);
        if (save.submittedWithLocalId) {
            await keepLateChanges(transaction, save);
            return save.submittedWithLocalId;
        }

        const draft = await mergeIntoDraft(transaction, save, input.localId);
        if (draft) return draft;
        throw new ApiError('assessment_superseded', `localId ${input.localId} is older than the latest submission`);
    });
}
