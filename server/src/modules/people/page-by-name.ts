import { idSchema, type Page, type pageQuerySchema, type PersonReference } from '@nookwell/contract';
import type { SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import type { DatabaseSchema } from '../../database/schema.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';

const nameCursorSchema = z.tuple([z.string(), idSchema]);

/** Runs a query on `users` for one page in alphabetical order. */
export async function getPageByName<Row extends PersonReference>(
    query: SelectQueryBuilder<DatabaseSchema, 'users', Row>,
    { cursor, limit }: z.output<typeof pageQuerySchema>
): Promise<Page<Row>> {
    const lastKey = decodeCursor(cursor, nameCursorSchema);
    const remainingQuery = lastKey
        ? query.where(eb => eb(eb.refTuple('displayName', 'id'), '>', eb.tuple(...lastKey)))
        : query;
    const rows = await remainingQuery
        .orderBy('users.displayName')
        .orderBy('users.id')
        .limit(limit + 1)
        .$castTo<Row>()
        .execute();
    return createPage(rows as Row[], limit, row => [row.displayName, row.id]);
}
