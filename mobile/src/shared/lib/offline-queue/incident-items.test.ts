import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteUserData } from '@shared/lib/session/data-deletion';
import { restoreSession } from '@shared/lib/session/session';

import { createTestId, startFakeSession } from '../../../../test/fake-session';
import { enqueueItem, useOfflineQueueStore } from './offline-queue';
import { selectNotifiedItems } from './unsent-notification';

const BODY = { localId: 'report', kind: 'injury', occurredAt: '2027-01-05T09:00:00.000Z', description: 'Tripped' };

const getItems = () => useOfflineQueueStore.getState().items;
const enqueueReport = async (fields = {}) =>
    (await enqueueItem('incident', { body: { ...BODY, ...fields } })).firstAttempt;

function acceptReport({ body }) {
    const emptyFields = ['location', 'injury', 'equipment', 'firstDayOff', 'lastDayOff', 'cause', 'actionTaken'];
    return {
        ...Object.fromEntries(emptyFields.map(name => [name, null])),
        ...body,
        id: createTestId(1),
        orgId: createTestId(2),
        personName: 'Employee',
        recorderName: 'Administrator',
        isSelfReported: false,
        timezone: 'UTC',
        calendarDate: '2027-01-05',
        receivedAt: body.occurredAt,
        reportStatus: 'undecided',
        reportedOn: null,
        reportMethod: null,
        reportReference: null,
        followedUpAt: null,
    };
}

beforeEach(() => jest.useFakeTimers());

it('keeps a queued report through a data deletion and a restart', async () => {
    const { services } = await startFakeSession({ responses: { deleteMyData: undefined } });
    await enqueueReport();

    await deleteUserData();
    await restoreSession(services.secureStorage);

    expect(getItems()).toMatchObject([{ kind: 'incident', status: 'queued', request: { body: BODY } }]);
});

it('selects a queued report for the unsent notification', async () => {
    await startFakeSession();

    await enqueueReport();

    expect(selectNotifiedItems(getItems())).toHaveLength(1);
});

it('removes a report about another person from storage once it is sent', async () => {
    await startFakeSession({ responses: { createIncident: acceptReport } });

    expect(await enqueueReport({ userId: createTestId(3) })).toBe('sent');

    expect((await AsyncStorage.getAllKeys()).filter(key => key.includes('/queue/'))).toEqual([]);
});
