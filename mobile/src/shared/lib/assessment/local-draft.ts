import {
    applyDraftSave,
    convertInputToContent,
    convertRecordToContent,
    findDifferingQuestionIds,
    getNoteText,
    mergeDrafts,
    type apiRoutes,
    type AssessmentInput,
    type DraftContent,
    type RouteResponse,
} from '@nookwell/contract';

type AssessmentState = Pick<RouteResponse<typeof apiRoutes.getAssessmentState>, 'draft' | 'latest'>;

export interface LocalDraft extends DraftContent {
    /** Undefined when the draft's `localId` has been submitted, so that the next save needs a new one. */
    localId: string | undefined;
    /** When the draft holds changes that a submission missed: the questions whose answer differs from it. */
    unsubmittedQuestionIds: string[];
    hasUnsubmittedNote: boolean;
}

function getStoredContent(record: NonNullable<AssessmentState['draft']>): DraftContent {
    return record.draftContent ?? convertRecordToContent(record, record.startedAt);
}

function getSavedContent(save: AssessmentInput): DraftContent {
    return convertInputToContent(save, save.createdAt ?? new Date().toISOString());
}

/** The draft that the server will hold once it has received `pendingSave`. */
export function getLocalDraft(
    state: AssessmentState | undefined,
    pendingSave: AssessmentInput | undefined
): LocalDraft | null {
    const { draft, latest } = state ?? {};
    const storedContent = draft ? getStoredContent(draft) : null;
    const submission = latest?.submittedAt
        ? { localId: latest.localId, submittedAt: latest.submittedAt, content: getStoredContent(latest) }
        : null;
    const content = pendingSave
        ? applyDraftSave({ draft: storedContent, submission }, pendingSave.localId, getSavedContent(pendingSave))
        : storedContent;
    if (!content) return null;

    const isContinuation = submission !== null && content.startedAt < submission.submittedAt;
    return {
        ...content,
        localId: [pendingSave?.localId, draft?.localId].find(localId => localId && localId !== latest?.localId),
        unsubmittedQuestionIds: isContinuation
            ? findDifferingQuestionIds(content.answers, submission.content.answers)
            : [],
        hasUnsubmittedNote: isContinuation && getNoteText(content) !== getNoteText(submission.content),
    };
}

/** `now`, or just after the last time that the user has seen, so that their edit wins although this clock is behind. */
export function getEditTime(now: string, draft: DraftContent | null, submittedAt: string | null | undefined): string {
    const seenTimes = [
        submittedAt,
        draft?.startedAt,
        draft?.note?.editedAt,
        ...(draft?.answers ?? []).map(answer => answer.answeredAt),
    ];
    const earliestTimes = seenTimes.map(time => (time ? Date.parse(time) + 1 : 0));
    return new Date(Math.max(Date.parse(now), ...earliestTimes)).toISOString();
}

export function createDraftRequest(localId: string, content: DraftContent, createdAt: string): AssessmentInput {
    const { startedAt, restartedAt, answers, skippedQuestionIds, note } = content;
    return {
        localId,
        answers,
        skippedQuestionIds,
        note: note?.text,
        noteEditedAt: note?.editedAt,
        startedAt,
        restartedAt: restartedAt ?? undefined,
        createdAt,
    };
}

/** Adds `edit` to `pendingSave`, since the queue keeps only the last save. */
export function combineSaves(
    pendingSave: AssessmentInput | undefined,
    edit: AssessmentInput & { createdAt: string }
): AssessmentInput {
    const changes = getSavedContent(edit);
    const content = pendingSave ? mergeDrafts(getSavedContent(pendingSave), changes) : changes;
    return createDraftRequest(edit.localId, content, edit.createdAt);
}
