import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from './administration.ts';
import { confirmDialog, pressButtons, pressExactButton } from './controls.ts';
import { closeRequest } from './conversations.ts';
import { createCheckIn, createSupportRequest } from './wellbeing.ts';

/** Gives `employee` two check-ins and a closed request from 250 days ago, and removes them then. */
export function createExpiredRecords(serverClock, owner, employee) {
    return serverClock.runInPast({ days: 250 }, async () => {
        await createCheckIn(employee);
        await createCheckIn(employee);
        await closeRequest(owner, await createSupportRequest(employee, { urgency: 'normal' }));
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

/** Saves 6 months for check-ins on `page`, after another phone has saved 3 years. */
export async function createRetentionConflict(page, owner) {
    await openRetention(page);
    await selectPeriod(page, 'Check-ins', '6 months');
    const body = { checkInMonths: 36, closedRequestMonths: null, leaverMonths: null, version: 1 };
    await owner.callApi(apiRoutes.updateRetentionPolicy, { body });
    await pressExactButton(page, 'Save');
    await confirmDialog(page, 'Set the periods');
    await page.getByText('This was also changed elsewhere').waitFor();
}
