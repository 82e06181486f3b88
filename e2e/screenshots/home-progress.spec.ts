import { apiRoutes } from '@nookwell/contract';
import { createThreeQuestions, submitLabels } from '../support/assessment.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { openFullestHome, resolveRisks, saveDisplayName, SMALL_VIEWPORT } from '../support/home.ts';

test('home with everything resolved', async ({ owner, employee, openApp }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    await resolveRisks(employee, ['No smoke alarm', 'Screen too low']);
    const page = await openApp(employee);
    await expect(page.getByText('2 of 2 fixed')).toBeVisible();
    await captureScreen(page, 'home/resolved');
});

test('home with an expired assessment on a small phone', async ({ owner, employee, openApp, serverClock }) => {
    await createThreeQuestions(owner);
    await serverClock.runInPast({ days: 2 }, () => submitLabels(employee));
    await owner.callApi(apiRoutes.updateOrganisation, {
        body: { name: 'Example Ltd', assessmentValidityDays: 1, version: 1 },
    });
    const page = await openApp(employee);
    await expect(page.getByText('Assessment due')).toBeVisible();
    await page.context().setOffline(true);
    await captureScreen(page, 'home/expired-offline', { height: SMALL_VIEWPORT.height });
});

test('home with every banner', async ({ owner, employee, openApp }) => {
    const page = await openFullestHome({ openApp, owner, employee });
    await captureScreen(page, 'home/fullest');
    await captureScreen(page, 'home/fullest-small', { height: SMALL_VIEWPORT.height });
});

test('home with own actions and an accident report', async ({ owner, employee, openApp }) => {
    await createThreeQuestions(owner);
    const [risk] = (await submitLabels(employee)).riskItems;
    await owner.callApi(apiRoutes.assignAction, {
        params: risk,
        body: { instruction: 'Please fit one this week.', assigneeId: employee.user.id, dueDate: '2099-03-01' },
    });
    await employee.callApi(apiRoutes.createIncident, {
        body: { localId: 'trip', kind: 'near_miss', occurredAt: new Date().toISOString(), description: 'I tripped.' },
    });
    const page = await openApp(employee);
    await expect(page.getByText('Please fit one this week.')).toBeVisible();
    await captureScreen(page, 'home/own-actions', { height: 1400 });
});

test('toast', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    await pressButtons(page, 'Settings');
    await saveDisplayName(page, 'Employee 2');
    await expect(page.getByRole('status')).toBeVisible();
    await captureScreen(page, 'home/toast', { height: SMALL_VIEWPORT.height });
});

test('sign-in on a small phone', async ({ openApp }) => {
    await captureScreen(await openApp(), 'home/sign-in-small', { height: SMALL_VIEWPORT.height });
});
