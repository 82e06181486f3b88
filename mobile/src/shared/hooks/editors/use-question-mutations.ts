import { apiRoutes, type Question, type QuestionInput } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import { refreshMe } from '@shared/lib/session/membership';
import { useMutation } from '@tanstack/react-query';
import { useSaveRecord } from './use-save-record';

function invalidateQuestions() {
    return invalidateRoutes(apiRoutes.listQuestions, apiRoutes.getDashboard);
}

/** Creates a question when `id` is undefined. */
export function useSaveQuestion(id: string | undefined) {
    const saveRecord = useSaveRecord<QuestionInput, Question>(id, {
        createRecord: body => callApi(apiRoutes.createQuestion, { body }),
        updateRecord: (recordId, body) => callApi(apiRoutes.updateQuestion, { params: { id: recordId }, body }),
    });
    return useMutation({
        mutationFn: saveRecord,
        onSuccess: invalidateQuestions,
        // The question may be stored although its response was lost, or a linked item may have been deleted.
        onError: () => void invalidateRoutes(apiRoutes.listQuestions, apiRoutes.listTraining),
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
