import type { RouteDefinition } from '@nookwell/contract';
import { useQuery } from '@tanstack/react-query';

/**
 * Fetches the record that an editor opens on, and ignores the readers' cached copy, which can be weeks old.
 * Invalidating `route` refetches it. `name` distinguishes the records of one route.
 */
export function useFreshRecord<Stored>(route: RouteDefinition, name: string, fetchRecord: () => Promise<Stored>) {
    return useQuery({ queryKey: [route.path, 'editor', name], queryFn: fetchRecord, gcTime: 0 });
}
