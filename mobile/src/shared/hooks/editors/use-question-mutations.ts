import { apiRoutes, type QuestionInput } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import { refreshMe } from '@shared/lib/session/session';
import { useMutation } from '@tanstack/react-query';

function invalidateQuestions() {
    return invalidateRoutes(apiRoutes.listQuestions, apiRoutes.getDashboard);
}

/** Creates a question when `id` is undefined. */
export function useSaveQuestion(id: string | undefined) {
    return useMutation({
        mutationFn: (body: QuestionInput) =>
            id
                ? callApi(apiRoutes.updateQuestion, { params: { id }, body })
                : callApi(apiRoutes.createQuestion, { body }),
        onSuccess: invalidateQuestions,
        // After invalid_training_link, the refetched library shows which link is to a deleted item.
        onError: () => void invalidateRoutes(apiRoutes.listTraining),
    });
}

export function useSetQuestionRetired() {
    return useMutation({
        mutationFn: ({ id, retired }: { id: string; retired: boolean }) =>
            callApi(apiRoutes.setQuestionRetired, { params: { id }, body: { retired } }),
        onSuccess: invalidateQuestions,
    });
}

export function useReorderQuestions() {
    return useMutation({
        mutationFn: (ids: string[]) => callApi(apiRoutes.reorderQuestions, { body: { ids } }),
        onSuccess: invalidateQuestions,
        // After order_outdated, the next attempt needs the current ids.
        onError: () => void invalidateQuestions(),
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
