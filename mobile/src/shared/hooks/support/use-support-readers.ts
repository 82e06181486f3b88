import { apiRoutes } from '@nookwell/contract';
import { createApiQuery } from '@shared/api/queries';
import { useMe } from '@shared/hooks/session';
import { useQuery } from '@tanstack/react-query';

/** The administrators who would read the user's request. `readers` is undefined until the list has loaded once. */
export function useSupportReaders() {
    const { user } = useMe();
    const { data } = useQuery(createApiQuery(apiRoutes.listAdministrators, {}, { isPersisted: true }));
    const readers = data?.items.filter(administrator => administrator.id !== user.id);
    return { readers, isSoleAdministrator: readers?.length === 0 };
}
