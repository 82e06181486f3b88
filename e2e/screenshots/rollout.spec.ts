import { apiRoutes } from '@nookwell/contract';
import { openManageEntry, openPerson } from '../support/administration.ts';
import { createThreeQuestions } from '../support/assessment.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, openTab, pressButtons, pressExactButton } from '../support/controls.ts';
import { test as baseTest } from '../support/fixtures.ts';
import { failRoute } from '../support/network.ts';
import { advancePeople, selectTeam, waitForOutbox } from '../support/rollout.ts';
import { importTeams } from '../support/staff-list.ts';

const TEAMS = {
    Finance: { invitedCount: 4, joinedCount: 4, assessedCount: 3, signedOffCount: 2 },
    Sales: { invitedCount: 9, joinedCount: 4, assessedCount: 3, signedOffCount: 1 },
    'Customer operations and field services, northern region': { invitedCount: 6, joinedCount: 0 },
};

const test = baseTest.extend({
    /** The owner's app, two days into a rollout. */
    ownerPage: async ({ openApp, server, serverClock, owner, createEmail }, use) => {
        await createThreeQuestions(owner);
        await serverClock.runInPast({ days: 2 }, async () => {
            for (const [teamIndex, [team, counts]] of Object.entries(TEAMS).entries()) {
                const names = Array.from(
                    { length: counts.invitedCount },
                    (_, index) => `Employee ${teamIndex + 1}${index}`
                );
                const people = names.map(name => ({ name, email: createEmail(name) }));
                await importTeams(owner, Object.fromEntries(people.map(({ email }) => [email, team])));
                await waitForOutbox(server, owner);
                await advancePeople(server, owner, people, counts);
            }
        });
        await owner.callApi(apiRoutes.createInvite, { body: { email: createEmail('New starter'), role: 'employee' } });
        await owner.callApi(apiRoutes.createInvite, { body: { email: createEmail('Admin'), role: 'admin' } });
        await waitForOutbox(server, owner);
        await use(await openApp(owner));
    },
});

test('funnel', async ({ ownerPage: page }) => {
    await page.getByRole('button', { name: 'By team' }).waitFor();
    await captureScreen(page, 'rollout/dashboard', { height: 1100 });

    await pressButtons(page, 'outstanding');
    await page.getByRole('button', { name: 'Remind all' }).waitFor();
    await captureScreen(page, 'rollout/outstanding');

    await pressButtons(page, 'Remind all');
    await confirmDialog(page, 'Remind');
    await page.getByText('14 people were e-mailed').waitFor();
    await captureScreen(page, 'rollout/reminded');

    await pressButtons(page, /^Back$/, 'By team');
    await page.getByText('No team').waitFor();
    await captureScreen(page, 'rollout/by-team');

    await pressButtons(page, /^Finance/);
    await page.getByRole('radio', { name: 'Not joined 0' }).click();
    await page.getByText('No invites waiting').waitFor();
    await captureScreen(page, 'rollout/empty');
});

test('people', async ({ ownerPage: page }) => {
    await openTab(page, 'People');
    await page.getByRole('radio', { name: 'Invited' }).click();
    await page.getByRole('button', { name: 'Resend all' }).waitFor();
    await captureScreen(page, 'rollout/resend-all');

    await selectTeam(page, 'Customer operations');
    await page.getByRole('radio', { name: 'All', exact: true }).click();
    await page.getByRole('button', { name: 'Show all teams' }).waitFor();
    await captureScreen(page, 'rollout/team-without-members');

    await pressButtons(page, 'Show all teams');
    await openPerson(page, 'Employee 13');
    await page.getByText('None yet').waitFor();
    await captureScreen(page, 'rollout/person');

    await pressExactButton(page, 'Remind');
    await page.getByText(/^Today, \d/).waitFor();
    await captureScreen(page, 'rollout/person-reminded');
});

test('settings', async ({ openApp, owner, addMember }) => {
    for (const member of [owner, await addMember('Administrator', 'admin')]) {
        const page = await openApp(member);
        await openManageEntry(page, 'E-mail reminders');
        await page.getByRole('switch').waitFor();
        await captureScreen(page, `rollout/settings-${member.user.role}`);
    }
});

test('query states', async ({ ownerPage: page }) => {
    await failRoute(page, apiRoutes.getReminderReach);
    await captureQueryStates(page, 'rollout/list', apiRoutes.listFunnelEntries, () =>
        pressButtons(page, 'outstanding')
    );
    await page.getByText("Couldn't check who can be reminded").waitFor();
    await captureScreen(page, 'rollout/reach-error');
});

test('figure query states', async ({ ownerPage: page }) => {
    await page.getByRole('button', { name: 'By team' }).waitFor();
    await captureQueryStates(page, 'rollout/by-team', apiRoutes.listTeamFunnels, () => pressButtons(page, 'By team'));

    await failRoute(page, apiRoutes.getFunnel);
    await pressButtons(page, /^Sales/, /^Back$/, /^Back$/);
    await page.getByText("Couldn't load the rollout figures").waitFor();
    await captureScreen(page, 'rollout/dashboard-error');
});
