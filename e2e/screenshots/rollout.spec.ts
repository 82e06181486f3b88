import { apiRoutes } from '@nookwell/contract';
import { openManageEntry, openPerson, selectTeam } from '../support/administration.ts';
import { createThreeQuestions } from '../support/assessment.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, openTab, pressButtons, pressExactButton } from '../support/controls.ts';
import { test as baseTest } from '../support/fixtures.ts';
import { failRoute, suspendRoute } from '../support/network.ts';
import { advancePeople, waitForOutbox } from '../support/rollout.ts';
import { importTeams } from '../support/staff-list.ts';

const TEAMS = {
    Finance: { invitedCount: 4, joinedCount: 4, assessedCount: 3, signedOffCount: 2 },
    Sales: { invitedCount: 9, joinedCount: 4, assessedCount: 3, signedOffCount: 1 },
    'Customer operations and field services, northern region': { invitedCount: 6, joinedCount: 0 },
};

const EMPTY_TITLES = {
    Outstanding: 'Nobody is outstanding',
    'Not joined': 'No invites waiting',
    'Not assessed': 'No assessment is due',
    Invited: 'No employees invited yet',
    Joined: 'Nobody has joined yet',
    Assessed: 'No current assessments yet',
    'Signed off': 'Nothing signed off yet',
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

    await pressButtons(page, /^No team/);
    await page.getByText('newstarter').waitFor();
    await captureScreen(page, 'rollout/no-team');
});

test('empty states', async ({ openApp, owner }) => {
    await owner.callApi(apiRoutes.createTeam, { body: { name: 'Sales' } });
    const page = await openApp(owner);
    await selectTeam(page, 'Sales');
    await pressButtons(page, 'By team');
    await page.getByText('No employees invited yet').waitFor();
    await captureScreen(page, 'rollout/by-team-empty');

    await pressButtons(page, /^Back$/, 'Invited 0');
    for (const [filter, title] of Object.entries(EMPTY_TITLES)) {
        await page.getByRole('radio', { name: `${filter} 0`, exact: true }).click();
        await page.getByText(title).waitFor();
        await captureScreen(page, `rollout/empty-${filter.toLowerCase().replace(' ', '-')}`);
    }
});

test('people', async ({ ownerPage: page }) => {
    await openTab(page, 'People');
    await page.getByRole('radio', { name: 'Not joined' }).click();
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
    const resumeRoute = await suspendRoute(page, apiRoutes.getFunnel);
    await pressButtons(page, /^Sales/, /^Back$/, /^Back$/);
    await page.getByText('Open red items').waitFor();
    await captureScreen(page, 'rollout/dashboard-loading');

    resumeRoute();
    await page.getByText("Couldn't load the rollout figures").waitFor();
    await captureScreen(page, 'rollout/dashboard-error');
});
