import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from './support/administration.ts';
import { createSmokeAlarmQuestion, submitRedAssessment } from './support/assessment.ts';
import { openTab, pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

test('opens the assessment share without administrators or an old search', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await openTab(page, 'People');
    await page.getByRole('searchbox').fill('nobody');
    await page.getByText('Nobody found').waitFor();
    await openTab(page, 'Dashboard');

    await pressButtons(page, 'Assessment current 0% 0 of 1');

    await expect(page.getByRole('button', { name: /Never assessed/ })).toHaveText([
        new RegExp(employee.user.displayName),
    ]);
});

test('clears an old search when a link opens People', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    for (const search of ['nobody', 'nobody else']) {
        await openTab(page, 'People');
        await page.getByRole('searchbox').fill(search);
        await openManageEntry(page, 'Exports');

        await pressButtons(page, "One person's assessment");

        await expect(page.getByRole('searchbox')).toHaveValue('');
    }
});

test('shows an open request for help on the risk after a reassessment', async ({ openApp, owner, employee }) => {
    const question = await createSmokeAlarmQuestion(owner);
    const [{ id }] = (await submitRedAssessment(employee, question)).riskItems;
    await employee.callApi(apiRoutes.requestAction, { params: { id }, body: { kind: 'equipment' } });
    await submitRedAssessment(employee, question);
    const page = await openApp(employee);
    await openTab(page, 'My Workplace');

    await pressButtons(page, 'No working smoke alarm');

    await expect(page.getByText('Equipment request')).toBeVisible();
    await expect(page.getByRole('button', { name: 'I need help with this' })).toBeHidden();
});
