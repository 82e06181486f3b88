import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from './administration.ts';
import { pressButtons } from './controls.ts';
import { createCheckIn, createSupportRequest } from './wellbeing.ts';

/** Gives `employee` two check-ins and a closed request from 250 days ago, and removes them then. */
export function createExpiredRecords(serverClock, owner, employee) {
    return serverClock.runInPast({ days: 250 }, async () => {
        await createCheckIn(employee);
        await createCheckIn(employee);
        const { id } = await createSupportRequest(employee, { urgency: 'normal' });
        await owner.callApi(apiRoutes.updateSupportRequest, { params: { id }, body: { status: 'closed' } });
        await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
    });
}

export async function openRetention(page) {
    await openManageEntry(page, 'Organisation');
    await pressButtons(page, 'Retention periods');
}

export async function selectPeriod(page, title, period) {
    await pressButtons(page, new RegExp(`^${title}.*(limit|months|years?)$`));
    await page.getByRole('radio', { name: period, exact: true }).click();
}
