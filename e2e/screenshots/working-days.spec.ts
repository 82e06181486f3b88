import { addCalendarDays, apiRoutes, getCalendarDate } from '@nookwell/contract';
import { openManageEntry } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { createCheckIn, setSchedule } from '../support/wellbeing.ts';

const AWAY_UNTIL = addCalendarDays(getCalendarDate(new Date(), 'Europe/London'), 10);

test('working days', async ({ owner, employee, openApp }) => {
    await setSchedule(owner, { isLocalTime: true, weekdays: [1, 2, 3, 4, 5] });
    await employee.callApi(apiRoutes.updateWorkingDays, { body: { weekdays: [1, 2, 4], awayUntil: AWAY_UNTIL } });
    const page = await openApp(employee, { timezoneId: 'America/Los_Angeles' });
    await pressButtons(page, 'Settings');
    await page.getByText('Mon, Tue, Thu').waitFor();
    await captureScreen(page, 'working-days/settings', { height: 1100 });

    await pressButtons(page, 'Away until');
    await captureScreen(page, 'working-days/away');

    await pressButtons(page, 'Save', /^Working days/);
    for (const name of ['Monday', 'Tuesday', 'Thursday']) await page.getByRole('checkbox', { name }).click();
    await captureScreen(page, 'working-days/no-working-days');
});

test('schedule in local time', async ({ owner, openApp }) => {
    await setSchedule(owner, { isLocalTime: true });
    const page = await openApp(owner);
    await openManageEntry(page, 'Daily check-in');
    await page.getByText("Each person's local time").waitFor();
    await captureScreen(page, 'working-days/schedule', { height: 1000 });
});

test('review with local days and an absence', async ({ owner, employee, addMember, openApp }) => {
    await setSchedule(owner, { isLocalTime: true });
    await employee.callApi(apiRoutes.updateWorkingDays, { body: { awayUntil: AWAY_UNTIL } });
    const page = await openApp(owner);
    await page.getByText('Nobody working').waitFor();
    await captureScreen(page, 'working-days/dashboard-nobody-working', { height: 1200 });

    await createCheckIn(await addMember('Employee 2'), { mood: 2, timezone: 'Europe/Berlin' });
    await pressButtons(page, 'Checked in today');
    await page.getByText(/1 person isn't working/).waitFor();
    await captureScreen(page, 'working-days/review');
});
