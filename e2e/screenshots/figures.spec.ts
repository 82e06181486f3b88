import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from '../support/administration.ts';
import { createThreeQuestions, submitLabels } from '../support/assessment.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';

/** The employee asked for equipment and then reassessed without a risk. The owner has completed the action. */
async function completeEarlierAction(owner, employee) {
    await createThreeQuestions(owner);
    const [{ id }] = (await submitLabels(employee)).riskItems;
    const action = await employee.callApi(apiRoutes.requestAction, { params: { id }, body: { kind: 'equipment' } });
    await submitLabels(employee, ['At eye level', 'On every floor', 'Not really']);
    await owner.callApi(apiRoutes.updateAction, {
        params: { id: action.id },
        body: {
            assigneeId: owner.user.id,
            dueDate: null,
            isCompleted: true,
            completionNote: 'Two alarms are in the post.',
            version: action.version,
        },
    });
}

test('the lists behind figures', async ({ openApp, seededOrganisation }) => {
    const page = await openApp(seededOrganisation.owner);
    await pressButtons(page, 'Assessment current');
    await page.getByRole('button', { name: 'Remind all' }).waitFor();
    await captureScreen(page, 'figures/assessments');

    await pressButtons(page, /^Back$/, 'Insights');
    await page.getByText('Most common risks').waitFor();
    await captureScreen(page, 'figures/insights');
    await page
        .getByRole('button', { name: /\d+ people · / })
        .first()
        .click();
    await page
        .getByRole('button', { name: /Employee \d+/ })
        .first()
        .waitFor();
    await captureScreen(page, 'figures/common-risk');
});

test('a completed earlier action', async ({ openApp, owner, employee }) => {
    await completeEarlierAction(owner, employee);
    const page = await openApp(employee);
    await openTab(page, 'My Workplace');
    await page.getByRole('button', { name: /^Equipment request/ }).waitFor();
    await captureScreen(page, 'figures/completed-earlier-action', { height: 1000 });
});

test("a removed person's completed action", async ({ openApp, owner, employee }) => {
    await completeEarlierAction(owner, employee);
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
    const page = await openApp(owner);
    await openManageEntry(page, 'Actions');
    await page.getByRole('radio', { name: 'Completed' }).click();
    await page.getByText('(removed)').waitFor();
    await captureScreen(page, 'figures/removed-person-action');
});
