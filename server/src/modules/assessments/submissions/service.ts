import {
    calculateOverallLevel,
    calculateScore,
    findDifferingQuestionIds,
    getNoteText,
    mergeDrafts,
    type AssessmentInput,
    type DraftContent,
    type Question,
    type RecordedAnswer,
} from '@nookwell/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { listQuestions } from '../../content/questions/queries.ts';
import { setReassessment } from '../reassessment/queries.ts';
import { insertRiskItems } from '../risks/queries.ts';
import { loadNamedQuestions } from './load-questions.ts';
import { getSubmittedAssessment, type AssessmentRecord } from './queries.ts';
import { addCurrentWording, assertSubmittable, recordAnswers } from './record-answers.ts';
import { recordAnswerSignals } from './record-signals.ts';
import { beginSave, keepLateChanges, writeAssessment, type Save } from './save-draft.ts';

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
        .set({ status: 'superseded', supersededAt, draftContent: null })
        .where('id', '=', assessmentId)
        .execute();
    await transaction.updateTable('riskItems').set({ supersededAt }).where('assessmentId', '=', assessmentId).execute();
}

/** An answer that does not state what the person saw takes that from the draft, if the draft has the same option. */
function addDraftWording({ draft, content }: Save): DraftContent {
    const answers = content.answers.map(answer => ({
        ...draft?.draftContent.answers.find(({ optionId }) => optionId !== null && optionId === answer.optionId),
        ...answer,
    }));
    return { ...content, answers };
}

/** A submission must not discard a newer answer from another phone, which the person has not reviewed. */
function assertNoNewerAnswer(questions: Question[], merged: DraftContent, answers: RecordedAnswer[]): void {
    const [questionId] = findDifferingQuestionIds(recordAnswers(questions, merged.answers), answers);
    if (questionId) throw new ApiError('edit_conflict', `the draft has a newer answer to questionId ${questionId}`);
}

function assertNoNewerNote(merged: DraftContent, content: DraftContent): void {
    if (getNoteText(merged) !== getNoteText(content)) throw new ApiError('edit_conflict', 'the draft has a newer note');
}

export function submitAssessment(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    input: AssessmentInput
): Promise<{ record: AssessmentRecord; isRepeat: boolean }> {
    const { orgId, userId } = caller;
    return database.transaction().execute(async transaction => {
        const save = await beginSave(transaction, clock, caller, input);
        const { user, draft, latest, submittedWithLocalId } = save;
        if (submittedWithLocalId) {
            await keepLateChanges(transaction, save);
            return { record: submittedWithLocalId, isRepeat: true };
        }

        const activeQuestions = await listQuestions(transaction, orgId);
        const questions = await loadNamedQuestions(transaction, orgId, save.content, activeQuestions);
        const content = addCurrentWording(questions, addDraftWording(save));
        assertSubmittable(questions, content.answers);
        const answers = recordAnswers(questions, content.answers);
        const merged = draft ? mergeDrafts(draft.draftContent, content) : content;
        // Without the times of its answers, a request states the whole assessment.
        if (input.answers.every(answer => answer.answeredAt)) {
            assertNoNewerAnswer(questions, merged, answers);
            assertNoNewerNote(merged, content);
        }

        const submittedAt = getSubmissionTime(clock.now(), user.lastAssessmentAt);
        if (latest) await supersedeAssessment(transaction, latest.id, submittedAt);
        const { id: assessmentId } = await writeAssessment(transaction, save, {
            localId: input.localId,
            status: 'submitted',
            startedAt: merged.startedAt,
            draftContent: JSON.stringify(merged),
            answers: JSON.stringify(answers),
            note: getNoteText(content),
            submittedAt,
            ...calculateResult(answers),
        });
        await insertRiskItems(transaction, { orgId, userId, assessmentId, createdAt: submittedAt }, answers);
        await recordAnswerSignals(transaction, caller, answers, submittedAt);
        if (user.reassessmentReason) await setReassessment(transaction, userId, null);
        return { record: await getSubmittedAssessment(transaction, caller, assessmentId), isRepeat: false };
    });
}
