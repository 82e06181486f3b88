import { apiRoutes } from '@nookwell/contract';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, openTab, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { failRoute, suspendRoute } from '../support/network.ts';
import { createSupportRequest } from '../support/wellbeing.ts';

const PUSH_ALERTS_ROUTE = { method: 'GET', path: '/dev/push-alerts' };
const MESSAGE =
    "I haven't been sleeping well and I'm finding it hard to keep up. Could someone call me this afternoon?";

test('empty queue', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openTab(page, 'Support');
    await page.getByRole('heading', { name: 'No open requests' }).waitFor();
    await captureScreen(page, 'support-queue/empty');
});

test('filled queue', async ({ openApp, owner, employee, addMember, serverClock }) => {
    const secondEmployee = await addMember('Employee 2 with a very long double-barrelled name');
    await serverClock.runInPast({ hours: 2 }, () =>
        createSupportRequest(secondEmployee, { category: 'workload', urgency: 'normal' })
    );
    await serverClock.runInPast({ days: 3 }, () =>
        createSupportRequest(employee, { category: 'physical_safety', urgency: 'normal' })
    );
    await createSupportRequest(employee, { category: 'mental_health', urgency: 'urgent' });
    // Push alerts are suspended, because their banner would cover the filters.
    const page = await openApp(owner, { beforeLoad: page => suspendRoute(page, PUSH_ALERTS_ROUTE) });
    await openTab(page, 'Support');
    await page.getByRole('button', { name: 'Mental health' }).waitFor();
    await captureScreen(page, 'support-queue/open');
});

test('request', async ({ openApp, owner, employee }) => {
    await createSupportRequest(employee, { category: 'mental_health', urgency: 'urgent', message: MESSAGE });
    const page = await openApp(owner);
    await pressButtons(page, '1 urgent request is waiting');
    await page.getByText(MESSAGE).waitFor();
    await captureScreen(page, 'support-queue/request-open');

    await pressButtons(page, 'Acknowledge', 'Add a note');
    await page
        .getByRole('textbox', { name: 'Private note' })
        .fill('Called at two. We agreed on a lighter week, and to talk again on Friday.');
    await captureScreen(page, 'support-queue/note');

    await pressButtons(page, 'Save note');
    await page.getByText('Note saved').waitFor();
    await captureScreen(page, 'support-queue/request-acknowledged');

    await pressButtons(page, 'Close request');
    await confirmDialog(page, 'Close request');
    await page.getByText('Request closed').waitFor();
    await captureScreen(page, 'support-queue/request-closed');
});

test('request with an undelivered alert and a failed update', async ({ openApp, owner, employee }) => {
    const { id } = await createSupportRequest(employee);
    const request = await owner.callApi(apiRoutes.getSupportRequest, { params: { id } });
    const page = await openApp(owner);
    await page.route(`**/support/${id}`, route =>
        route.fulfill({
            headers: { 'access-control-allow-origin': '*' },
            json: { ...request, hasUndeliveredAlert: true },
        })
    );
    await failRoute(page, apiRoutes.updateSupportRequest);
    await pressButtons(page, /^Employee 1/, 'Acknowledge');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'support-queue/request-undelivered');
});

test('request query states', async ({ openApp, owner, employee }) => {
    await createSupportRequest(employee);
    const page = await openApp(owner);
    await captureQueryStates(page, 'support-queue/request', apiRoutes.getSupportRequest, () =>
        pressButtons(page, /^Employee 1/)
    );
});

test('repeated requests', async ({ openApp, owner, employee, addMember }) => {
    await Promise.all(Array.from({ length: 8 }, () => createSupportRequest(employee, { message: MESSAGE })));
    await createSupportRequest(await addMember('Employee 2'), { category: 'workload', urgency: 'normal' });
    const page = await openApp(owner, { beforeLoad: page => suspendRoute(page, PUSH_ALERTS_ROUTE) });
    await openTab(page, 'Support');
    await page.getByRole('button', { name: 'Repeated request' }).first().waitFor();
    await captureScreen(page, 'support-queue/repeated', { height: 1000 });

    await page.getByRole('button', { name: 'Repeated request' }).first().click();
    await page.getByRole('button', { name: 'Close them together' }).waitFor();
    await captureScreen(page, 'support-queue/request-repeated', { height: 1000 });
});

test("removed person's request", async ({ openApp, owner, employee }) => {
    await createSupportRequest(employee, { message: MESSAGE });
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
    const page = await openApp(owner, { beforeLoad: page => suspendRoute(page, PUSH_ALERTS_ROUTE) });
    await pressButtons(page, '1 urgent request is waiting', 'Acknowledge');
    await page.getByText('They were removed').waitFor();
    await captureScreen(page, 'support-queue/request-removed');
});
