import { apiRoutes, type TrainingInput, type TrainingItem } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import { useMutation } from '@tanstack/react-query';
import { useSaveRecord } from './use-save-record';

/** Creates a training item when `id` is undefined. */
export function useSaveTrainingItem(id: string | undefined) {
    const saveRecord = useSaveRecord<TrainingInput, TrainingItem>(id, {
        createRecord: body => callApi(apiRoutes.createTrainingItem, { body }),
        updateRecord: (recordId, body) => callApi(apiRoutes.updateTrainingItem, { params: { id: recordId }, body }),
    });
    return useMutation({
        mutationFn: saveRecord,
        onSuccess: () => invalidateRoutes(apiRoutes.listTraining, apiRoutes.getTrainingItem),
        // The item may be stored although its response was lost.
        onError: () => void invalidateRoutes(apiRoutes.listTraining),
    });
}

export function useDeleteTrainingItem(id: string) {
    return useMutation({
        mutationFn: () => callApi(apiRoutes.deleteTrainingItem, { params: { id } }),
        onSuccess: () =>
            invalidateRoutes(apiRoutes.listTraining, apiRoutes.listQuestions, apiRoutes.getAssessmentState),
    });
}
