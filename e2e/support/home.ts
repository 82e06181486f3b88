import { apiRoutes } from '@nookwell/contract';

export const SMALL_VIEWPORT = { width: 320, height: 568 };

export async function resolveRisks(employee, titles) {
    const { items } = await employee.callApi(apiRoutes.listRiskItems);
    for (const { id } of items.filter(({ title }) => titles.includes(title))) {
        await employee.callApi(apiRoutes.updateRiskItem, { params: { id }, body: { status: 'resolved' } });
    }
}

/** Sets the display name in Settings, which shows a toast. */
export async function saveDisplayName(page, displayName) {
    await page.getByRole('button', { name: 'Change your name' }).click();
    await page.getByRole('textbox').fill(displayName);
    await page.getByRole('button', { name: 'Save' }).click();
}
