import { apiRoutes, groupQuestionsBySection, type Question, type QuestionInput } from '@nookwell/contract';
import { ApiError } from '@shared/api/errors';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import type { RecordApi } from '@shared/lib/editors/record-writer';
import { refreshMe } from '@shared/lib/session/membership';
import { useMutation } from '@tanstack/react-query';
import { useFreshRecord } from './use-fresh-record';
import { applySavedOrder, type OrderApi, type OrderRecord } from './use-order-editor';

function invalidateQuestions() {
    return invalidateRoutes(apiRoutes.listQuestions, apiRoutes.getDashboard);
}

async function fetchQuestion(id: string): Promise<Question> {
    const { items } = await callApi(apiRoutes.listQuestions, { query: { includeRetired: 'true' } });
    const question = items.find(item => item.id === id);
    if (!question) throw new ApiError(404, 'not_found');
    return question;
}

async function fetchQuestionOrder(): Promise<OrderRecord> {
    const { items, orderVersion } = await callApi(apiRoutes.listQuestions);
    return {
        groups: groupQuestionsBySection(items).map(({ section, questions }) => ({
            id: section,
            itemIds: questions.map(question => question.id),
        })),
        titles: Object.fromEntries(items.map(question => [question.id, question.text])),
        version: orderVersion,
    };
}

export const questionApi: RecordApi<Question, QuestionInput> = {
    fetchRecord: ({ id }) => fetchQuestion(id),
    updateRecord: ({ id }, body) => callApi(apiRoutes.updateQuestion, { params: { id }, body }),
    createRecord: body => callApi(apiRoutes.createQuestion, { body }),
    // After invalid_training_link, the library shows which linked item has been deleted.
    refreshQueries: () => Promise.all([invalidateQuestions(), invalidateRoutes(apiRoutes.listTraining)]),
};

export const questionOrderApi: OrderApi = {
    fetchRecord: fetchQuestionOrder,
    updateRecord: async (record, body) => applySavedOrder(record, await callApi(apiRoutes.reorderQuestions, { body })),
    refreshQueries: invalidateQuestions,
};

export function useFreshQuestion(id: string) {
    return useFreshRecord(apiRoutes.listQuestions, id, () => fetchQuestion(id));
}

export function useFreshQuestionOrder() {
    return useFreshRecord(apiRoutes.listQuestions, 'order', fetchQuestionOrder);
}

export function useSetQuestionRetired() {
    return useMutation({
        mutationFn: ({ id, retired }: { id: string; retired: boolean }) =>
            callApi(apiRoutes.setQuestionRetired, { params: { id }, body: { retired } }),
        onSuccess: invalidateQuestions,
    });
}

export function useImportStarterSet() {
    const refreshContent = () =>
        Promise.all([invalidateQuestions(), invalidateRoutes(apiRoutes.listTraining), refreshMe()]);
    return useMutation({
        mutationFn: () => callApi(apiRoutes.importStarterSet),
        onSuccess: refreshContent,
        // After starter_set_imported, another administrator's import has filled the lists.
        onError: () => void refreshContent(),
    });
}
