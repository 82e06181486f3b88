import { idSchema, type Page, type PageQuery, type PersonReference } from '@nookwell/contract';
import type { SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { getPage } from '../../../database/pagination.ts';
import type { DatabaseSchema } from '../../../database/schema.ts';

const nameKeySchema = z.tuple([z.string(), idSchema]);

/** Runs a query on `users` for one page in alphabetical order. */
export function getPageByName<Row extends PersonReference>(
    query: SelectQueryBuilder<DatabaseSchema, 'users', Row>,
    pageQuery: PageQuery
): Promise<Page<Row>> {
    return getPage(query, pageQuery, {
        columns: ['displayName', 'id'],
        direction: 'asc',
        keySchema: nameKeySchema,
        getKey: row => [row.displayName, row.id],
    });
}
