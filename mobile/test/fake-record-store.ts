import { createApiError } from './fake-api';

/**
 * One versioned record of the fake API. `applyBody` returns the fields that a request's body changes.
 * Pass `getRecord` and `updateRecord` as the responses of its routes.
 */
export function createFakeRecordStore(initialRecord, applyBody = body => body) {
    let record = initialRecord;
    let afterNextSave = () => undefined;

    function changeRecord(changes) {
        record = { ...record, ...changes, version: record.version + 1 };
    }

    return {
        getRecord: () => record,
        /** Another administrator's save. */
        changeRecord,
        async updateRecord({ body }) {
            if (body.version !== record.version) return createApiError('edit_conflict');
            changeRecord(applyBody(body));
            const [savedRecord, afterSave] = [record, afterNextSave];
            afterNextSave = () => undefined;
            return (await afterSave()) ?? savedRecord;
        },
        loseNextResponse() {
            afterNextSave = () => new Error('The response was lost');
        },
        /** Returns the function that sends the response, or an error in its place. */
        delayNextResponse() {
            const { promise, resolve } = Promise.withResolvers();
            afterNextSave = () => promise;
            return resolve;
        },
    };
}
