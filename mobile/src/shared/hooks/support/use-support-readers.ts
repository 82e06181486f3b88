import type { Page, PersonReference } from '@nookwell/contract';
import { useMe } from '@shared/hooks/session';

import { useAdministrators } from './use-administrators';

const POLL_INTERVAL_MS = 30_000;

/** The administrators who would read the user's request. `readers` is undefined until the list has loaded once. */
export function useSupportReaders() {
    const { user } = useMe();
    const { data, refetch } = useAdministrators({ refetchInterval: POLL_INTERVAL_MS });
    const getReaders = ({ items }: Page<PersonReference>) => items.filter(({ id }) => id !== user.id);
    const readers = data && getReaders(data);

    /** Whether the user has a reader now, not in the cached list. Resolves to undefined when the API cannot say. */
    async function fetchHasReader(): Promise<boolean | undefined> {
        // The owner reads every employee's requests.
        if (user.role === 'employee') return true;
        const result = await refetch();
        return result.isSuccess ? getReaders(result.data).length > 0 : undefined;
    }

    return { readers, isSoleAdministrator: readers?.length === 0, fetchHasReader };
}
