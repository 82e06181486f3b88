import { apiRoutes } from '@nookwell/contract';
import { createGuide } from '../support/assessment.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, dismissAlert, openTab, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { failRoute } from '../support/network.ts';
import { sendUrgentRequest } from '../support/wellbeing.ts';

test('render error', async ({ openApp, employee }) => {
    const page = await openApp(employee);
    await page.getByRole('button', { name: /^Your week/ }).waitFor();
    // The counter of the check-in note formats a number with options while it renders. Locale detection passes none.
    await page.evaluate(() => {
        const { toLocaleString } = Number.prototype;
        Number.prototype.toLocaleString = function (locales, options) {
            if (options) throw new Error('Injected render error');
            return toLocaleString.call(this, locales);
        };
    });
    await pressButtons(page, /^Check-In/);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await captureScreen(page, 'home/crash');
});

test('request tracking after the only request is discarded', async ({ openApp, employee }) => {
    const page = await openApp();
    await failRoute(page, apiRoutes.createSupportRequest, 400, 'invalid_request');
    await captureQueryStates(page, 'support/tracking', apiRoutes.listSupportRequests, async () => {
        await page.evaluate(token => window.nookwellPreview.startSession(token), employee.token);
        await sendUrgentRequest(page);
        await dismissAlert(page);
        await pressButtons(page, 'Discard');
        await confirmDialog(page, 'Discard');
    });
    await page.getByRole('button', { name: 'I need support', exact: true }).waitFor();
    await captureScreen(page, 'support/tracking-empty');
});

test('training that was deleted', async ({ openApp, owner, employee }) => {
    await createGuide(owner);
    const page = await openApp(employee, {
        beforeLoad: page => failRoute(page, apiRoutes.getTrainingItem, 404, 'not_found'),
    });
    await openTab(page, 'Training');
    await pressButtons(page, /^Fire safety/);
    await page.getByText('This training has been removed').waitFor();
    await captureScreen(page, 'training/guide-deleted');
});
