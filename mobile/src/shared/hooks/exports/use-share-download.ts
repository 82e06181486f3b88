import type { RouteDefinition } from '@nookwell/contract';
import { downloadFile, type ApiArguments } from '@shared/api/http-client';
import { useDeviceServices } from '@shared/context/device-services';
import { useEffect, useRef } from 'react';

/**
 * Returns the function that downloads a file and opens the share sheet with it. A download that ends after the caller
 * has unmounted is dropped, so that the sheet never opens over another screen or after a sign-out.
 */
export function useShareDownload() {
    const { files } = useDeviceServices();
    const isMounted = useRef(true);
    useEffect(() => {
        isMounted.current = true;
        return () => {
            isMounted.current = false;
        };
    }, []);

    return async function shareDownload<Route extends RouteDefinition & { fileType: string }>(
        name: string,
        route: Route,
        ...request: ApiArguments<Route, never>
    ): Promise<void> {
        const bytes = await downloadFile(route, ...request);
        if (isMounted.current) await files.shareFile({ name, mimeType: route.fileType, bytes });
    };
}
