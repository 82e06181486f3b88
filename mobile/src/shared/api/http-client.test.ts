import { apiRoutes } from '@nookwell/contract';
import { parseApiUrl } from '@shared/config/api-url';

import { createApiError, createPage, RawResponse } from '../../../test/fake-api';
import { startFakeSession } from '../../../test/fake-session';
import { NetworkError } from './errors';
import { callApi, downloadFile, httpClient } from './http-client';

describe('callApi', () => {
    it('sends the path parameters, the query and the token', async () => {
        const { api, me } = await startFakeSession({ responses: { listPersonCheckIns: createPage([]) } });

        await callApi(apiRoutes.listPersonCheckIns, { params: { id: 'a/b' }, query: { limit: 5 } });

        expect(api.getRequests('listPersonCheckIns')).toMatchObject([
            { params: { id: 'a%2Fb' }, query: { limit: 5 }, token: `token-of-${me.user.id}` },
        ]);
    });

    it('times out after 15 seconds', async () => {
        await startFakeSession();
        const adapter = jest.fn().mockRejectedValue(new Error('timeout'));
        httpClient.defaults.adapter = adapter;

        await expect(callApi(apiRoutes.listCheckIns)).rejects.toBeInstanceOf(NetworkError);

        expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ url: '/checkins', timeout: 15_000 }));
    });

    it("rejects with the status and code of the API's error", async () => {
        await startFakeSession({ responses: { listCheckIns: createApiError('rate_limited') } });

        await expect(callApi(apiRoutes.listCheckIns)).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
    });

    it.each([
        ['a 200 that does not match the schema', 'listCheckIns', new RawResponse(200, { items: 'none' })],
        ['a 200 page where 204 is expected', 'deleteMyData', new RawResponse(200, '<html></html>')],
        ["a 401 without the API's body", 'listCheckIns', new RawResponse(401, 'Proxy authentication')],
    ])('treats %s as a network failure', async (_description, routeName, response) => {
        await startFakeSession({ responses: { [routeName]: response } });

        await expect(callApi(apiRoutes[routeName])).rejects.toBeInstanceOf(NetworkError);
    });
});

describe('downloadFile', () => {
    it('resolves to the bytes', async () => {
        await startFakeSession({ responses: { downloadMyData: Uint8Array.of(1, 2).buffer } });

        expect([...(await downloadFile(apiRoutes.downloadMyData))]).toEqual([1, 2]);
    });

    it("reads the API's error from a binary response", async () => {
        await startFakeSession({ responses: { downloadMyData: createApiError('service_unavailable') } });

        await expect(downloadFile(apiRoutes.downloadMyData)).rejects.toMatchObject({ code: 'service_unavailable' });
    });
});

describe('parseApiUrl', () => {
    it('removes a trailing slash', () => {
        expect(parseApiUrl(' https://api.example.com/nookwell/ ')).toBe('https://api.example.com/nookwell');
    });

    it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])('rejects %p', value => {
        expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
    });
});
