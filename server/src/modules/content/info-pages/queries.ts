import type { InfoPage } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/errors.ts';

export function selectInfoPages(database: Database, orgId: string) {
    return database.selectFrom('infoPages').where('orgId', '=', orgId).orderBy('position');
}

export function listInfoPages(database: Database, orgId: string): Promise<InfoPage[]> {
    return selectInfoPages(database, orgId).selectAll().execute();
}

export function getInfoPage(database: Database, orgId: string, pageId: string): Promise<InfoPage> {
    return selectInfoPages(database, orgId)
        .selectAll()
        .where('id', '=', pageId)
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `info page ${pageId} does not exist`));
}
