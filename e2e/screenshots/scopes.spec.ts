import { openPerson } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { createRecordsOfBothScopes, setScope } from '../support/scopes.ts';

for (const adminScope of ['wellbeing', 'workstation']) {
    test(`scope ${adminScope}`, async ({ openApp, owner, employee, addMember }) => {
        await createRecordsOfBothScopes(owner, employee);
        const administrator = await addMember('Administrator 1', 'admin');
        await setScope(owner, administrator, adminScope);
        const page = await openApp(administrator);
        await page.getByText('Open red items').waitFor();
        await captureScreen(page, `scopes/${adminScope}-dashboard`, { height: 1000 });

        await openTab(page, 'Manage');
        await captureScreen(page, `scopes/${adminScope}-manage`);

        await openPerson(page, 'Employee 1');
        await page.getByRole('button', { name: /\d (red|amber)/ }).waitFor();
        await captureScreen(page, `scopes/${adminScope}-person`);

        await pressButtons(page, /\d (red|amber)/);
        await page.getByText(/Poor back support|Struggling to cope/).waitFor();
        await captureScreen(page, `scopes/${adminScope}-assessment`);
    });
}

test('setting a scope', async ({ openApp, owner, addMember }) => {
    await addMember('Administrator 1', 'admin');
    const page = await openApp(owner);
    await openPerson(page, 'Administrator 1');
    await pressButtons(page, /^Access/);
    await page.getByRole('radio', { name: /^Workstations/ }).click();
    await captureScreen(page, 'scopes/change');

    await pressButtons(page, 'Save');
    await page.getByText('Access changed').waitFor();
    await captureScreen(page, 'scopes/administrator', { height: 1000 });
});

test('promoting with a scope', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await openPerson(page, employee.user.displayName);
    await pressButtons(page, /^Role/);
    await page.getByRole('radio', { name: /^Administrator Gets/ }).click();
    await page.getByRole('radio', { name: /^Wellbeing/ }).click();
    await captureScreen(page, 'scopes/promotion');
});

test('who sees what', async ({ openApp, owner, employee, addMember }) => {
    await setScope(owner, await addMember('Administrator 1', 'admin'), 'wellbeing');
    await setScope(owner, await addMember('Administrator 2', 'admin'), 'workstation');
    const page = await openApp(employee);
    await pressButtons(page, 'Settings', 'Who sees what');
    await page.getByText('Assessments, check-ins, support requests, training and accidents').waitFor();
    await captureScreen(page, 'scopes/who-sees-what', { height: 1400 });
});
