import { apiRoutes, filterValidAnswers, type Answer, type Question } from '@nookwell/contract';
import { hasErrorCode } from '@shared/api/errors';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes, queryClient } from '@shared/api/queries';
import { useRejectedItems } from '@shared/hooks/offline-queue';
import { createLocalId } from '@shared/lib/local-id';
import { getCreationTimestamp, discardItems, enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { assessmentStateQuery, useAssessmentDraft } from './use-assessment-state';

interface DraftContent {
    localId: string;
    answers: Answer[];
}

type DraftBody = DraftContent & { createdAt: string };

export function isOutdatedQuestionsError(error: unknown): boolean {
    return hasErrorCode(error, 'invalid_answer', 'answers_incomplete');
}

async function submitDraft(body: DraftBody): Promise<void> {
    try {
        const latest = await callApi(apiRoutes.submitAssessment, { body });
        await queryClient.cancelQueries(assessmentStateQuery);
        queryClient.setQueryData(assessmentStateQuery.queryKey, state => ({
            draft: null,
            latest,
            reassessment: null,
            earlierOpenActions: state?.earlierOpenActions ?? [],
        }));
    } catch (error) {
        if (isOutdatedQuestionsError(error)) await invalidateRoutes(apiRoutes.listQuestions);
        // The server may have committed although its response was lost.
        else void invalidateRoutes(apiRoutes.getAssessmentState);
        throw error;
    }
    // The refetched state adds the open actions of the superseded assessment to earlierOpenActions.
    void invalidateRoutes(apiRoutes.getAssessmentState, apiRoutes.listAssessments, apiRoutes.getAssessment);
    await Promise.all([discardItems('assessmentDraft'), discardItems('reassessment')]);
}

/** Edits the user's draft, or starts one. Each change is queued immediately. */
export function useDraftEditor(questions: readonly Question[]) {
    const { draft, submittedLocalId, saveStatus } = useAssessmentDraft();
    // Unlike the saved draft, this keeps answers that became invalid, so that the flow can show what changed.
    const [editedContent, setEditedContent] = useState<DraftContent | null>(null);
    const isSaveRejected = useRejectedItems('assessmentDraft').length > 0 && editedContent !== null;
    const submission = useMutation({ mutationFn: submitDraft });
    const content = editedContent ?? draft;
    const answers = content?.answers ?? [];

    /** Stores `nextAnswers`, and returns the request body that holds the valid ones. */
    function applyAnswers(nextAnswers: Answer[]): DraftBody {
        const localId = content?.localId ?? createLocalId();
        setEditedContent({ localId, answers: nextAnswers });
        return {
            localId,
            answers: filterValidAnswers(questions, nextAnswers),
            createdAt: getCreationTimestamp(),
        };
    }

    function setAnswer(questionId: string, optionId: string | null): void {
        const otherAnswers = answers.filter(answer => answer.questionId !== questionId);
        const body = applyAnswers(optionId === null ? otherAnswers : [...otherAnswers, { questionId, optionId }]);
        submission.reset();
        void enqueueItem('assessmentDraft', { body });
    }

    return {
        answers,
        startedAt: draft?.startedAt,
        saveStatus: isSaveRejected ? 'failed' : content && saveStatus,
        setAnswer,
        submitAnswers: () => submission.mutate(applyAnswers(answers)),
        isSubmitting: submission.isPending,
        submitError: submission.error,
        isSubmitted: editedContent !== null && editedContent.localId === submittedLocalId,
    } as const;
}

export type DraftEditor = ReturnType<typeof useDraftEditor>;
