import { apiRoutes } from '@nookwell/contract';
import { enqueueAutomaticReminders } from '../server/src/modules/assessments/reminders/jobs.ts';
import { openManageEntry, openPerson, selectTeam } from './support/administration.ts';
import { createThreeQuestions } from './support/assessment.ts';
import { confirmDialog, openTab, pressButtons } from './support/controls.ts';
import { expect, test as baseTest } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';
import { advancePeople, countReminders, waitForOutbox } from './support/rollout.ts';
import { importStaffList, importTeams } from './support/staff-list.ts';

const test = baseTest.extend({
    /** Three employees who were invited two days ago. The first has joined, and the last is not in Sales. */
    people: async ({ server, serverClock, owner, createEmail }, use) => {
        const people = ['Sales', 'Sales', 'Finance'].map((team, index) => {
            const name = `Employee ${index + 1}`;
            return { name, team, email: createEmail(name) };
        });
        await createThreeQuestions(owner);
        await serverClock.runInPast({ days: 2 }, async () => {
            await importTeams(owner, Object.fromEntries(people.map(({ email, team }) => [email, team])));
            await waitForOutbox(server, owner);
            await advancePeople(server, owner, people, { joinedCount: 1, assessedCount: 0, signedOffCount: 0 });
        });
        await use(people);
    },
    getReminderCounts: ({ server, owner, people }, use) =>
        use(async () => {
            await waitForOutbox(server, owner);
            return people.map(person => countReminders(server, person));
        }),
});

test("goes from a workbook of 800 rows, through the reminders, to one team's funnel", async ({
    openApp,
    server,
    serverClock,
    owner,
    createEmail,
}) => {
    test.slow();
    const people = Array.from({ length: 800 }, (_value, index) => ({
        name: `Employee ${index + 1}`,
        email: createEmail(`Employee ${index + 1}`),
        team: `Department ${(index % 10) + 1}`,
    }));
    const listTeam = name => people.filter(({ team }) => team === name);
    const team = listTeam('Department 3');
    const runOnDay = (day, action) =>
        serverClock.runInPast({ days: 16 - day }, async () => {
            await action();
            await waitForOutbox(server, owner);
        });
    const sendAutomaticReminders = () => enqueueAutomaticReminders(server.dependencies);
    await createThreeQuestions(owner);
    const importPage = await openApp(owner);

    await runOnDay(0, () => importStaffList(importPage, people));
    await runOnDay(0, () =>
        advancePeople(server, owner, team, { joinedCount: 12, assessedCount: 7, signedOffCount: 3 })
    );
    await runOnDay(0, () =>
        advancePeople(server, owner, listTeam('Department 4'), { joinedCount: 2, assessedCount: 1, signedOffCount: 1 })
    );
    for (const day of [2, 3, 4, 7, 14]) await runOnDay(day, sendAutomaticReminders);
    // The original invite expired nine days ago.
    await advancePeople(server, owner, team.slice(-1), { joinedCount: 1, assessedCount: 1, signedOffCount: 0 });

    expect(team.map(person => countReminders(server, person))).toEqual([...Array(7).fill(0), ...Array(73).fill(3)]);
    expect(server.mailer.mails.filter(mail => mail.to.endsWith('@example.org'))).toEqual([]);
    const page = await openApp(owner);
    await expect(page.getByRole('button', { name: 'Invited 800' })).toBeVisible();
    await pressButtons(page, 'By team');
    await expect(page.getByRole('button', { name: /^Department/ }).first()).toHaveAccessibleName(
        'Department 3 10% 8 of 80 assessed · 13 joined'
    );
    await pressButtons(page, /^Department 3/, /^Back$/, /^Back$/);
    for (const name of ['Invited 80', 'Joined 13', 'Assessed 8', 'Signed off 3', '72 outstanding']) {
        await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
    }
    await pressButtons(page, 'Signed off 3');
    await expect(page.getByRole('button', { name: /^Employee \d/ })).toHaveText([
        /Employee 13/,
        /Employee 23/,
        /Employee 3/,
    ]);
});

