import type { Assessment, AssessmentInput, DraftAnswer, DraftContent } from '../schemas/assessment.ts';

// Every time in a `DraftContent` is a UTC ISO 8601 string, so that times compare as strings.

/** The content of a save. Each time defaults to `savedAt` and is capped at it, since a phone's clock can be ahead. */
export function convertInputToContent(input: AssessmentInput, savedAt: string): DraftContent {
    const capTime = (time = savedAt) => new Date(Math.min(Date.parse(time), Date.parse(savedAt))).toISOString();
    const answers = input.answers.map(answer => ({ ...answer, answeredAt: capTime(answer.answeredAt) }));
    const restartedAt = input.restartedAt ? capTime(input.restartedAt) : null;
    const firstAnsweredAt = answers.map(answer => answer.answeredAt).sort()[0];
    return {
        startedAt: restartedAt ?? capTime(input.startedAt ?? firstAnsweredAt),
        restartedAt,
        answers,
        skippedQuestionIds: input.skippedQuestionIds ?? [],
        note: input.note === undefined ? undefined : { text: input.note, editedAt: capTime(input.noteEditedAt) },
    };
}

/** The content of an assessment that has no `draftContent`, with every answer dated `answeredAt`. */
export function convertRecordToContent(
    record: Pick<Assessment, 'startedAt' | 'answers'>,
    answeredAt: string
): DraftContent {
    const answers = record.answers.map(({ questionId, optionId, questionText, optionLabel, isConfidential }) => ({
        questionId,
        optionId,
        questionText,
        optionLabel,
        isConfidential,
        answeredAt,
    }));
    return { startedAt: record.startedAt, restartedAt: null, answers, skippedQuestionIds: [] };
}

/** Null for an absent or deleted note. */
export function getNoteText({ note }: DraftContent): string | null {
    return note?.text || null;
}

/**
 * The newest answer to each question and the newest note win, and those of `changes` on a tie. A restart discards all
 * that preceded it.
 */
export function mergeDrafts(draft: DraftContent, changes: DraftContent): DraftContent {
    const isRestart = changes.restartedAt !== null && changes.restartedAt > draft.startedAt;
    const { startedAt, restartedAt } = isRestart ? changes : draft;

    const newestAnswers = new Map(draft.answers.map(answer => [answer.questionId, answer]));
    for (const answer of changes.answers) {
        const storedAnswer = newestAnswers.get(answer.questionId);
        if (!storedAnswer || answer.answeredAt >= storedAnswer.answeredAt) newestAnswers.set(answer.questionId, answer);
    }

    const note = changes.note && changes.note.editedAt >= (draft.note?.editedAt ?? '') ? changes.note : draft.note;

    return {
        startedAt,
        restartedAt,
        note: note && (!restartedAt || note.editedAt >= restartedAt) ? note : undefined,
        answers: [...newestAnswers.values()].filter(({ answeredAt }) => !restartedAt || answeredAt >= restartedAt),
        skippedQuestionIds: [
            ...new Set([...(isRestart ? [] : draft.skippedQuestionIds), ...changes.skippedQuestionIds]),
        ],
    };
}

type Choice = Pick<DraftAnswer, 'questionId' | 'optionId'>;

/** The ids of the questions for which the two lists choose different options, or only one list chooses any. */
export function findDifferingQuestionIds(first: readonly Choice[], second: readonly Choice[]): string[] {
    const getOptionId = (answers: readonly Choice[], questionId: string) =>
        answers.find(answer => answer.questionId === questionId)?.optionId ?? null;
    const questionIds = new Set([...first, ...second].map(answer => answer.questionId));
    return [...questionIds].filter(questionId => getOptionId(first, questionId) !== getOptionId(second, questionId));
}

/** False when `submitted` holds `answer` itself, or a newer answer to its question. */
function isUnsubmitted(answer: DraftAnswer, submitted: DraftContent): boolean {
    const submittedAnswer = submitted.answers.find(({ questionId }) => questionId === answer.questionId);
    if (!submittedAnswer || answer.answeredAt > submittedAnswer.answeredAt) return true;
    return answer.answeredAt === submittedAnswer.answeredAt && answer.optionId !== submittedAnswer.optionId;
}

export interface DraftState {
    draft: DraftContent | null;
    /** The latest submitted assessment. */
    submission: { localId: string; submittedAt: string; content: DraftContent } | null;
}

/**
 * The draft after a save, on the server and on the phone. A save is late when its draft has been submitted meanwhile.
 * If it changes a submitted answer or the note, a new draft holds the submission with that change; otherwise it
 * starts none.
 */
export function applyDraftSave(
    { draft, submission }: DraftState,
    localId: string,
    changes: DraftContent
): DraftContent | null {
    const isLate = submission && (localId === submission.localId || changes.startedAt < submission.submittedAt);
    if (!isLate) return mergeDrafts(draft ?? changes, changes);

    const answers = changes.answers.filter(answer => isUnsubmitted(answer, submission.content));
    const note =
        changes.note && changes.note.editedAt > (submission.content.note?.editedAt ?? '') ? changes.note : undefined;
    if (draft) return mergeDrafts(draft, { ...changes, answers, note });

    const newDraft = mergeDrafts(submission.content, { ...changes, answers, note });
    const hasNoteChange = note !== undefined && getNoteText(newDraft) !== getNoteText(submission.content);
    const hasAnswerChange =
        answers.length > 0 && findDifferingQuestionIds(newDraft.answers, submission.content.answers).length > 0;
    return hasAnswerChange || hasNoteChange ? newDraft : null;
}
