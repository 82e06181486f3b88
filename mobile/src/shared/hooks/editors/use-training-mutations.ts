import { apiRoutes, type TrainingInput, type TrainingItem } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import type { RecordApi } from '@shared/lib/editors/record-writer';
import { useDeleteRecord } from './use-delete-record';
import { useFreshRecord } from './use-fresh-record';

function fetchTrainingItem(id: string) {
    return callApi(apiRoutes.getTrainingItem, { params: { id } });
}

export const trainingItemApi: RecordApi<TrainingItem, TrainingInput> = {
    fetchRecord: ({ id }) => fetchTrainingItem(id),
    updateRecord: ({ id }, body) => callApi(apiRoutes.updateTrainingItem, { params: { id }, body }),
    createRecord: body => callApi(apiRoutes.createTrainingItem, { body }),
    refreshQueries: () => invalidateRoutes(apiRoutes.listTraining, apiRoutes.getTrainingItem),
};

export function useFreshTrainingItem(id: string) {
    return useFreshRecord(apiRoutes.getTrainingItem, id, () => fetchTrainingItem(id));
}

export function useDeleteTrainingItem(id: string) {
    return useDeleteRecord(
        () => callApi(apiRoutes.deleteTrainingItem, { params: { id } }),
        () =>
            invalidateRoutes(
                apiRoutes.listTraining,
                apiRoutes.listPersonTraining,
                apiRoutes.listQuestions,
                apiRoutes.getAssessmentState
            )
    );
}
