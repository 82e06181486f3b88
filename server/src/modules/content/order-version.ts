import type { Database } from '../../database/connection.ts';
import { ApiError } from '../../http/errors.ts';

type OrderVersionColumn = 'questionOrderVersion' | 'infoPageOrderVersion';

/** Read it before the items, so that it is never newer than they are. */
export async function getOrderVersion(database: Database, orgId: string, column: OrderVersionColumn): Promise<number> {
    const row = await database
        .selectFrom('organisations')
        .select(column)
        .where('id', '=', orgId)
        .executeTakeFirstOrThrow(() => new ApiError('user_removed', 'the organisation has been deleted'));
    return row[column];
}

export async function incrementOrderVersion(transaction: Database, orgId: string, column: OrderVersionColumn) {
    await transaction
        .updateTable('organisations')
        .set(column, expression => expression(column, '+', 1))
        .where('id', '=', orgId)
        .execute();
}
