import { apiRoutes } from '@nookwell/contract';
import { answerQuestions, createThreeQuestions, MIXED_LABELS } from '../support/assessment.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

test('an amber, a red and a green answer give a red result with two risk items, red first', async ({
    openApp,
    owner,
    employee,
}) => {
    await createThreeQuestions(owner);
    const page = await openApp(employee);

    await pressButtons(page, /^Start assessment/);
    await answerQuestions(page, MIXED_LABELS);
    await page.getByRole('button', { name: 'Submit', exact: true }).click();

    await expect(page.getByRole('heading', { name: 'Risk assessment' })).toBeVisible();
    await expect(page.getByText('High risk').filter({ visible: true })).toBeVisible();
    await expect(page.getByRole('group')).toHaveText([/No smoke alarm/, /Screen too low/]);
    expect((await employee.callApi(apiRoutes.listRiskItems)).items).toHaveLength(2);

    await pressButtons(page, 'Back');
    await openTab(page, 'My Workplace');
    const titles = ['No smoke alarm', 'Screen too low', 'Chair supports your back'];
    await expect(page.getByText(new RegExp(`^(${titles.join('|')})$`))).toHaveText(titles);
});
