import { hasErrorCode } from '@shared/api/errors';
import { useMutation } from '@tanstack/react-query';

/** Succeeds for a record that is already deleted, by a colleague or by a request whose response was lost. */
export function useDeleteRecord(deleteRecord: () => Promise<unknown>, refreshQueries: () => Promise<unknown>) {
    return useMutation({
        mutationFn: () =>
            deleteRecord().catch(error => {
                if (!hasErrorCode(error, 'not_found')) throw error;
            }),
        onSuccess: refreshQueries,
    });
}
