import { addCalendarDays, apiRoutes, getCalendarDate } from '@nookwell/contract';
import { openManageEntry } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { getTextbox, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { enterSignInCode } from '../support/sign-in.ts';
import { createCheckIn, setSchedule } from '../support/wellbeing.ts';

const AWAY_UNTIL = addCalendarDays(getCalendarDate(new Date(), 'Europe/London'), 10);

test('working days', async ({ owner, employee, openApp }) => {
    await setSchedule(owner, { isLocalTime: true, weekdays: [1, 2, 3, 4, 5] });
    await employee.callApi(apiRoutes.updateWorkingDays, { body: { weekdays: [1, 2, 4], awayUntil: AWAY_UNTIL } });
    const page = await openApp(employee, { timezoneId: 'America/Los_Angeles' });
    await pressButtons(page, 'Settings');
    await page.getByText('Mon, Tue, Thu').waitFor();
    await captureScreen(page, 'real-lives/settings', { height: 1100 });

    await pressButtons(page, 'Away until');
    await captureScreen(page, 'real-lives/away');

    await pressButtons(page, 'Save', /^Working days/);
    for (const name of ['Monday', 'Tuesday', 'Thursday']) await page.getByRole('checkbox', { name }).click();
    await captureScreen(page, 'real-lives/no-working-days');
});

test('schedule in local time', async ({ owner, openApp }) => {
    await setSchedule(owner, { isLocalTime: true });
    const page = await openApp(owner);
    await openManageEntry(page, 'Daily check-in');
    await page.getByText("Each person's local time").waitFor();
    await captureScreen(page, 'real-lives/schedule', { height: 1000 });
});

test('review with local days and an absence', async ({ owner, employee, addMember, openApp }) => {
    await setSchedule(owner, { isLocalTime: true });
    await employee.callApi(apiRoutes.updateWorkingDays, { body: { awayUntil: AWAY_UNTIL } });
    const page = await openApp(owner);
    await page.getByText('Nobody working').waitFor();
    await captureScreen(page, 'real-lives/dashboard-nobody-working', { height: 1200 });

    await createCheckIn(await addMember('Employee 2'), { mood: 2, timezone: 'Europe/Berlin' });
    await pressButtons(page, 'Checked in today');
    await page.getByText(/1 person isn't working/).waitFor();
    await captureScreen(page, 'real-lives/review');
});

test('change of address', async ({ owner, employee, server, openApp }) => {
    const page = await openApp(employee);
    await pressButtons(page, 'Settings', 'Change your e-mail');
    await getTextbox(page, 'New e-mail address').fill(owner.user.email);
    await captureScreen(page, 'real-lives/email');

    await pressButtons(page, 'Send me a code');
    await getTextbox(page, '6-digit code').fill('000000');
    await page.getByText(/That code didn't work/).waitFor();
    await captureScreen(page, 'real-lives/email-code');

    await enterSignInCode(page, server, owner.user.email);
    await page.getByText('That address is in use').waitFor();
    await captureScreen(page, 'real-lives/email-in-use');
});

test('transfer of ownership', async ({ owner, addMember, openApp }) => {
    await Promise.all([addMember('Administrator 1', 'admin'), addMember('Administrator 2', 'admin')]);
    const page = await openApp(owner);
    await openManageEntry(page, 'Organisation');
    await pressButtons(page, 'Transfer ownership');
    await page.getByText('Administrator 2').waitFor();
    await captureScreen(page, 'real-lives/transfer');

    await page.getByRole('searchbox').fill('zzz');
    await page.getByText('Nobody matches').waitFor();
    await captureScreen(page, 'real-lives/transfer-no-match');
});
