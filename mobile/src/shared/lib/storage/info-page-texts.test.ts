import { apiRoutes, COUNT_LIMITS, TEXT_LIMITS } from '@nookwell/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApiQuery, queryClient } from '@shared/api/queries';
import { restoreSession } from '@shared/lib/session/session';

import { createPage } from '../../../../test/fake-api';
import { createTestId, startFakeSession } from '../../../../test/fake-session';
import { restoreQueryCache, saveQueryCache } from './query-persistence';
import { openUserStorage } from './user-storage';

const ANDROID_RECORD_LIMIT = 2 * 1024 * 1024;

const { queryKey } = createApiQuery(apiRoutes.listInfoPages, {});

function createInfoPages(pageCount, markdown = 'Stay safe.') {
    return Array.from({ length: pageCount }, (_, index) =>
        apiRoutes.listInfoPages.response.shape.items.element.parse({
            id: createTestId(index + 1),
            orgId: createTestId(9000),
            title: `Page ${index}`,
            markdown: `${index} ${markdown}`,
            position: index,
            version: 1,
        })
    );
}

const createLargestPages = () => createInfoPages(COUNT_LIMITS.infoPages, 'ü'.repeat(TEXT_LIMITS.markdown - 3));

let storage;
let services;

async function savePages(pages) {
    const query = createApiQuery(apiRoutes.listInfoPages, {}, { isPersisted: true });
    await queryClient.fetchQuery({ ...query, staleTime: 0, queryFn: () => createPage(pages) });
    await saveQueryCache(storage);
}

async function restorePages() {
    await restoreSession(services.secureStorage);
    return queryClient.getQueryData(queryKey)?.items;
}

beforeEach(async () => {
    jest.useFakeTimers();
    await AsyncStorage.clear();
    const session = await startFakeSession();
    services = session.services;
    storage = openUserStorage(session.me.user.id, services.secureStorage);
});

it('restores the maximum number of pages of the maximum length', async () => {
    const pages = createLargestPages();
    await savePages(pages);

    expect(await restorePages()).toEqual(pages);
});

it('writes no record that is too large for Android to read', async () => {
    await savePages(createLargestPages());

    const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(Math.max(...records.map(([, value]) => value.length))).toBeLessThan(ANDROID_RECORD_LIMIT);
});

it('restores the new text of an edited page', async () => {
    await savePages(createInfoPages(1));
    await savePages(createInfoPages(1, 'Call 112.'));

    expect(await restorePages()).toMatchObject([{ markdown: '0 Call 112.' }]);
});

it('does not write an unchanged text again', async () => {
    await savePages(createInfoPages(2));
    const writeSpy = jest.spyOn(storage, 'write');

    await saveQueryCache(storage);

    expect(writeSpy.mock.calls.map(([name]) => name)).toEqual(['query-cache']);
});

it('removes the text of a deleted page', async () => {
    await savePages(createInfoPages(2));
    await savePages(createInfoPages(1));

    expect(await storage.listNames('info-page-text/')).toEqual([`info-page-text/${createTestId(1)}`]);
});

it('restores pages whose text is inside the cache record', async () => {
    const pages = createInfoPages(2);
    await storage.write('query-cache', [{ queryKey, data: createPage(pages), updatedAt: 1 }]);

    expect(await restorePages()).toEqual(pages);
});

it('restores no list when a text is unreadable', async () => {
    await savePages(createInfoPages(2));
    await storage.write(`info-page-text/${createTestId(1)}`, 42);
    queryClient.clear();

    await restoreQueryCache(storage);

    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
