import { apiRoutes } from '@nookwell/contract';
import { expect, test, waitForApp } from './support/fixtures.ts';

const PAGE_INPUT = { title: 'Working hours', markdown: 'Nine to five.' };

/** Opens the app, and waits until the information pages are in the phone's stored cache. */
async function openAppWithCache(openApp, employee) {
    const page = await openApp(employee);
    await page.getByRole('tab', { name: 'Information' }).click();
    await expect(page.getByText(PAGE_INPUT.title)).toBeVisible();
    await expect.poll(() => restartApp(page)).toBe(304);
    return page;
}

/** Returns the status with which the API answers the restarted app's request for the information pages. */
async function restartApp(page) {
    const response = page.waitForResponse(
        candidate => candidate.url().endsWith('/info-pages') && candidate.request().method() === 'GET'
    );
    await page.goto('/');
    await waitForApp(page);
    return (await response).status();
}

test('shows its stored pages when the API reports no change', async ({ owner, employee, openApp }) => {
    await owner.callApi(apiRoutes.createInfoPage, { body: PAGE_INPUT });
    const page = await openAppWithCache(openApp, employee);

    await page.getByRole('tab', { name: 'Information' }).click();

    await expect(page.getByText(PAGE_INPUT.title)).toBeVisible();
});

test('shows a page that was added since the last start', async ({ owner, employee, openApp }) => {
    await owner.callApi(apiRoutes.createInfoPage, { body: PAGE_INPUT });
    const page = await openAppWithCache(openApp, employee);
    await owner.callApi(apiRoutes.createInfoPage, { body: { title: 'Eye tests', markdown: 'We pay for them.' } });

    await restartApp(page);
    await page.getByRole('tab', { name: 'Information' }).click();

    await expect(page.getByText('Eye tests')).toBeVisible();
});
