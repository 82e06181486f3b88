import { apiRoutes } from '@nookwell/contract';
import { createGuide, createThreeQuestions, submitLabels } from './support/assessment.ts';
import { openTab } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const STALE_AGE_MS = 11_000;
const FAKE_CLOCK_OPTIONS = { beforeLoad: page => page.clock.install() };

/** Leaves the open tab for `otherTabName`, and returns once its data is stale. */
async function returnToTab(page, tabName, otherTabName = 'Home') {
    await openTab(page, otherTabName);
    await page.clock.fastForward(STALE_AGE_MS);
    await openTab(page, tabName);
}

test('Information shows a page that was added since the last visit', async ({ openApp, owner, employee }) => {
    const page = await openApp(employee, FAKE_CLOCK_OPTIONS);
    await openTab(page, 'Information');
    await expect(page.getByText('No information yet')).toBeVisible();
    await owner.callApi(apiRoutes.createInfoPage, { body: { title: 'Expenses', markdown: 'Text' } });

    await returnToTab(page, 'Information');

    await expect(page.getByRole('button', { name: /^Expenses/ })).toBeVisible();
});

test('Training shows a guide that was added since the last visit', async ({ openApp, owner, employee }) => {
    const page = await openApp(employee, FAKE_CLOCK_OPTIONS);
    await openTab(page, 'Training');
    await expect(page.getByText('No training yet')).toBeVisible();
    const { title } = await createGuide(owner);

    await returnToTab(page, 'Training');

    await expect(page.getByRole('button', { name: title })).toBeVisible();
});

test('My Workplace shows a reassessment that was requested since the last visit', async ({
    openApp,
    owner,
    employee,
}) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee, FAKE_CLOCK_OPTIONS);
    await openTab(page, 'My Workplace');
    await expect(page.getByText('No smoke alarm', { exact: true })).toBeVisible();
    await owner.callApi(apiRoutes.requestReassessment, { params: employee.user });

    await returnToTab(page, 'My Workplace', 'Information');

    await expect(page.getByText('Your employer has asked for a new one.')).toBeVisible();
});

test('a promoted employee gets the dashboard on returning to Home', async ({ openApp, owner, employee }) => {
    const page = await openApp(employee);
    await openTab(page, 'Training');
    await owner.callApi(apiRoutes.changeRole, { params: employee.user, body: { role: 'admin' } });

    await openTab(page, 'Home');

    await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});
