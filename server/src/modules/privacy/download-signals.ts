import type { Database } from '../../database/connection.ts';

/** A contact's note is an administrator note, which is never shown to the employee. */
export async function collectSignalData(database: Database, userIds: string[]) {
    return {
        signals: await database
            .selectFrom('signals')
            .select(['kind', 'calendarDate', 'questionText', 'optionLabel', 'receivedAt', 'isContacted'])
            .where('userId', 'in', userIds)
            .orderBy('id')
            .execute(),
        signalContacts: await database
            .selectFrom('signalContacts')
            .select(['authorName', 'createdAt'])
            .where('userId', 'in', userIds)
            .orderBy('createdAt')
            .execute(),
    };
}
