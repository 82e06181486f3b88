import { hasErrorCode } from '@shared/api/errors';
import { createLocalId } from '@shared/lib/local-id';
import { isSameValue } from './is-same-value';

export interface VersionedRecord {
    version: number;
}

/** The requests of one kind of editable record. */
export interface RecordApi<Stored extends VersionedRecord, Body> {
    fetchRecord: (record: Stored) => Promise<Stored>;
    updateRecord: (record: Stored, body: Body & VersionedRecord) => Promise<Stored>;
    /** With it, an editor can open without a record, and can save a deleted record as a new one. */
    createRecord?: (body: Body & { localId: string }) => Promise<Stored>;
    /** Refreshes the screens that show the record. */
    refreshQueries: () => Promise<unknown>;
}

/**
 * - `saved`: `record` holds the body.
 * - `earlierSaveFound`: `record` holds an earlier body of this writer, whose response was lost.
 * - `changed`: `record` holds someone else's change.
 */
export type WriteResult<Stored> =
    { status: 'saved' | 'earlierSaveFound' | 'changed'; record: Stored } | { status: 'deleted' };

/**
 * Returns the function that sends one editor's saves. It updates `baseRecord`, or without one creates a single record,
 * however often it is retried. `getBody` returns the body that would store a record unchanged.
 */
export function createRecordWriter<Stored extends VersionedRecord, Body extends object>(
    api: RecordApi<Stored, Body>,
    getBody: (record: Stored) => Body | undefined
) {
    let localId = createLocalId();
    // A request that failed may still have been stored.
    let unconfirmedBodies: Body[] = [];

    function classifyRecord(record: Stored, body: Body): WriteResult<Stored> {
        const storedBody = getBody(record);
        if (isSameValue(storedBody, body)) return { status: 'saved', record };
        const isEarlierSave = unconfirmedBodies.some(earlierBody => isSameValue(storedBody, earlierBody));
        return { status: isEarlierSave ? 'earlierSaveFound' : 'changed', record };
    }

    async function createRecord(body: Body): Promise<WriteResult<Stored>> {
        if (!api.createRecord) throw new Error('baseRecord is required when api has no createRecord');
        const record = await api.createRecord({ ...body, localId });
        // A repeated localId returns the record of the first request that arrived.
        const isOnlyBody = unconfirmedBodies.every(earlierBody => isSameValue(earlierBody, body));
        return isOnlyBody ? { status: 'saved', record } : classifyRecord(record, body);
    }

    async function updateRecord(baseRecord: Stored, body: Body): Promise<WriteResult<Stored>> {
        try {
            return {
                status: 'saved',
                record: await api.updateRecord(baseRecord, { ...body, version: baseRecord.version }),
            };
        } catch (error) {
            if (!hasErrorCode(error, 'edit_conflict', 'order_outdated')) throw error;
            return classifyRecord(await api.fetchRecord(baseRecord), body);
        }
    }

    return async function writeRecord(baseRecord: Stored | undefined, body: Body): Promise<WriteResult<Stored>> {
        try {
            const result = await (baseRecord ? updateRecord(baseRecord, body) : createRecord(body));
            if (result.status === 'saved') unconfirmedBodies = [];
            return result;
        } catch (error) {
            if (api.createRecord && hasErrorCode(error, 'not_found')) {
                localId = createLocalId();
                unconfirmedBodies = [];
                return { status: 'deleted' };
            }
            unconfirmedBodies.push(body);
            throw error;
        }
    };
}
