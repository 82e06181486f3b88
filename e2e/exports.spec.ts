import { once } from 'node:events';
import { createServer } from 'node:http';
import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from './support/administration.ts';
import { pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

async function openExports(openApp, owner) {
    const page = await openApp(owner);
    const downloads = [];
    page.on('download', download => downloads.push(download));
    await openManageEntry(page, 'Exports');
    return { page, downloads };
}

test('a truncated CSV file is not shared', async ({ openApp, owner }) => {
    await using truncatingServer = createServer((request, response) => {
        response.writeHead(200, {
            'content-type': 'text/csv',
            'access-control-allow-origin': '*',
            'access-control-allow-headers': 'authorization',
        });
        if (request.method === 'OPTIONS') response.end();
        else response.write('"Name"\r\n"Owner"\r\n', () => response.destroy());
    });
    await once(truncatingServer.listen(0, '127.0.0.1'), 'listening');
    const { page, downloads } = await openExports(openApp, owner);
    const url = `http://127.0.0.1:${truncatingServer.address().port}`;
    await page.route('**/exports/people.csv*', interception => interception.continue({ url }));
    await page.getByRole('radio', { name: 'CSV' }).click();
    const response = page.waitForResponse(response => response.headers()['content-type'] === 'text/csv');

    await pressButtons(page, 'Export People');

    expect((await response).status()).toBe(200);
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    expect(downloads).toEqual([]);
});

test('a double tap exports once', async ({ openApp, owner }) => {
    const { page, downloads } = await openExports(openApp, owner);

    await page.getByRole('button', { name: 'Export People' }).dblclick();

    await expect.poll(() => downloads).toHaveLength(1);
    const { items } = await owner.callApi(apiRoutes.listAuditEvents);
    expect(items.filter(({ type }) => type === 'people_exported')).toHaveLength(1);
});
