import type { DueReason } from '@shared/hooks/assessment/use-assessment-state';
import { useQuestions } from '@shared/hooks/assessment/use-questions';

/** Whether to show "Assessment due". It is hidden while the organisation has no questions to answer. */
export function useIsDueVisible(dueReason: DueReason | null): boolean {
    const { data: questions } = useQuestions();
    return dueReason !== null && questions?.length !== 0;
}
