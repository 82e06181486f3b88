import { apiRoutes } from '@nookwell/contract';
import { createThreeQuestions, submitLabels } from '../support/assessment.ts';
import { expect, test, waitForApp } from '../support/fixtures.ts';

test('Home shows "Assessment due" once the submission is older than the validity', async ({
    openApp,
    owner,
    employee,
    serverClock,
}) => {
    await createThreeQuestions(owner);
    await serverClock.runInPast({ days: 2 }, () => submitLabels(employee));
    const page = await openApp(employee);
    const workplaceButton = page.getByRole('button', { name: /^Your workplace/ });
    await expect(workplaceButton).toContainText('High risk');
    await expect(workplaceButton).not.toContainText('Assessment due');

    await owner.callApi(apiRoutes.updateOrganisation, {
        body: { name: 'Example Ltd', assessmentValidityDays: 1, version: 1 },
    });
    await page.reload();
    await waitForApp(page);

    await expect(workplaceButton).toContainText('Assessment due');
});
