import { apiRoutes } from '@nookwell/contract';
import { openManageEntry, openPerson } from './support/administration.ts';
import { confirmDialog, getTextbox, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test as baseTest } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';
import { importTeams } from './support/staff-list.ts';

const test = baseTest.extend({
    /** The owner is in Finance, and the employee in Sales. */
    teams: [
        async ({ owner, employee }, use) => {
            await importTeams(owner, { [owner.email]: 'Finance', [employee.email]: 'Sales' });
            const [finance, sales] = (await owner.callApi(apiRoutes.listTeams)).items;
            await use({ finance, sales });
        },
        { auto: true },
    ],
});

async function openSalesTeam(page) {
    await openManageEntry(page, 'Teams');
    await pressButtons(page, /^Sales/);
}

async function mergeIntoFinance(page) {
    await pressButtons(page, 'Merge into another team');
    await page.getByRole('radio', { name: 'Finance' }).click();
    await confirmDialog(page, 'Merge');
}

test('renames a team', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openSalesTeam(page);

    await getTextbox(page, 'Team name').fill('Retail');
    await pressExactButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'Retail 1 member' })).toBeVisible();
});

test("shows both names when another administrator's rename came first", async ({ openApp, owner, teams }) => {
    const page = await openApp(owner);
    await openSalesTeam(page);
    await getTextbox(page, 'Team name').fill('Retail');
    await owner.callApi(apiRoutes.renameTeam, { params: teams.sales, body: { name: 'Trade', version: 1 } });

    await pressExactButton(page, 'Save');

    await expect(page.getByRole('radio', { name: /Retail|Trade/ })).toHaveCount(2);
});

test('merges two teams', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openSalesTeam(page);

    await mergeIntoFinance(page);

    await expect(page.getByRole('button', { name: 'Finance 2 members' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Sales/ })).toHaveCount(0);
});

test('shows the result of a merge whose response was lost', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openSalesTeam(page);
    await dropNextResponse(page, apiRoutes.mergeTeam);

    await mergeIntoFinance(page);

    await expect(page.getByText('That team has been merged or deleted.')).toBeVisible();
});

test('puts a person in a new team from their page', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openPerson(page, 'Employee 1');
    await pressButtons(page, 'Team Sales');

    await page.getByRole('searchbox', { name: 'Find or add a team' }).fill('Legal');
    await pressButtons(page, 'Add the team “Legal”');

    await expect(page.getByRole('button', { name: 'Team Legal' })).toBeVisible();
});

test("does not overwrite another administrator's change of a person's team", async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await openPerson(page, 'Employee 1');
    await pressButtons(page, 'Team Sales');
    await importTeams(owner, { [employee.email]: 'Finance' });

    await page.getByRole('radio', { name: 'No team' }).click();

    await expect(page.getByRole('alert')).toContainText('This has just been changed');
    await expect(page.getByRole('radio', { name: 'Finance' })).toBeChecked();
});

test('closes the team sheet of a person who has been removed meanwhile', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await openPerson(page, 'Employee 1');
    await pressButtons(page, 'Team Sales');
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });

    await page.getByRole('radio', { name: 'Finance' }).click();

    await expect(page.getByRole('dialog')).toBeHidden();
});
