import { expect, waitForApp } from './fixtures.ts';

/** Restarts the app with the API unreachable. The preview's own files still have to load. */
export async function restartWithoutApi(page, server) {
    const readCache = () => Object.entries(localStorage).find(([key]) => key.includes('query-cache'))?.[1];
    const previousCache = await page.evaluate(readCache);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect.poll(() => page.evaluate(readCache)).not.toBe(previousCache);

    await page.route(`${server.url}/**`, route => route.abort());
    await page.goto('/');
    await waitForApp(page);
}
