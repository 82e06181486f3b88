import { addCalendarDays, apiRoutes, getCalendarDate, getIsoWeekday } from '@nookwell/contract';
import { openManageEntry, openPerson } from './support/administration.ts';
import { confirmDialog, getTextbox, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';
import { restartWithoutApi } from './support/restart.ts';
import { enterSignInCode, signInThroughScreens } from './support/sign-in.ts';
import { createCheckIn, setSchedule, submitCheckIn } from './support/wellbeing.ts';

const LOS_ANGELES = 'America/Los_Angeles';
const SYDNEY = 'Australia/Sydney';

function createPhone(timezoneId, time) {
    return { timezoneId, beforeLoad: page => page.clock.install({ time }) };
}

function listPromptTimes(page) {
    return page.evaluate(() =>
        window.nookwellPreview
            .getScheduledNotifications()
            .map(({ dueAt }) => new Date(dueAt).toISOString())
            .sort()
    );
}

test.describe('a schedule at 09:00 in local time', () => {
    test('is switched on in the editor', async ({ openApp, owner }) => {
        await setSchedule(owner);
        const page = await openApp(owner);
        await openManageEntry(page, 'Daily check-in');
        await expect(page.getByText(/learns of a change when the app is next opened/)).toBeVisible();

        await page.getByRole('switch', { name: /^Each person's local time/ }).click();
        await pressButtons(page, 'Save');

        await expect(page.getByText('Schedule saved')).toBeVisible();
        expect((await owner.callApi(apiRoutes.getMe)).organisation.checkInSchedule.isLocalTime).toBe(true);
    });

    for (const [timezone, expectedTime] of [
        [LOS_ANGELES, '2026-01-12T17:00:00.000Z'],
        [SYDNEY, '2026-01-12T22:00:00.000Z'],
    ]) {
        test(`prompts ${timezone} at ${expectedTime}`, async ({ openApp, owner, employee }) => {
            await setSchedule(owner, { isLocalTime: true });
            const page = await openApp(employee, createPhone(timezone, '2026-01-12T08:30:00Z'));
            await expect.poll(async () => (await listPromptTimes(page))[0]).toBe(expectedTime);
        });
    }

    // In London, it is Tuesday and Sunday.
    for (const [timezone, time, expectedTime] of [
        [LOS_ANGELES, '2026-01-13T01:00:00Z', '17:00'],
        [SYDNEY, '2026-01-11T22:30:00Z', '09:30'],
    ]) {
        test(`counts Monday ${expectedTime} in ${timezone} for Monday`, async ({ openApp, owner, employee }) => {
            await setSchedule(owner, { isLocalTime: true });
            const page = await openApp(employee, createPhone(timezone, time));
            await expect(page.getByText('Your 09:00 check-in is waiting')).toBeVisible();

            await submitCheckIn(page, 'Good');
            await expect(page.getByText('Sent', { exact: true })).toBeVisible();
            await pressButtons(page, 'Done');

            await expect(page.getByText(`You checked in at ${expectedTime}`, { exact: true })).toBeVisible();
            await expect(page.getByRole('img', { name: 'Monday: Good' })).toBeVisible();
            await expect(page.getByText(/check-in is waiting/)).toHaveCount(0);
            const day = await owner.callApi(apiRoutes.getCheckInDay, { params: { date: '2026-01-12' } });
            expect(day.checkedInCount).toBe(1);
        });
    }

    test.describe("Sydney's Monday, while it is Sunday in London", () => {
        const LONDON_PHONE = createPhone('Europe/London', '2026-01-11T23:00:00Z');

        test.beforeEach(async ({ owner, employee }) => {
            await setSchedule(owner, { isLocalTime: true });
            await createCheckIn(employee, { mood: 2, createdAt: '2026-01-11T22:30:00Z', timezone: SYDNEY });
        });

        test('can be reviewed', async ({ openApp, owner }) => {
            const page = await openApp(owner, LONDON_PHONE);
            await pressButtons(page, 'Checked in today', 'Next day');

            await expect(page.getByText('Monday, 12 January')).toBeVisible();
            await expect(page.getByText(/09:30 \(Sydney time\)/)).toBeVisible();
        });

        test("is on the person's record", async ({ openApp, owner }) => {
            const page = await openApp(owner, LONDON_PHONE);
            await openPerson(page, 'Employee 1');
            await pressButtons(page, /^Check-ins.*Checked in Mon 12 Jan \(Sydney time\)/);

            await expect(page.getByText('Mon 12 Jan', { exact: true })).toBeVisible();
        });
    });
});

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
        await expect
            .poll(async () => (await listPromptTimes(page)).map(time => getCalendarDate(time, 'Europe/London')))
            .not.toContain(addCalendarDays(today, 7));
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
        const page = await openApp(employee, createPhone(SYDNEY, '2026-01-11T22:30:00Z'));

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

test.describe('a change of address', () => {
    async function requestCode(page, email) {
        await pressButtons(page, 'Settings', 'Change your e-mail');
        await getTextbox(page, 'New e-mail address').fill(email);
        await pressButtons(page, 'Send me a code');
    }

    test('keeps the records for a sign-in with the new one', async ({ openApp, employee, server, createEmail }) => {
        await createCheckIn(employee);
        const email = createEmail('renamed');
        const page = await openApp(employee);

        await requestCode(page, ` ${email.toUpperCase()} `);
        await enterSignInCode(page, server, email);
        await expect(page.getByText('Your e-mail address has been changed')).toBeVisible();
        await expect(page.getByText(/renamed.@/)).toBeVisible();

        const secondPhone = await openApp();
        await signInThroughScreens(secondPhone, server, email);
        await expect(secondPhone.getByText(/^You checked in at/)).toBeVisible();
        await expect
            .poll(() => server.mailer.getMailsTo(employee.user.email).at(-1).subject)
            .toBe('Your Nookwell address has changed');
    });

    test('succeeds when its response is lost', async ({ openApp, employee, server, createEmail }) => {
        const email = createEmail('renamed');
        const page = await openApp(employee);
        await dropNextResponse(page, apiRoutes.changeEmail);

        await requestCode(page, email);
        await enterSignInCode(page, server, email);

        await expect(page.getByText('Your e-mail address has been changed')).toBeVisible();
    });

    test('sends one code for a double tap', async ({ openApp, employee, server, createEmail }) => {
        const email = createEmail('renamed');
        const page = await openApp(employee);
        await pressButtons(page, 'Settings', 'Change your e-mail');
        await getTextbox(page, 'New e-mail address').fill(email);

        await page.getByRole('button', { name: 'Send me a code' }).dblclick();

        await expect(getTextbox(page, '6-digit code')).toBeVisible();
        expect(server.mailer.getMailsTo(email)).toHaveLength(1);
    });

    test('is recognised when another phone has made it', async ({ openApp, employee, server, createEmail }) => {
        const email = createEmail('renamed');
        const page = await openApp(employee);
        await pressButtons(page, 'Settings');
        await employee.callApi(apiRoutes.requestEmailChange, { body: { email } });
        const code = server.mailer.getLatestSignInCode(email);
        await employee.callApi(apiRoutes.changeEmail, { body: { email, code } });

        await pressButtons(page, 'Change your e-mail');

        await expect(page.getByText(/You sign in with\s+renamed/)).toBeVisible();
    });

    test("is refused for another member's", async ({ openApp, owner, employee, server }) => {
        const page = await openApp(employee);

        await requestCode(page, owner.user.email);
        await enterSignInCode(page, server, owner.user.email);

        await expect(page.getByText('That address is in use')).toBeVisible();
    });

    test('is not requested for the current one', async ({ openApp, employee }) => {
        const page = await openApp(employee);
        await requestCode(page, employee.user.email);
        await expect(page.getByText("That's the address you already use.")).toBeVisible();
    });
});

test.describe('a transfer of ownership', () => {
    async function chooseEmployee(page) {
        await openManageEntry(page, 'Organisation');
        await pressButtons(page, 'Transfer ownership');
        await page.getByRole('searchbox').fill('Employee 1');
        await pressButtons(page, /Employee 1/);
    }

    test('starts in Organisation, and says what it changes', async ({ openApp, owner, employee }) => {
        const page = await openApp(owner);
        await chooseEmployee(page);
        await expect(page.getByRole('alertdialog')).toContainText(/Information pages.*you can be removed/);

        await confirmDialog(page, 'Transfer');

        await expect(page.getByText('Employee 1 is now the owner')).toBeVisible();
        await expect(page.getByRole('heading', { name: 'Organisation' })).toBeVisible();
        await expect(page.getByRole('button', { name: 'Transfer ownership' })).toHaveCount(0);
        expect((await employee.callApi(apiRoutes.getMe)).user.role).toBe('owner');
    });

    test('is confirmed when its response is lost', async ({ openApp, owner, employee }) => {
        const page = await openApp(owner);
        await dropNextResponse(page, apiRoutes.transferOwnership);
        await chooseEmployee(page);

        await confirmDialog(page, 'Transfer');

        await expect(page.getByText(`${employee.user.displayName} is now the owner`)).toBeVisible();
    });
});
