import { apiRoutes } from '@nookwell/contract';
import { createThreeQuestions, submitLabels } from '../support/assessment.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { resolveRisks, saveDisplayName, SMALL_VIEWPORT } from '../support/home.ts';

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

test('my workplace with a fixed item', async ({ seededOrganisation, openApp }) => {
    const page = await openApp(seededOrganisation.employees[0]);
    await openTab(page, 'My Workplace');
    await expect(page.getByText('Improve soon')).toBeVisible();
    await captureScreen(page, 'home/workplace', { height: 1100 });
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
