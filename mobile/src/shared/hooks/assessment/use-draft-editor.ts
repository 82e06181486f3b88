import {
    apiRoutes,
    filterOutdatedAnswers,
    findDifferingQuestionIds,
    filterValidAnswers,
    type Answer,
    type AssessmentInput,
    type Question,
} from '@nookwell/contract';
import { hasErrorCode } from '@shared/api/errors';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes, queryClient } from '@shared/api/queries';
import { combineSaves, createDraftRequest, getEditTime } from '@shared/lib/assessment/local-draft';
import { createLocalId } from '@shared/lib/local-id';
import { getCreationTimestamp, discardItems, enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAssessmentDraft } from './use-assessment-draft';
import { assessmentStateQuery } from './use-assessment-state';

export function isOutdatedQuestionsError(error: unknown): boolean {
    return hasErrorCode(error, 'invalid_answer', 'answers_incomplete');
}

async function sendSubmission(body: AssessmentInput) {
    try {
        return await callApi(apiRoutes.submitAssessment, { body });
    } catch (error) {
        if (isOutdatedQuestionsError(error) || hasErrorCode(error, 'edit_conflict')) {
            await invalidateRoutes(apiRoutes.listQuestions, apiRoutes.getAssessmentState);
        } else {
            // The server may have committed although its response was lost.
            void invalidateRoutes(apiRoutes.getAssessmentState);
        }
        throw error;
    }
}

async function submitDraft(questions: readonly Question[], body: AssessmentInput): Promise<void> {
    const latest = await sendSubmission(body);
    await queryClient.cancelQueries(assessmentStateQuery);
    const reviewedAnswers = filterValidAnswers(questions, body.answers);
    const isDifferent =
        findDifferingQuestionIds(latest.answers, reviewedAnswers).length > 0 || latest.note !== (body.note || null);
    if (latest.status !== 'submitted' || isDifferent) {
        // The localId may have been submitted earlier, in which case the state holds the later changes as a new draft.
        await queryClient.fetchQuery({ ...assessmentStateQuery, staleTime: 0 });
    } else {
        queryClient.setQueryData(assessmentStateQuery.queryKey, state => ({
            ...state,
            draft: null,
            latest,
            reassessment: null,
            earlierOpenActions: state?.earlierOpenActions ?? [],
        }));
    }
    // The refetched state adds the open actions of the superseded assessment to earlierOpenActions.
    void invalidateRoutes(apiRoutes.getAssessmentState, apiRoutes.listAssessments, apiRoutes.getAssessment);
    await Promise.all([discardItems('assessmentDraft'), discardItems('reassessment')]);
}

/** Edits the user's draft, or starts one. Each change is queued immediately. */
export function useDraftEditor(questions: readonly Question[]) {
    const { draft, latest, pendingSave, saveStatus } = useAssessmentDraft();
    const submission = useMutation({ mutationFn: (body: AssessmentInput) => submitDraft(questions, body) });
    // The id of the latest submission when the user last acted, and undefined until they do.
    const [previousSubmissionId, setPreviousSubmissionId] = useState<string | null>();
    const latestId = latest?.id ?? null;

    function beginRequest() {
        setPreviousSubmissionId(latestId);
        return {
            localId: draft?.localId ?? createLocalId(),
            createdAt: getEditTime(getCreationTimestamp(), draft, latest?.submittedAt),
        };
    }

    function saveEdit(getEdit: (editedAt: string) => Partial<AssessmentInput>): void {
        const request = beginRequest();
        const edit = { answers: [], startedAt: draft?.startedAt, ...getEdit(request.createdAt), ...request };
        submission.reset();
        // Without a draft, `pendingSave` is part of the latest submission.
        void enqueueItem('assessmentDraft', { body: combineSaves(draft ? pendingSave : undefined, edit) });
    }

    function submitAnswers(): void {
        if (!draft) return;
        const { localId, createdAt } = beginRequest();
        const outdatedAnswers = filterOutdatedAnswers(questions, draft.answers);
        const answers = draft.answers.filter(answer => !outdatedAnswers.includes(answer));
        submission.mutate(createDraftRequest(localId, { ...draft, answers }, createdAt));
    }

    return {
        draft,
        latest,
        saveStatus: draft && saveStatus,
        setAnswers: (answers: Answer[]) => saveEdit(() => ({ answers })),
        setNote: (note: string) => saveEdit(() => ({ note })),
        skipQuestion: (questionId: string) => saveEdit(() => ({ skippedQuestionIds: [questionId] })),
        restartDraft: () => saveEdit(restartedAt => ({ restartedAt })),
        submitAnswers,
        isSubmitting: submission.isPending,
        submitError: submission.error,
        /** True once a new submission, from any phone, holds all of the draft. */
        isSubmitted:
            previousSubmissionId !== undefined && latestId !== null && latestId !== previousSubmissionId && !draft,
    } as const;
}

export type DraftEditor = ReturnType<typeof useDraftEditor>;
