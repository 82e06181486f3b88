import { apiRoutes, type InfoPage, type Page } from '@nookwell/contract';
import { createApiQuery } from '@shared/api/queries';
import { useQuery } from '@tanstack/react-query';

const infoPagesQuery = createApiQuery(apiRoutes.listInfoPages, {}, { isPersisted: true });
const selectItems = ({ items }: Page<InfoPage>) => items;

/** Every page with its text, by position, and kept for offline reading. */
export function useInfoPages() {
    return useQuery({ ...infoPagesQuery, select: selectItems });
}
