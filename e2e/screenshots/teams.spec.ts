import { apiRoutes } from '@nookwell/contract';
import { openManageEntry, openPerson, selectTeam } from '../support/administration.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, getTextbox, openTab, pressButtons, pressExactButton } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { importTeams } from '../support/staff-list.ts';

function createTeams(owner, employee, createEmail) {
    return importTeams(owner, {
        [owner.email]: 'Finance',
        [employee.email]: 'Sales',
        [createEmail('Employee 2')]: 'Sales',
        [createEmail('Employee 3')]: 'Customer service and technical support, northern region',
    });
}

test('no teams', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await captureQueryStates(page, 'teams/list', apiRoutes.listTeams, async () => {
        // The Dashboard has already cached the teams.
        await page.reload();
        await openManageEntry(page, 'Teams');
    });
    await page.getByText('No teams yet').waitFor();
    await captureScreen(page, 'teams/list-empty');
});

test('team editor', async ({ openApp, owner, employee, createEmail }) => {
    await createTeams(owner, employee, createEmail);
    const page = await openApp(owner);
    await openManageEntry(page, 'Teams');
    await page.getByText('1 member · 1 invited').waitFor();
    await captureScreen(page, 'teams/list');

    await pressButtons(page, /^Sales/);
    await getTextbox(page, 'Team name').fill('finance');
    await pressExactButton(page, 'Save');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'teams/editor-name-taken');

    await pressButtons(page, 'Merge into another team');
    await captureScreen(page, 'teams/merge');
});

test("a colleague's changes to the open team", async ({ openApp, owner, employee, createEmail }) => {
    await createTeams(owner, employee, createEmail);
    const [, finance, sales] = (await owner.callApi(apiRoutes.listTeams)).items;
    const renameTeam = (team, name) => owner.callApi(apiRoutes.renameTeam, { params: team, body: { ...team, name } });
    const page = await openApp(owner);
    await openManageEntry(page, 'Teams');
    await pressButtons(page, /^Sales/, 'Merge into another team');
    await renameTeam(finance, 'Accounts');
    await page.getByRole('radio', { name: 'Finance' }).click();
    await confirmDialog(page, 'Merge');
    await page.getByRole('radio', { name: 'Accounts' }).waitFor();
    await captureScreen(page, 'teams/merge-changed');

    await page.keyboard.press('Escape');
    await getTextbox(page, 'Team name').fill('Retail');
    await renameTeam(sales, 'Trade');
    await pressExactButton(page, 'Save');
    await page.getByRole('radio', { name: /Trade/ }).click();
    await captureScreen(page, 'teams/editor-conflict');

    await owner.callApi(apiRoutes.deleteTeam, { params: sales });
    await page.getByRole('radio', { name: /Retail/ }).click();
    await pressButtons(page, /^Save/);
    await page.getByText('That team has been merged or deleted.').waitFor();
    await captureScreen(page, 'teams/list-team-gone');
});

test("a person's team", async ({ openApp, owner, employee, createEmail }) => {
    await createTeams(owner, employee, createEmail);
    const page = await openApp(owner);
    await openPerson(page, 'Employee 1');
    await page.getByRole('button', { name: 'Team Sales' }).waitFor();
    await captureScreen(page, 'teams/person');

    await pressButtons(page, 'Team Sales');
    await captureScreen(page, 'teams/person-sheet');

    await page.getByRole('searchbox', { name: 'Find or add a team' }).fill('Legal');
    await captureScreen(page, 'teams/person-new-team');

    await importTeams(owner, { [employee.email]: 'Finance' });
    await page.getByRole('searchbox', { name: 'Find or add a team' }).clear();
    await page.getByRole('radio', { name: 'No team' }).click();
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'teams/person-changed');
});

test('team filter', async ({ openApp, owner, employee, createEmail }) => {
    await createTeams(owner, employee, createEmail);
    const page = await openApp(owner);
    await openTab(page, 'People');
    await pressButtons(page, 'All teams');
    await captureScreen(page, 'teams/filter');
});

test('filtered team deleted by another administrator', async ({ openApp, owner, employee, createEmail }) => {
    await createTeams(owner, employee, createEmail);
    const { items: teams } = await owner.callApi(apiRoutes.listTeams);
    const page = await openApp(owner);
    await selectTeam(page, 'Sales');
    await page.getByText('Rollout · Sales').waitFor();
    await owner.callApi(apiRoutes.deleteTeam, { params: teams.find(({ name }) => name === 'Sales') });

    await pressButtons(page, /^Not joined/);

    await page.getByText('Showing all teams').waitFor();
    await captureScreen(page, 'teams/filter-deleted');
});
