import { readFile } from 'node:fs/promises';
import { openManageEntry } from './support/administration.ts';
import { createSmokeAlarmQuestion, submitRedAssessment } from './support/assessment.ts';
import { pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createCheckIn } from './support/wellbeing.ts';

test('opens the check-in review from the dashboard, flagged check-ins first', async ({
    openApp,
    owner,
    employee,
    addMember,
}) => {
    await createCheckIn(await addMember('Employee 2'), { mood: 1 });
    await createCheckIn(employee, { mood: 5 });
    await addMember('Employee 3');
    const page = await openApp(owner);

    await pressButtons(page, 'Checked in today 67% 2 of 3', 'Show names');

    await expect(page.getByRole('button', { name: /^Employee/ })).toHaveText([/Employee 2/, /Employee 1/]);
});

test('lists the employees who have not checked in', async ({ openApp, owner, employee, addMember }) => {
    await createCheckIn(employee);
    await addMember('Employee 2');
    const page = await openApp(owner);
    await pressButtons(page, 'Checked in today');

    await page.getByRole('radio', { name: 'Not checked in' }).click();

    await expect(page.getByRole('button', { name: /^Employee/ })).toHaveText([/Employee 2/]);
});

test('opens the people who are due from the assessment share', async ({ openApp, owner, employee, addMember }) => {
    await submitRedAssessment(employee, await createSmokeAlarmQuestion(owner));
    await addMember('Employee 2');
    const page = await openApp(owner);

    await pressButtons(page, 'Assessment current 50% 1 of 2');

    await expect(page.getByRole('button', { name: /^Employee/ })).toHaveText([/Employee 2/]);
});

test('opens an assessment from the red count', async ({ openApp, owner, employee }) => {
    await submitRedAssessment(employee, await createSmokeAlarmQuestion(owner));
    const page = await openApp(owner);

    await pressButtons(page, 'Open red items 1', 'No working smoke alarm', /Open the assessment/);

    await expect(page.getByRole('button', { name: 'Sign off' })).toBeVisible();
});

test('withholds the average mood of one person', async ({ openApp, owner, employee }) => {
    await createCheckIn(employee);
    const page = await openApp(owner);

    await pressButtons(page, 'Insights');

    await expect(page.getByText('Withheld', { exact: true })).toBeVisible();
});

test('exports the risks', async ({ openApp, owner, employee }) => {
    await submitRedAssessment(employee, await createSmokeAlarmQuestion(owner));
    const page = await openApp(owner);
    await openManageEntry(page, 'Exports');

    const download = page.waitForEvent('download');
    await page.getByRole('radio', { name: 'CSV' }).click();
    await pressButtons(page, 'Export Risks');

    expect(await readFile(await (await download).path(), 'utf8')).toContain('No working smoke alarm');
});

test('shows an export in the audit log', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Exports');
    const download = page.waitForEvent('download');
    await pressButtons(page, 'Export Risks');
    await download;

    await pressButtons(page, 'Back', 'Audit log');

    await expect(page.getByText('Risks exported')).toBeVisible();
});
