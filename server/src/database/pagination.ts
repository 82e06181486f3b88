import { idSchema, timestampInputSchema, type Page, type PageQuery } from '@nookwell/contract';
import type { ReferenceExpression, SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { ApiError } from '../http/errors.ts';

type SortKey = (string | number | boolean | null)[];

/** The order of a paginated list. Together the columns must be unique, and an index should hold them. */
interface SortOrder<Schema, Table extends keyof Schema, Row> {
    columns: ReferenceExpression<Schema, Table>[];
    direction: 'asc' | 'desc';
    /** Validates the values of `columns` that a cursor holds. */
    keySchema: z.ZodType<SortKey>;
    /** Returns a row's values of `columns`. */
    getKey: (row: Row) => SortKey;
}

export const sequenceKeySchema = z.tuple([z.coerce.number().int()]);
export const timestampAndIdKeySchema = z.tuple([timestampInputSchema, idSchema]);

function encodeCursor(sortKey: SortKey): string {
    return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<Key extends SortKey>(cursor: string, keySchema: z.ZodType<Key>): Key {
    try {
        return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw new ApiError('invalid_request', 'cursor is not a nextCursor of this list');
    }
}

/** Runs `query` for the `limit` rows that follow `cursor`, which holds the sort key of the previous page's last row. */
export async function getPage<Schema, Table extends keyof Schema, Row>(
    query: SelectQueryBuilder<Schema, Table, Row>,
    { cursor, limit }: PageQuery,
    { columns, direction, keySchema, getKey }: NoInfer<SortOrder<Schema, Table, Row>>
): Promise<Page<Row>> {
    let pageQuery = query.limit(limit + 1);
    for (const column of columns) pageQuery = pageQuery.orderBy(column, direction);
    if (cursor !== undefined) {
        const lastKey = decodeCursor(cursor, keySchema);
        pageQuery = pageQuery.where(eb =>
            eb(eb.fn('row', columns), direction === 'asc' ? '>' : '<', eb.fn('row', lastKey.map(eb.val)))
        );
    }

    return createPage((await pageQuery.execute()) as Row[], limit, getKey);
}

/** `rows` holds more than `limit` if another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getKey: (row: Row) => SortKey): Page<Row> {
    const items = rows.slice(0, limit);
    const lastItem = items.at(-1);
    return { items, nextCursor: lastItem && rows.length > limit ? encodeCursor(getKey(lastItem)) : null };
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, convertRow: (row: Row) => Item): Page<Item> {
    return { items: items.map(convertRow), nextCursor };
}
