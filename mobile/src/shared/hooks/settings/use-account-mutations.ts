import { apiRoutes } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { useShareDownload } from '@shared/hooks/exports/use-share-download';
import { drainOfflineQueue, useOfflineQueueStore } from '@shared/lib/offline-queue/offline-queue';
import { deleteUserData } from '@shared/lib/session/data-deletion';
import { eraseSession } from '@shared/lib/session/session';
import { useMutation } from '@tanstack/react-query';

export function useDownloadMyData() {
    const shareDownload = useShareDownload();
    return useMutation({ mutationFn: () => shareDownload('nookwell-my-data.json', apiRoutes.downloadMyData) });
}

export function useDeleteMyData() {
    return useMutation({ mutationFn: deleteUserData });
}

export function useDeleteAccount({ onDeleted }: { onDeleted: () => void }) {
    return useMutation({
        async mutationFn() {
            // An accident record outlives the account, so a queued report gets an attempt first.
            const { items } = useOfflineQueueStore.getState();
            if (items.some(({ kind, status }) => kind === 'incident' && status === 'queued')) await drainOfflineQueue();
            await callApi(apiRoutes.deleteAccount);
        },
        // Ending the session unmounts the caller, so a callback given to `mutate` would never run.
        onSuccess: () => eraseSession().then(onDeleted),
    });
}
