import { addCalendarDays, apiRoutes, getCalendarDate, getIsoWeekday } from '@nookwell/contract';
import { pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';
import { createDeviceOptions, listPromptTimes } from './support/prompts.ts';
import { restartWithoutApi } from './support/restart.ts';
import { createCheckIn, setSchedule } from './support/wellbeing.ts';

test.describe('working days', () => {
    const today = getCalendarDate(new Date(), 'Europe/London');

    test.beforeEach(({ owner }) => setSchedule(owner, { time: '00:00' }));

    async function setAwayUntil(page, date) {
        await pressButtons(page, 'Settings', 'Away until');
        await page.getByLabel('Last day away').fill(date);
        await pressButtons(page, 'Save');
    }

    test('stop the banner and the prompts of a day off', async ({ openApp, employee }) => {
        const page = await openApp(employee);
        await expect(page.getByText(/check-in is waiting/)).toBeVisible();

        await pressButtons(page, 'Settings', 'Working days');
        await page
            .getByRole('checkbox')
            .nth(getIsoWeekday(today) - 1)
            .click();
        await pressButtons(page, 'Save');
        await pressExactButton(page, 'Back');

        await expect(page.getByText(/check-in is waiting/)).toHaveCount(0);
        const listPromptDates = async () =>
            (await listPromptTimes(page)).map(time => getCalendarDate(time, 'Europe/London'));
        const expectedDates = [1, 2, 3, 4, 5, 6, 8].map(dayCount => addCalendarDays(today, dayCount));
        await expect.poll(async () => (await listPromptDates()).slice(0, 7)).toEqual(expectedDates);
    });

    test('keep an absence that was set offline, and send it later', async ({ openApp, employee }) => {
        const awayUntil = addCalendarDays(today, 10);
        const page = await openApp(employee);
        await expect(page.getByText(/check-in is waiting/)).toBeVisible();
        await page.context().setOffline(true);

        await setAwayUntil(page, awayUntil);

        await expect
            .poll(async () => getCalendarDate((await listPromptTimes(page))[0] ?? today, 'Europe/London'))
            .toBe(addCalendarDays(awayUntil, 1));
        await page.context().setOffline(false);
        await expect.poll(() => employee.callApi(apiRoutes.getWorkingDays)).toMatchObject({ awayUntil });
    });

    test('keep an absence after a double tap and a lost response', async ({ openApp, employee }) => {
        const page = await openApp(employee);
        await dropNextResponse(page, apiRoutes.updateWorkingDays);
        await pressButtons(page, 'Settings', 'Away until');

        await page.getByRole('button', { name: 'Save' }).dblclick();

        await expect(page.getByRole('button', { name: /^Away until.*\d/ })).toBeVisible();
        await expect(page.getByRole('dialog')).toHaveCount(0);
        await expect.poll(() => employee.callApi(apiRoutes.getWorkingDays)).toMatchObject({ awayUntil: today });
    });

    test('show the change of another phone when Settings opens', async ({ openApp, employee }) => {
        const page = await openApp(employee);
        await expect(page.getByText(/check-in is waiting/)).toBeVisible();
        await employee.callApi(apiRoutes.updateWorkingDays, { body: { weekdays: [1, 2, 4] } });

        await pressButtons(page, 'Settings');

        await expect(page.getByText('Mon, Tue, Thu')).toBeVisible();
    });

    test("start an absence on the phone's day under a schedule in local time", async ({ openApp, owner, employee }) => {
        await setSchedule(owner, { isLocalTime: true });
        const page = await openApp(employee, createDeviceOptions('Australia/Sydney', '2026-01-11T22:30:00Z'));

        await pressButtons(page, 'Settings', 'Away until');

        await expect(page.getByLabel('Last day away')).toHaveValue('2026-01-12');
    });

    test('sign out a person who was removed before they save', async ({ openApp, owner, employee }) => {
        const page = await openApp(employee);
        await pressButtons(page, 'Settings', 'Away until');
        await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });

        await pressButtons(page, 'Save');

        await expect(page.getByText("You're no longer a member")).toBeVisible();
        await expect(page.getByText(/^Away until \d/)).toHaveCount(0);
    });

    test('still apply after a restart without a connection', async ({ openApp, employee, server }) => {
        await employee.callApi(apiRoutes.updateWorkingDays, { body: { awayUntil: today } });
        const page = await openApp(employee);
        await pressButtons(page, 'Settings');
        await expect(page.getByRole('button', { name: /^Away until.*\d/ })).toBeVisible();

        await restartWithoutApi(page, server);

        await expect(page.getByRole('button', { name: /^Your week/ })).toBeVisible();
        await expect(page.getByText(/check-in is waiting/)).toHaveCount(0);
    });

    test('bring the banner back after "I\'m back"', async ({ openApp, employee }) => {
        await employee.callApi(apiRoutes.updateWorkingDays, { body: { awayUntil: addCalendarDays(today, 3) } });
        const page = await openApp(employee);

        await pressButtons(page, 'Settings', /^Away until.*\d/, "I'm back");
        await pressExactButton(page, 'Back');

        await expect(page.getByText(/check-in is waiting/)).toBeVisible();
    });

    test('leave someone who is away out of the rate and the list', async ({ openApp, owner, employee, addMember }) => {
        await createCheckIn(await addMember('Employee 2'));
        await setAwayUntil(await openApp(employee), today);
        await expect.poll(() => employee.callApi(apiRoutes.getWorkingDays)).toMatchObject({ awayUntil: today });
        const page = await openApp(owner);

        await pressButtons(page, /^Checked in today 100%/);
        await page.getByText('Not checked in', { exact: true }).click();

        await expect(page.getByText('Nobody is missing')).toBeVisible();
        await expect(page.getByText(/1 person isn't working on this day/)).toBeVisible();
    });
});
