import { apiRoutes } from '@nookwell/contract';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { pressButtons, pressExactButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { SMALL_VIEWPORT } from '../support/home.ts';
import { failRoute } from '../support/network.ts';
import { createPastCheckIns } from '../support/signals.ts';
import { submitCheckIn } from '../support/wellbeing.ts';

const openHistory = page => page.getByRole('button', { name: /^Your week/ }).click();

/** Drops the timers of 2.5 s, one of which would close the confirmation during its capture. */
function preventAutoClose(page) {
    return page.evaluate(() => {
        const { setTimeout } = window;
        window.setTimeout = (callback, delayMs, ...rest) =>
            delayMs === 2500 ? 0 : setTimeout(callback, delayMs, ...rest);
    });
}

test('check-in form and confirmation', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    await preventAutoClose(page);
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
    await captureScreen(page, 'check-in/form-small', { height: SMALL_VIEWPORT.height });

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
    await captureScreen(page, 'check-in/queued-flagged-small', { height: SMALL_VIEWPORT.height });
});

test('not working safely', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    await pressButtons(page, 'Mood: Okay');
    await page.getByRole('radio', { name: 'No', exact: true }).click();
    await pressExactButton(page, 'Check in');
    await expect(page.getByText('Sent', { exact: true })).toBeVisible();
    await captureScreen(page, 'check-in/sent-not-safe');
});

test('history after low days', async ({ employee, openApp }) => {
    await createPastCheckIns(employee, [
        [5, 3],
        [3, 2],
        [2, 1],
        [0, 2, 'I have not slept properly for a week.'],
    ]);
    const page = await openApp(employee);
    await openHistory(page);
    await page.getByRole('heading', { name: "You've had some hard days" }).waitFor();
    await captureScreen(page, 'check-in/history-low-week', { height: 1000 });

    await pressButtons(page, 'with a note');
    await page.getByText('I have not slept').waitFor();
    await captureScreen(page, 'check-in/history-day');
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
    await pressButtons(page, 'Previous month');
    await expect(page.getByRole('heading', { name: 'Mood over the month' })).toBeVisible();
    await captureScreen(page, 'check-in/history');
});

test('history with a queued check-in, after a failed load', async ({ employee, openApp }) => {
    const page = await openApp(employee, { beforeLoad: page => failRoute(page, apiRoutes.listCheckIns) });
    await failRoute(page, apiRoutes.createCheckIn);
    await submitCheckIn(page, 'Good');
    await openHistory(page);
    await expect(page.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();
    await captureScreen(page, 'check-in/history-queued');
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
