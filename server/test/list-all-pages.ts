import type { RouteDefinition } from '@nookwell/contract';
import type { createTestClient } from './test-client.ts';

/** Follows `nextCursor` with a default page size of 2, so that a short list crosses several page boundaries. */
export async function listAllPages(
    client: ReturnType<typeof createTestClient>,
    route: RouteDefinition,
    { params, query }: { params?: object; query?: object } = {}
) {
    const items = [];
    let cursor;
    do {
        const page = await client.callApi(route, { params, query: { limit: 2, ...query, cursor } });
        items.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return items;
}
