import { apiRoutes } from '@nookwell/contract';
import { createThreeQuestions, getRiskCard, openRiskAssessment, submitLabels } from '../support/assessment.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

test('a resolved red item shows as resolved, and People keeps the assessment level', async ({
    openApp,
    owner,
    employee,
}) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee);

    await openRiskAssessment(page);
    await pressButtons(page, 'Mark as resolved: No smoke alarm');
    await page.getByLabel('What did you change?').fill('Fitted two alarms');
    await pressButtons(page, 'Save');

    await expect(getRiskCard(page, 'No smoke alarm')).toContainText(/Resolved.*Fitted two alarms/);
    await expect
        .poll(async () => (await employee.callApi(apiRoutes.listRiskItems)).items)
        .toContainEqual(expect.objectContaining({ status: 'resolved', resolvedNote: 'Fitted two alarms' }));

    const ownerPage = await openApp(owner);
    await openTab(ownerPage, 'People');
    await expect(ownerPage.getByRole('button', { name: /^Employee 1/ })).toContainText('High');
});
