import { apiRoutes } from '@nookwell/contract';
import { dismissAlert, pressButtons } from './controls.ts';
import { failRoute } from './network.ts';
import { sendUrgentRequest } from './wellbeing.ts';

const TOAST_DURATION_MS = 4000;

/** Keeps the next toast on the screen. Returns the function that expires it. */
export async function suspendToastTimeout(page) {
    await page.evaluate(toastDurationMs => {
        const { setTimeout } = window;
        window.setTimeout = (callback, delayMs, ...rest) => {
            if (delayMs !== toastDurationMs) return setTimeout(callback, delayMs, ...rest);
            window.expireToast = callback;
            return 0;
        };
    }, TOAST_DURATION_MS);
    return () => page.evaluate(() => window.expireToast());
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
