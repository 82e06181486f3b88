import { apiRoutes } from '@nookwell/contract';
import { dismissAlert, pressButtons } from './controls.ts';
import { failRoute } from './network.ts';
import { sendUrgentRequest } from './wellbeing.ts';

const TOAST_DURATION_MS = 4000;

/** Suspends every timer of the toast's duration, a queue retry included. Returns the function that fires them. */
export async function suspendToastTimeout(page) {
    await page.evaluate(toastDurationMs => {
        const { setTimeout } = window;
        window.suspendedCallbacks = [];
        window.setTimeout = (callback, delayMs, ...rest) => {
            if (delayMs !== toastDurationMs) return setTimeout(callback, delayMs, ...rest);
            window.suspendedCallbacks.push(callback);
            return 0;
        };
    }, TOAST_DURATION_MS);
    return () => page.evaluate(() => window.suspendedCallbacks.forEach(callback => callback()));
}

/** Opens the Outbox with a request that the API fails, and retries it, which shows a long toast. */
export async function showOutboxToast(page) {
    const restoreRoute = await failRoute(page, apiRoutes.createSupportRequest);
    await sendUrgentRequest(page);
    await dismissAlert(page);
    await pressButtons(page, 'Back', /is queued/);
    const expireToast = await suspendToastTimeout(page);
    await pressButtons(page, 'Try sending now');
    await page.getByText('Not sent yet. Nookwell keeps trying.').waitFor();
    return { restoreRoute, expireToast };
}
