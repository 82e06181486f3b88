import { queryClient } from '@shared/api/queries';
import { useDeviceServices } from '@shared/context/device-services';
import { useQuery } from '@tanstack/react-query';

const QUERY_KEY = ['notification-permission'];

/** `permission` is undefined until it has been read. It is read again on each return to the foreground. */
export function useNotificationPermission() {
    const { notifications } = useDeviceServices();
    const { data: permission } = useQuery({ queryKey: QUERY_KEY, queryFn: () => notifications.getPermission() });

    /** The system does not prompt again once `permission` is `denied`, so this then opens the phone's settings. */
    async function requestPermission(): Promise<void> {
        if (permission === 'denied') await notifications.openSettings();
        else queryClient.setQueryData(QUERY_KEY, await notifications.requestPermission());
    }

    return { permission, requestPermission };
}
