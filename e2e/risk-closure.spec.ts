import { readFile } from 'node:fs/promises';
import { apiRoutes } from '@nookwell/contract';
import { extractText } from 'unpdf';
import { openManageEntry } from './support/administration.ts';
import { createThreeQuestions, submitLabels } from './support/assessment.ts';
import { pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

async function submitRedRisk({ owner, employee }) {
    await createThreeQuestions(owner);
    const { riskItems } = await submitLabels(employee);
    return { id: riskItems.find(({ colour }) => colour === 'red').id };
}

async function submitSheet(page, label, text, buttonName) {
    const sheet = page.getByRole('dialog');
    await sheet.getByLabel(label).fill(text);
    await pressExactButton(sheet, buttonName);
    await expect(sheet).toBeHidden();
}

function waitForStatus(member, params, status) {
    return expect.poll(async () => (await member.callApi(apiRoutes.getRiskRecord, { params })).status).toBe(status);
}

async function openUncheckedRisk(openApp, owner) {
    const page = await openApp(owner);
    await pressButtons(page, /^Fixes to check 1/, /^No smoke alarm/);
    return page;
}

test("a red risk goes through an administrator's action, a fix, a reopening and a confirmation to the summary PDF", async ({
    openApp,
    owner,
    employee,
}) => {
    const params = await submitRedRisk({ owner, employee });

    const assigningPage = await openApp(owner);
    await pressButtons(assigningPage, /^Open red items/, /^No smoke alarm/, 'Add an action');
    await submitSheet(assigningPage, 'What needs doing?', 'Fit an alarm this week', 'Add');

    const employeePage = await openApp(employee);
    await expect(employeePage.getByText('Fit an alarm this week')).toBeVisible();
    await employeePage.context().setOffline(true);
    await pressButtons(employeePage, 'Mark as done: No smoke alarm');
    await submitSheet(employeePage, 'What was done?', 'Fitted one downstairs', 'Save');
    await expect(employeePage.getByText('For you to do')).toBeHidden();
    await employeePage.context().setOffline(false);
    await waitForStatus(employee, params, 'resolved');

    const reopeningPage = await openUncheckedRisk(openApp, owner);
    await pressExactButton(reopeningPage, 'Reopen');
    await submitSheet(reopeningPage, 'What is still needed?', 'Upstairs needs one too', 'Reopen');

    await employeePage.reload();
    await pressButtons(employeePage, /^Reopened: No smoke alarm/, 'Mark as resolved: No smoke alarm');
    await submitSheet(employeePage, 'What did you change?', 'Both floors now', 'Save');
    await waitForStatus(employee, params, 'resolved');

    const ownerPage = await openUncheckedRisk(openApp, owner);
    await pressButtons(ownerPage, 'Confirm the fix');
    await expect(ownerPage.getByText('Confirmed', { exact: true })).toBeVisible();
    const { timeline } = await owner.callApi(apiRoutes.getRiskRecord, { params });
    expect(timeline.map(({ type }) => type)).toEqual([
        'found',
        'assigned',
        'action_completed',
        'resolved',
        'reopened',
        'resolved',
        'confirmed',
    ]);
    await pressButtons(ownerPage, /^Back$/);
    await expect(ownerPage.getByText('Nothing to check')).toBeVisible();

    await pressButtons(ownerPage, /^Back$/);
    await openManageEntry(ownerPage, 'Exports');
    const downloadPromise = ownerPage.waitForEvent('download');
    await pressButtons(ownerPage, 'Export Compliance summary');
    const bytes = await readFile(await (await downloadPromise).path());
    const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
    // The employee's amber risk is still open.
    expect(text.replace(/\s+/g, ' ')).toMatch(
        /Risks found 2 Risks closed 1 .*Actions completed 1 Actions open today 0/
    );
});

test('a resolution queued on a second phone does not undo a later reopening', async ({ openApp, owner, employee }) => {
    const params = await submitRedRisk({ owner, employee });
    const page = await openApp(employee);
    await pressButtons(page, /^Next: No smoke alarm/);
    await page.context().setOffline(true);
    await pressButtons(page, 'Mark as resolved: No smoke alarm');
    await submitSheet(page, 'What did you change?', 'Fitted one', 'Save');
    const { resolvedAt } = await employee.callApi(apiRoutes.updateRiskItem, { params, body: { status: 'resolved' } });
    await owner.callApi(apiRoutes.reopenRisk, { params, body: { resolvedAt, comment: 'Upstairs needs one too' } });

    await page.context().setOffline(false);

    await expect(page.getByText('Reopened by an administrator')).toBeVisible();
    await waitForStatus(employee, params, 'open');
});

test('a confirmation after a reopening elsewhere says that the risk has changed', async ({
    openApp,
    owner,
    employee,
}) => {
    const params = await submitRedRisk({ owner, employee });
    const { resolvedAt } = await employee.callApi(apiRoutes.updateRiskItem, { params, body: { status: 'resolved' } });
    const page = await openUncheckedRisk(openApp, owner);
    await page.getByText('Awaiting a check').waitFor();
    await owner.callApi(apiRoutes.reopenRisk, { params, body: { resolvedAt, comment: 'Upstairs needs one too' } });

    await pressButtons(page, 'Confirm the fix');

    await expect(page.getByText('Upstairs needs one too')).toBeVisible();
    await expect(page.getByText('Someone has changed this risk')).toBeVisible();
});
