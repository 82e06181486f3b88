import type { Administrator, Page, PersonReference } from '@nookwell/contract';
import { useMe } from '@shared/hooks/session';

import { useAdministrators } from './use-administrators';

const POLL_INTERVAL_MS = 30_000;

/** The members of `readers` whom `readerIds` names. Without `readerIds`, a request goes to all. */
export function getChosenReaders(readers: PersonReference[], readerIds: string[] | null | undefined) {
    return readerIds ? readers.filter(({ id }) => readerIds.includes(id)) : readers;
}

/** The administrators who can read the user's request. `readers` is undefined until the list has loaded once. */
export function useSupportReaders() {
    const { user } = useMe();
    const { data, refetch } = useAdministrators({ refetchInterval: POLL_INTERVAL_MS });
    const getReaders = ({ items }: Page<Administrator>) =>
        items.filter(({ id, adminScope }) => id !== user.id && adminScope !== 'workstation');
    const readers = data && getReaders(data);

    /** Whether a request has a reader now, not in the cached list. Resolves to undefined when the API cannot say. */
    async function fetchHasReader(readerIds: string[] | null | undefined): Promise<boolean | undefined> {
        // The owner reads an employee's request unless its author has chosen others.
        if (user.role === 'employee' && !readerIds) return true;
        const result = await refetch();
        return result.isSuccess ? getChosenReaders(getReaders(result.data), readerIds).length > 0 : undefined;
    }

    return { readers, isSoleAdministrator: readers?.length === 0, fetchHasReader };
}
