import type { Database } from '../../database/connection.ts';
import { addConversations } from '../wellbeing/support/queries.ts';

/** Administrator notes are never shown to the employee. */
export async function listSupportRequests(database: Database, userIds: string[]) {
    const requests = await database
        .selectFrom('supportRequests')
        .select(['id', 'category', 'urgency', 'message', 'status', 'createdAt', 'receivedAt'])
        .select(['acknowledgedAt', 'acknowledgedByName', 'closedAt', 'closedByName'])
        .select(['readerIds', 'callbackPhone', 'countryCode', 'isMailEnabled'])
        .where('userId', 'in', userIds)
        .orderBy('createdAt')
        .execute();
    return addConversations(database, requests);
}
