import { apiRoutes } from '@nookwell/contract';
import { expect, test } from '../support/fixtures.ts';
import { submitCheckIn } from '../support/wellbeing.ts';

test('an offline check-in shows as queued, and exists once after reconnecting', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    await page.context().setOffline(true);

    await submitCheckIn(page, 'Good');
    const queuedBanner = page.getByRole('button', { name: '1 item is queued' });
    await expect(queuedBanner).toBeVisible();
    expect((await employee.callApi(apiRoutes.listCheckIns)).items).toEqual([]);

    await page.context().setOffline(false);
    await expect(queuedBanner).toBeHidden();
    await expect
        .poll(async () => (await employee.callApi(apiRoutes.listCheckIns)).items)
        .toMatchObject([{ mood: 4, source: 'manual' }]);
});
