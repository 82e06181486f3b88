import { apiRoutes, groupQuestionsBySection, type Page, type Question } from '@nookwell/contract';
import { createApiQuery } from '@shared/api/queries';
import { useQuery } from '@tanstack/react-query';

const questionsQuery = createApiQuery(apiRoutes.listQuestions, {}, { isPersisted: true });

function orderBySection({ items }: Page<Question>): Question[] {
    return groupQuestionsBySection(items).flatMap(({ questions }) => questions);
}

/** The active questions, in the order in which the assessment asks them. */
export function useQuestions() {
    return useQuery({ ...questionsQuery, select: orderBySection });
}