test('chases everyone outstanding in three taps', async ({ openApp, owner, getReminderCounts }) => {
    const page = await openApp(owner);
    let tapCount = 0;
    await page.exposeFunction('countTap', () => tapCount++);
    await page.evaluate(() => window.addEventListener('pointerdown', () => window.countTap(), true));

    await pressButtons(page, '3 outstanding', 'Remind all');
    await confirmDialog(page, 'Remind');

    await expect(page.getByText('3 reminders are on their way')).toBeVisible();
    expect(await getReminderCounts()).toEqual([1, 1, 1]);
    expect(tapCount).toBe(3);
});

test('resends only the invites of the filtered team', async ({ openApp, owner, getReminderCounts }) => {
    const page = await openApp(owner);
    await openTab(page, 'People');
    await selectTeam(page, 'Sales');
    await page.getByRole('radio', { name: 'Not joined 1' }).click();

    await pressButtons(page, 'Resend all');
    await confirmDialog(page, 'Resend');

    await expect(page.getByText('1 invite is on its way')).toBeVisible();
    expect(await getReminderCounts()).toEqual([0, 1, 0]);
});

const BULK_ACTIONS = [
    { action: 'Remind', filter: 'outstanding', chipName: 'Outstanding 3', expectedCounts: [1, 1, 1] },
    { action: 'Resend', filter: 'not_joined', chipName: 'Not joined 2', expectedCounts: [0, 1, 1] },
];

for (const { action, filter, chipName, expectedCounts } of BULK_ACTIONS) {
    test.describe(`${action} all`, () => {
        async function openList(page) {
            await pressButtons(page, '3 outstanding');
            await page.getByRole('radio', { name: chipName }).click();
            return page.getByRole('button', { name: `${action} all` });
        }

        test('sends one request after double taps', async ({ openApp, owner, getReminderCounts }) => {
            const page = await openApp(owner);
            const button = await openList(page);
            const requests = [];
            page.on(
                'request',
                request => request.method() === 'POST' && request.url().endsWith('/reminders') && requests.push(request)
            );

            await button.dblclick();
            await page.getByRole('alertdialog').getByRole('button', { name: action }).dblclick();

            await expect(page.getByText(/are on their way/)).toBeVisible();
            await expect(page.getByRole('alertdialog')).toBeHidden();
            expect(requests).toHaveLength(1);
            expect(await getReminderCounts()).toEqual(expectedCounts);
        });

        test('shows that everyone was e-mailed after a lost response', async ({
            openApp,
            owner,
            getReminderCounts,
        }) => {
            const page = await openApp(owner);
            await dropNextResponse(page, apiRoutes.sendReminders);
            const button = await openList(page);

            await button.click();
            await confirmDialog(page, action);

            await expect(page.getByText('people were e-mailed in the last 24 hours.')).toBeVisible();
            await expect(button).toBeHidden();
            expect(await getReminderCounts()).toEqual(expectedCounts);
        });

        test('sends nothing when a second administrator was faster', async ({
            openApp,
            owner,
            addMember,
            getReminderCounts,
        }) => {
            const administrator = await addMember('Administrator', 'admin');
            const page = await openApp(owner);
            await (await openList(page)).click();

            await administrator.callApi(apiRoutes.sendReminders, { body: { filter } });
            await confirmDialog(page, action);

            await expect(page.getByText('Nobody needed another e-mail')).toBeVisible();
            expect(await getReminderCounts()).toEqual(expectedCounts);
        });
    });
}

test('reminds one person with a double tap, and shows when', async ({ openApp, owner, getReminderCounts }) => {
    const page = await openApp(owner);
    await openPerson(page, 'Employee 1');

    await page.getByRole('button', { name: 'Remind', exact: true }).dblclick();

    await expect(page.getByText(/^Today, \d/)).toBeVisible();
    expect(await getReminderCounts()).toEqual([1, 0, 0]);
});

test('shows that a person has been removed when reminding them', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const page = await openApp(owner);
    await openPerson(page, 'Employee 1');
    const button = page.getByRole('button', { name: 'Remind', exact: true });
    await button.waitFor();
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });

    await button.click();

    await expect(page.getByText('Assessment due')).toBeHidden();
});

test('switches the automatic reminders off', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'E-mail reminders');

    await page.getByRole('switch', { name: 'Automatic reminders' }).click();

    await expect.poll(() => owner.callApi(apiRoutes.getReminderSettings)).toEqual({ isAutomatic: false });
});
