import { createLocalId } from '@shared/lib/local-id';
import { useRef, useState } from 'react';

interface RecordRequests<Body, SavedRecord> {
    createRecord: (body: Body & { localId: string }) => Promise<SavedRecord>;
    updateRecord: (id: string, body: Body) => Promise<SavedRecord>;
}

/** Returns a function that updates the record `id`. Without an `id` it creates one record, however often it runs. */
export function useSaveRecord<Body extends object, SavedRecord extends { id: string }>(
    id: string | undefined,
    { createRecord, updateRecord }: RecordRequests<Body, SavedRecord>
): (body: Body) => Promise<SavedRecord> {
    const [localId] = useState(createLocalId);
    const attemptedBodies = useRef(new Set<string>());

    return async body => {
        if (id) return updateRecord(id, body);
        attemptedBodies.current.add(JSON.stringify(body));
        const record = await createRecord({ ...body, localId });
        // After a lost response the server returns the record of that attempt, without the edits made since.
        return attemptedBodies.current.size > 1 ? updateRecord(record.id, body) : record;
    };
}
