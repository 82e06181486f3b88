import { apiRoutes } from '@nookwell/contract';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRoute } from '../support/network.ts';
import { submitCheckIn } from '../support/wellbeing.ts';

const openHistory = page => page.getByRole('button', { name: /^Your week/ }).click();

test('check-in form and confirmation', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    await page.getByRole('button', { name: /^Check-In/ }).click();
    await captureScreen(page, 'check-in/form-empty');

    const noteField = page.getByRole('textbox', { name: 'Add a note (optional)' });
    await noteField.fill('A long day of calls. '.repeat(25));
    await page.getByRole('button', { name: 'Check in', exact: true }).click();
    await expect(page.getByText('Choose the face that fits best.')).toBeVisible();
    await captureScreen(page, 'check-in/form-invalid', { height: 1000 });

    await noteField.fill('Slept well, and the new chair helps.');
    await page.getByRole('radio', { name: 'Good' }).click();
    await page.getByRole('radio', { name: 'Yes' }).click();
    await captureScreen(page, 'check-in/form-filled');

    await page.getByRole('button', { name: 'Check in', exact: true }).click();
    await expect(page.getByText('Sent', { exact: true })).toBeVisible();
    await captureScreen(page, 'check-in/sent');
});

test('low mood without a connection', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    await page.context().setOffline(true);
    await submitCheckIn(page, 'Low');
    await expect(page.getByText('Queued', { exact: true })).toBeVisible();
    await captureScreen(page, 'check-in/queued-flagged');
});

test('rejected check-in', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    await failRoute(page, apiRoutes.createCheckIn, 400, 'invalid_request');
    await submitCheckIn(page, 'Okay');
    await expect(page.getByRole('heading', { name: 'Check-in not sent' })).toBeVisible();
    await captureScreen(page, 'check-in/rejected');
});

test('history', async ({ seededOrganisation, openApp }) => {
    const page = await openApp(seededOrganisation.employees[0]);
    await openHistory(page);
    await expect(page.getByRole('heading', { name: 'Mood, last 14 days' })).toBeVisible();
    await captureScreen(page, 'check-in/history');
});

test('empty history', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    await openHistory(page);
    await expect(page.getByRole('heading', { name: 'No check-ins yet' })).toBeVisible();
    await captureScreen(page, 'check-in/history-empty');
});

test('history query states', async ({ employee, openApp }) => {
    const page = await openApp(employee, { beforeLoad: page => failRoute(page, apiRoutes.listCheckIns) });
    await page.getByRole('button', { name: /^Your week/ }).waitFor();
    await captureQueryStates(page, 'check-in/history', apiRoutes.listCheckIns, () => openHistory(page));
});
