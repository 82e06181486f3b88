import { apiRoutes, type TrainingInput } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import { useMutation } from '@tanstack/react-query';

/** Creates a training item when `id` is undefined. */
export function useSaveTrainingItem(id: string | undefined) {
    return useMutation({
        mutationFn: (body: TrainingInput) =>
            id
                ? callApi(apiRoutes.updateTrainingItem, { params: { id }, body })
                : callApi(apiRoutes.createTrainingItem, { body }),
        onSuccess: () => invalidateRoutes(apiRoutes.listTraining, apiRoutes.getTrainingItem),
    });
}

export function useDeleteTrainingItem(id: string) {
    return useMutation({
        mutationFn: () => callApi(apiRoutes.deleteTrainingItem, { params: { id } }),
        onSuccess: () => invalidateRoutes(apiRoutes.listTraining, apiRoutes.listQuestions, apiRoutes.listRiskItems),
    });
}
