import { apiRoutes } from '@nookwell/contract';
import { openPerson, selectTeam } from './support/administration.ts';
import { confirmDialog, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createReviewQueue } from './support/reviews.ts';
import { setScope } from './support/scopes.ts';

test("opens exactly a team's people from its figure", async ({ openApp, owner, addMember }) => {
    await createReviewQueue(owner, addMember);
    const page = await openApp(owner);

    await selectTeam(page, 'Finance');
    await pressButtons(page, 'Awaiting sign-off 2');

    await expect(page.getByRole('button', { name: /^Employee/ })).toHaveText([/Employee 2/, /Employee 3/]);
});

test("shows another team's urgent request under a team filter", async ({ openApp, owner, addMember }) => {
    const [salesEmployee] = await createReviewQueue(owner, addMember);
    const body = { localId: 'urgent', category: 'other', urgency: 'urgent' };
    await salesEmployee.callApi(apiRoutes.createSupportRequest, { body });
    const page = await openApp(owner);

    await selectTeam(page, 'Finance');

    await expect(page.getByRole('button', { name: /^Checked in today Withheld/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^1 urgent request is waiting/ })).toBeVisible();
});

test('asks about an open red risk, then opens the next assessment', async ({ openApp, owner, addMember }) => {
    await createReviewQueue(owner, addMember);
    const page = await openApp(owner);
    await pressButtons(page, 'Awaiting sign-off 3', /^Employee 1/, /^Sign off$/);
    await expect(page.getByRole('alertdialog')).toContainText('No working smoke alarm');

    await confirmDialog(page, 'Sign off anyway');
    await pressExactButton(page.getByRole('dialog'), 'Sign off');

    await expect(page.getByRole('button', { name: 'Employee 2 Awaiting sign-off' })).toBeVisible();
});

test('signs off all low risk with scope workstation', async ({ openApp, owner, addMember }) => {
    await createReviewQueue(owner, addMember);
    const administrator = await addMember('Administrator', 'admin');
    await setScope(owner, administrator, 'workstation');
    const page = await openApp(administrator);

    await pressButtons(page, 'Awaiting sign-off 3', 'Sign off all low risk');
    await confirmDialog(page, 'Sign off');

    await expect(page.getByText('2 assessments signed off').first()).toBeVisible();
    await expect(page.getByRole('button', { name: /^Employee/ })).toHaveText([/Employee 1/]);
});

test("makes the assessment due on the person's review date", async ({ openApp, owner, addMember }) => {
    const [employee] = await createReviewQueue(owner, addMember);
    const ownerPage = await openApp(owner);
    await openPerson(ownerPage, 'Employee 1');
    await pressButtons(ownerPage, 'Review date Not set', /^Save$/);
    await ownerPage.getByText('Review date saved').first().waitFor();

    const page = await openApp(employee);
    await page.getByRole('tab', { name: 'My Workplace' }).waitFor();
    await page.clock.setFixedTime(Date.now() + 30 * 24 * 60 * 60 * 1000);
    await page.getByRole('tab', { name: 'My Workplace' }).click();

    await expect(page.getByRole('button', { name: /^Assessment due/ }).last()).toBeVisible();
});
