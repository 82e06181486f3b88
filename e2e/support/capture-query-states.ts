import { captureScreen } from './capture-screen.ts';
import { failRoute, suspendRoute } from './network.ts';

/** Captures the loading, error and offline states of the screen that `openScreen` opens, then restores `route`. */
export async function captureQueryStates(page, name, route, openScreen) {
    const restoreRoute = await failRoute(page, route);
    const resumeRoute = await suspendRoute(page, route);
    await openScreen();
    await captureScreen(page, `${name}-loading`);

    resumeRoute();
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await captureScreen(page, `${name}-error`);

    const offlineHeading = page.getByRole('heading', { name: "You're offline" });
    await page.context().setOffline(true);
    await offlineHeading.waitFor();
    await captureScreen(page, `${name}-offline`);

    await restoreRoute();
    await page.context().setOffline(false);
    await offlineHeading.waitFor({ state: 'hidden' });
}
