import { filterValidAnswers } from '@nookwell/contract';
import { useAssessmentDraft } from './use-assessment-draft';
import { useLatestAssessment } from './use-assessment-state';
import { useQuestions } from './use-questions';

/** The figures of the user's assessment. Using it also caches the questions for offline use. */
export function useAssessmentSummary() {
    const questionsQuery = useQuestions();
    const { query } = useLatestAssessment();
    const { draft } = useAssessmentDraft();
    const questions = questionsQuery.data ?? [];

    return {
        isLoading: query.isPending || questionsQuery.isPending,
        questionCount: questions.length,
        answeredCount: filterValidAnswers(questions, draft?.answers ?? []).length,
        hasDraft: draft !== null,
    };
}
