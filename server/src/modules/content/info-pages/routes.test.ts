import { apiRoutes, COUNT_LIMITS } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { addInfoPage } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

async function listTitles(client) {
    return (await client.callApi(apiRoutes.listInfoPages)).items.map(page => page.title);
}

describe('info pages', () => {
    it('adds a page last, also after a deletion', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const firstPage = await addInfoPage(owner, 'First');
        await addInfoPage(owner, 'Second');
        await owner.callApi(apiRoutes.deleteInfoPage, { params: firstPage });

        const { position } = await addInfoPage(owner, 'Third');

        expect(position).toBe(2);
        expect(await listTitles(await addEmployee())).toEqual(['Second', 'Third']);
    });

    it('replaces the title and markdown of a page', async () => {
        const { owner } = await server.createOrganisation();
        const page = await addInfoPage(owner, 'First');
        const body = { title: 'Expenses', markdown: '# Claims' };

        await owner.callApi(apiRoutes.updateInfoPage, { params: page, body: { ...body, version: 1 } });

        expect((await owner.callApi(apiRoutes.listInfoPages)).items).toEqual([{ ...page, ...body, version: 2 }]);
    });

    it('reorders the pages', async () => {
        const { owner } = await server.createOrganisation();
        const ids = [(await addInfoPage(owner, 'First')).id, (await addInfoPage(owner, 'Second')).id];

        await owner.callApi(apiRoutes.reorderInfoPages, { body: { ids: ids.toReversed(), version: 1 } });

        expect(await listTitles(owner)).toEqual(['Second', 'First']);
    });

    it('returns order_outdated when ids omits a page', async () => {
        const { owner } = await server.createOrganisation();
        await addInfoPage(owner, 'First');

        expect(
            (await owner.requestRoute(apiRoutes.reorderInfoPages, { body: { ids: [], version: 1 } })).body.code
        ).toBe('order_outdated');
    });

    it('returns limit_reached for one page too many', async () => {
        const { owner } = await server.createOrganisation();
        for (let index = 0; index < COUNT_LIMITS.infoPages; index++) await addInfoPage(owner, `Page ${index}`);

        const response = await owner.requestRoute(apiRoutes.createInfoPage, {
            body: { title: 'Extra', markdown: 'Text' },
        });

        expect(response.body.code).toBe('limit_reached');
    });
});
