import { apiRoutes } from '@nookwell/contract';
import { createApiQuery, selectItems } from '@shared/api/queries';
import { useQuery } from '@tanstack/react-query';

const infoPagesQuery = createApiQuery(apiRoutes.listInfoPages, {}, { isPersisted: true });

/** Every page with its text, by position, and kept for offline reading. */
export function useInfoPages() {
    return useQuery({ ...infoPagesQuery, select: selectItems });
}
