import { openManageEntry } from './support/administration.ts';
import { answerQuestions, createThreeQuestions, MIXED_LABELS, submitLabels } from './support/assessment.ts';
import { confirmDialog, dismissAlert, openTab, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { fillUrgentRequest, sendUrgentRequest } from './support/wellbeing.ts';

test("an administrator's own request reaches only the other administrator's queue", async ({
    openApp,
    owner,
    addMember,
}) => {
    const page = await openApp(await addMember('Administrator', 'admin'));
    await openTab(page, 'My home');
    await sendUrgentRequest(page);
    await dismissAlert(page);
    await expect(page.getByRole('group', { name: 'Mental health: Sent' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Close request' })).toHaveCount(0);

    await pressExactButton(page, 'Back');
    await openTab(page, 'Support');
    const ownerPage = await openApp(owner);

    await expect(page.getByRole('heading', { name: 'No open requests' })).toBeVisible();
    await expect(ownerPage.getByText('1 urgent request is waiting')).toBeVisible();
});

test('a sole administrator is told that nobody receives their request', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openTab(page, 'My home');
    await fillUrgentRequest(page);
    await expect(page.getByText('Nobody else will receive this')).toBeVisible();
    await pressExactButton(page, 'Send request');
    await expect(page.getByRole('alertdialog')).toContainText('nobody else has received it');
});

test('a sole administrator closes their own request', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openTab(page, 'My home');
    await sendUrgentRequest(page);
    await dismissAlert(page);

    await pressExactButton(page, 'Close request');
    await confirmDialog(page, 'Close request');

    await expect(page.getByRole('group', { name: 'Mental health: Closed' })).toBeVisible();
});

test('an administrator submits their own assessment', async ({ openApp, owner }) => {
    await createThreeQuestions(owner);
    const page = await openApp(owner);
    await openTab(page, 'My home');
    await pressButtons(page, /^Start assessment/);
    await answerQuestions(page, MIXED_LABELS);
    await pressExactButton(page, 'Submit');

    await expect(page.getByRole('heading', { name: 'Risk assessment' })).toBeVisible();
});

test('a sole administrator signs off their own assessment', async ({ openApp, owner }) => {
    await createThreeQuestions(owner);
    await submitLabels(owner);
    const page = await openApp(owner);

    await openManageEntry(page, 'Reviews');
    await pressButtons(page, /^Owner/, /^Sign off$/, 'Sign off anyway');
    await pressExactButton(page.getByRole('dialog'), 'Sign off');

    await expect(page.getByText('Signed off by its author, as the only reviewer.')).toBeVisible();
    await pressExactButton(page, 'Back');
    await expect(page.getByText('Nothing to review')).toBeVisible();
});
