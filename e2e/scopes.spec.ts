import { apiRoutes } from '@nookwell/contract';
import { openManageEntry, openPerson } from './support/administration.ts';
import { getTextbox, openTab, pressButtons } from './support/controls.ts';
import { listSupportRequests } from './support/conversations.ts';
import { expect, test as baseTest } from './support/fixtures.ts';
import { createRecordsOfBothScopes, setScope } from './support/scopes.ts';

const test = baseTest.extend({
    administrator: async ({ owner, employee, addMember }, use) => {
        await createRecordsOfBothScopes(owner, employee);
        await use(await addMember('Administrator 1', 'admin'));
    },

    /** Opens the app of `administrator` with the given scope. */
    openWithScope: ({ openApp, owner, administrator }, use) =>
        use(async (adminScope, options) => {
            await setScope(owner, administrator, adminScope);
            return openApp(administrator, options);
        }),
});

const getButton = (page, name) => page.getByRole('button', { name });

async function openAssessment(page) {
    await openPerson(page, 'Employee 1');
    await pressButtons(page, /\d (red|amber)/);
}

test('scope all sees both kinds of answer', async ({ openWithScope }) => {
    const page = await openWithScope('all');

    await openAssessment(page);

    await expect(page.getByText('Poor back support')).toBeVisible();
    await expect(page.getByText('Struggling to cope')).toBeVisible();
});

test('scope workstation has no support on its tabs and Dashboard', async ({ openWithScope }) => {
    const page = await openWithScope('workstation');

    await expect(getButton(page, 'Open red items 0')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveText([/Dashboard/, /People/, /Manage/, /My home/]);
    await expect(page.getByText(/urgent|Checked in|need support/i)).toHaveCount(0);
});

test('scope workstation signs off an assessment without its confidential answer', async ({ openWithScope }) => {
    const page = await openWithScope('workstation');
    await openAssessment(page);
    await expect(page.getByText('Poor back support')).toBeVisible();

    await pressButtons(page, 'Sign off');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign off' }).click();

    await expect(page.getByRole('heading', { name: 'Signed off' })).toBeVisible();
    await expect(page.getByText('Struggling to cope')).toHaveCount(0);
});

test('scope workstation has no check-ins or invites in People', async ({ openWithScope }) => {
    const page = await openWithScope('workstation');

    await openTab(page, 'People');

    await expect(getButton(page, /^Employee 1/)).not.toContainText(/check/i);
    await expect(getButton(page, 'Invite a person')).toHaveCount(0);
});

test("scope workstation has no check-ins, role or removal on a person's page", async ({ openWithScope }) => {
    const page = await openWithScope('workstation');

    await openPerson(page, 'Employee 1');

    await expect(getButton(page, 'Request reassessment')).toBeVisible();
    await expect(getButton(page, /^(Check-ins|Role|Remove)/)).toHaveCount(0);
});

test('scope wellbeing acknowledges a request', async ({ openWithScope, employee }) => {
    const page = await openWithScope('wellbeing');

    await pressButtons(page, '1 urgent request is waiting', /^Acknowledge/);

    await expect.poll(() => listSupportRequests(employee)).toMatchObject([{ status: 'acknowledged' }]);
});

test('scope wellbeing sees only the confidential answer, and cannot sign off', async ({ openWithScope }) => {
    const page = await openWithScope('wellbeing');

    await openAssessment(page);

    await expect(page.getByText('Struggling to cope')).toBeVisible();
    await expect(page.getByText('Poor back support')).toHaveCount(0);
    await expect(getButton(page, /^Sign off|PDF/)).toHaveCount(0);
});

test('scope wellbeing has no editors or exports in Manage', async ({ openWithScope }) => {
    const page = await openWithScope('wellbeing');

    await openTab(page, 'Manage');

    await expect(getButton(page, /^Check-ins/)).toBeVisible();
    await expect(getButton(page, /^(Questions|Training|Exports|Audit log)/)).toHaveCount(0);
});

test('the owner narrows a scope, which the audit log then shows', async ({ openApp, owner, administrator }) => {
    const page = await openApp(owner);
    await openPerson(page, administrator.user.displayName);

    await pressButtons(page, /^Access/);
    await page.getByRole('radio', { name: /^Wellbeing/ }).click();
    await pressButtons(page, 'Save');

    await expect(getButton(page, /^Access/)).toContainText('Wellbeing');
    await pressButtons(page, /^Back$/);
    await openManageEntry(page, 'Audit log');
    await expect(page.getByText('Administrator 1 · Wellbeing')).toBeVisible();
});

test('"Who sees what" describes a narrowed scope', async ({ openApp, owner, employee, administrator }) => {
    await setScope(owner, administrator, 'wellbeing');
    const page = await openApp(employee);

    await pressButtons(page, 'Settings', 'Who sees what');

    await expect(page.getByText('Only support requests, check-ins and confidential answers')).toBeVisible();
});

test('the owner invites an administrator with a scope', async ({ openApp, owner, createEmail }) => {
    const page = await openApp(owner);
    await openTab(page, 'People');
    await pressButtons(page, 'Invite a person');

    await getTextbox(page, 'E-mail address').fill(createEmail('Assessor'));
    await page.getByRole('radio', { name: /^Administrator Gets/ }).click();
    await page.getByRole('radio', { name: /^Workstations/ }).click();
    await pressButtons(page, 'Send invite', 'Done');

    expect((await owner.callApi(apiRoutes.listInvites)).items).toMatchObject([{ adminScope: 'workstation' }]);
});

test('a request closes when its reader is narrowed with the app open', async ({
    openWithScope,
    owner,
    administrator,
}) => {
    const page = await openWithScope('all', { beforeLoad: page => page.clock.install() });
    await pressButtons(page, '1 urgent request is waiting');
    await expect(page.getByText('Please call me')).toBeVisible();

    await setScope(owner, administrator, 'workstation');
    await page.clock.fastForward(30_000);

    await expect(page.getByText('Your access is now: Workstations')).toBeVisible();
    await expect(getButton(page, 'Open red items 0')).toBeVisible();
    await expect(page.getByText('Please call me')).toHaveCount(0);
    await expect(page.getByRole('tab', { name: /Support/ })).toHaveCount(0);
});

test("a change of scope leaves the administrator's own support form open", async ({
    openWithScope,
    owner,
    administrator,
}) => {
    const page = await openWithScope('all', { beforeLoad: page => page.clock.install() });
    await openTab(page, 'My home');
    await pressButtons(page, /^I need support/);
    await getTextbox(page, 'Tell us more (optional)').fill('Half written');

    await setScope(owner, administrator, 'wellbeing');
    await page.clock.fastForward(30_000);

    await expect(page.getByText('Your access is now: Wellbeing')).toBeVisible();
    await expect(getTextbox(page, 'Tell us more (optional)')).toHaveValue('Half written');
});
