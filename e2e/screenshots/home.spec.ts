import { apiRoutes } from '@nookwell/contract';
import { captureScreen } from '../support/capture-screen.ts';
import { dismissAlert } from '../support/controls.ts';
import { expect, test, waitForApp } from '../support/fixtures.ts';
import { failRoute, suspendRoute } from '../support/network.ts';
import { submitCheckIn, createSupportRequest, sendUrgentRequest, setSchedule } from '../support/wellbeing.ts';

async function setNotificationPermission(page, permission) {
    await page.evaluate(value => window.nookwellPreview.setNotificationPermission(value), permission);
    await page.reload();
    await waitForApp(page);
}

test('home with history', async ({ seededOrganisation, openApp }) => {
    const page = await openApp(seededOrganisation.employees[0]);
    await expect(page.getByRole('button', { name: /^Your workplace/ })).toBeVisible();
    await captureScreen(page, 'home/filled');
    await captureScreen(page, 'home/filled-small', { height: 667 });
});

test('home while loading', async ({ employee, openApp }) => {
    const page = await openApp(employee, {
        async beforeLoad(page) {
            await suspendRoute(page, apiRoutes.listCheckIns);
            await suspendRoute(page, apiRoutes.getAssessmentState);
        },
    });
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    await captureScreen(page, 'home/loading');
});

test('home that did not load', async ({ employee, openApp }) => {
    const page = await openApp(employee, {
        async beforeLoad(page) {
            await failRoute(page, apiRoutes.listCheckIns);
            await failRoute(page, apiRoutes.getAssessmentState);
        },
    });
    await expect(page.getByText("That didn't load")).toHaveCount(2);
    await captureScreen(page, 'home/error');
});

test('home with a due prompt, a due assessment and an open request', async ({ owner, employee, openApp }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    await setSchedule(owner, { time: '00:00' });
    await createSupportRequest(employee);
    const page = await openApp(employee);
    await expect(page.getByRole('button', { name: /check-in is waiting/ })).toBeVisible();
    await captureScreen(page, 'home/due', { height: 1000 });
});

test('home without the notification permission', async ({ owner, employee, openApp }) => {
    await setSchedule(owner);
    await employee.callApi(apiRoutes.createCheckIn, { body: { localId: 'today', mood: 4, source: 'manual' } });
    const page = await openApp(employee);
    await setNotificationPermission(page, 'undetermined');
    await expect(page.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
    await captureScreen(page, 'home/permission-request');

    await setNotificationPermission(page, 'denied');
    await expect(page.getByRole('button', { name: /^Next check-in/ })).toBeVisible();
    await captureScreen(page, 'home/permission-denied');
});

test('home of an administrator', async ({ owner, employee, openApp }) => {
    await createSupportRequest(employee);
    const page = await openApp(owner);
    await page.getByRole('tab', { name: 'My home' }).click();
    await expect(page.getByRole('button', { name: /^Your workplace/ })).toBeVisible();
    await captureScreen(page, 'home/administrator', { height: 1200 });
});

test('home and outbox with unsent items', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    await expect(page.getByRole('button', { name: /^Your workplace/ })).toBeVisible();
    await page.context().setOffline(true);
    await submitCheckIn(page, 'Good');
    await sendUrgentRequest(page);
    await dismissAlert(page);
    await page.getByRole('button', { name: 'Back' }).click();
    await captureScreen(page, 'home/offline', { height: 1000 });

    await page.getByRole('button', { name: '2 items are queued' }).click();
    await captureScreen(page, 'home/outbox-queued');

    await failRoute(page, apiRoutes.createSupportRequest, 409, 'data_deleted');
    await page.context().setOffline(false);
    await expect(page.getByRole('button', { name: 'Edit and resend' })).toBeVisible();
    await captureScreen(page, 'home/outbox-rejected');

    await page.getByRole('button', { name: 'Discard' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();
    await expect(page.getByRole('heading', { name: 'Everything is sent' })).toBeVisible();
    await captureScreen(page, 'home/outbox-empty');
});

test('session that cannot be opened', async ({ employee, openApp }) => {
    const page = await openApp(employee, { beforeLoad: page => failRoute(page, apiRoutes.getMe) });
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(page, 'home/session-unavailable');
});
