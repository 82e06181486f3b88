import { useMe } from '@shared/hooks/session';

import { useAdministrators } from './use-administrators';

/** The administrators who would read the user's request. `readers` is undefined until the list has loaded once. */
export function useSupportReaders() {
    const { user } = useMe();
    const { data } = useAdministrators();
    const readers = data?.items.filter(administrator => administrator.id !== user.id);
    return { readers, isSoleAdministrator: readers?.length === 0 };
}
