import { apiRoutes, type RetentionPeriods, type RetentionPolicy } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { createApiQuery, invalidateRoutes } from '@shared/api/queries';
import { useFreshRecord } from '@shared/hooks/editors/use-fresh-record';
import type { RecordApi } from '@shared/lib/editors/record-writer';
import { useQuery } from '@tanstack/react-query';

function fetchRetentionPolicy(): Promise<RetentionPolicy> {
    return callApi(apiRoutes.getRetentionPolicy);
}

export const retentionApi: RecordApi<RetentionPolicy, RetentionPeriods> = {
    fetchRecord: fetchRetentionPolicy,
    updateRecord: (_policy, body) => callApi(apiRoutes.updateRetentionPolicy, { body }),
    refreshQueries: () => invalidateRoutes(apiRoutes.getRetentionPolicy),
};

/** Persisted, so that "Who sees what" also states the periods offline. */
export function useRetentionPolicy() {
    return useQuery(createApiQuery(apiRoutes.getRetentionPolicy, {}, { isPersisted: true }));
}

export function useFreshRetentionPolicy() {
    return useFreshRecord(apiRoutes.getRetentionPolicy, 'policy', fetchRetentionPolicy);
}

export function useRetentionPreview({ checkInMonths, closedRequestMonths, leaverMonths }: RetentionPeriods) {
    const query = {
        checkInMonths: checkInMonths ?? undefined,
        closedRequestMonths: closedRequestMonths ?? undefined,
        leaverMonths: leaverMonths ?? undefined,
    };
    return useQuery({ ...createApiQuery(apiRoutes.previewRetention, { query }), gcTime: 0 });
}
