import { addCalendarDays, apiRoutes, getCalendarDate } from '@nookwell/contract';
import { enqueueRetentionJobs } from '../../server/src/modules/privacy/retention/jobs.ts';
import { openManageEntry, openPerson } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { pressButtons, pressExactButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { createExpiredRecords, createRetentionConflict, openRetention, selectPeriod } from '../support/retention.ts';

test('retention periods', async ({ openApp, serverClock, owner, employee }) => {
    await createExpiredRecords(serverClock, owner, employee);
    const page = await openApp(owner);
    await openRetention(page);
    await page.getByText('Nothing, until you set a period').waitFor();
    await captureScreen(page, 'retention/unset');

    await pressButtons(page, /^Leavers' records/);
    await captureScreen(page, 'retention/choice');

    await page.getByRole('radio', { name: '6 months' }).click();
    await selectPeriod(page, 'Check-ins', '3 months');
    await selectPeriod(page, 'Closed requests', '6 months');
    await page.getByText('1 request that you can read').waitFor();
    await captureScreen(page, 'retention/preview', { height: 1000 });

    await pressExactButton(page, 'Save');
    await captureScreen(page, 'retention/confirmation');
});

test('retention conflict', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await createRetentionConflict(page, owner);
    await captureScreen(page, 'retention/conflict');
});

test('access request', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await openPerson(page, employee.user.displayName);
    await pressButtons(page, 'Export their data');
    await captureScreen(page, 'retention/access-request');
});

test('a day whose check-ins have expired', async ({ openApp, server, serverClock, owner, employee }) => {
    await createExpiredRecords(serverClock, owner, employee);
    const body = { checkInMonths: 3, closedRequestMonths: 24, leaverMonths: null, version: 1 };
    await owner.callApi(apiRoutes.updateRetentionPolicy, { body });
    await enqueueRetentionJobs(server.dependencies);
    await expect
        .poll(async () => (await owner.callApi(apiRoutes.getRetentionPolicy)).checkInsDeletedBefore)
        .toBeTruthy();
    const page = await openApp(owner);
    await openManageEntry(page, 'Check-ins');
    await page.getByLabel('Day', { exact: true }).fill(addCalendarDays(getCalendarDate(new Date(), 'UTC'), -250));
    await page.getByText('These check-ins have been deleted').waitFor();
    await captureScreen(page, 'retention/deleted-day');
});

test('what an employee is told', async ({ openApp, owner, employee }) => {
    const body = { checkInMonths: 6, closedRequestMonths: 24, leaverMonths: null, version: 1 };
    await owner.callApi(apiRoutes.updateRetentionPolicy, { body });
    const page = await openApp(employee);
    await pressButtons(page, 'Settings', 'Who sees what');
    await page.getByText('2 years').waitFor();
    await captureScreen(page, 'retention/who-sees-what', { height: 3000 });
});
