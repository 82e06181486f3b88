import type * as z from 'zod';
import { ApiError } from './errors.ts';

type SortKey = readonly (string | number | boolean | null)[];

/** Returns the sort key of the previous page's last row, or undefined for the first page. */
export function decodeCursor<Schema extends z.ZodType>(
    cursor: string | undefined,
    sortKeySchema: Schema
): z.output<Schema> | undefined {
    if (cursor === undefined) return undefined;
    try {
        return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw new ApiError('invalid_request', 'cursor is not a nextCursor of this list');
    }
}

/** `rows` is the result of a query limited to `pageSize + 1`; the extra row shows that another page exists. */
export function createPage<Row>(
    rows: Row[],
    pageSize: number,
    getSortKey: (row: Row) => SortKey
): { items: Row[]; nextCursor: string | null } {
    const items = rows.slice(0, pageSize);
    const lastItem = items.at(-1);
    if (rows.length <= pageSize || lastItem === undefined) return { items, nextCursor: null };
    return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}
