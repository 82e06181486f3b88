import { test as baseTest, expect } from '@playwright/test';
import { addMember, createOrganisation } from '../../dev/server/api-client.ts';
import { startDevServer } from '../../dev/server/dev-server.ts';
import { OffsetClock } from '../../dev/server/offset-clock.ts';
import { seedOrganisation } from '../../dev/server/seed.ts';

export { expect };

const APP_START_TIMEOUT_MS = 120_000;

let domainCount = 0;

/** Unique within a worker, which has a database of its own. */
function createEmailDomain() {
    return `org${++domainCount}.example.com`;
}

/** Waits for the dev entry to set `window.nookwellPreview.startSession`, after `page.goto` or `page.reload`. */
export async function waitForApp(page) {
    await page.waitForFunction(() => window.nookwellPreview.startSession, null, { timeout: APP_START_TIMEOUT_MS });
    await page.getByRole('button').first().waitFor();
}

export const test = baseTest.extend({
    serverClock: [({}, use) => use(new OffsetClock()), { scope: 'worker' }],

    /** The real API on one database per worker. */
    server: [
        async ({ serverClock }, use) => {
            const databaseName = `nookwell_e2e_${process.pid}`;
            const server = await startDevServer({ databaseName, host: '127.0.0.1', port: 0, clock: serverClock });
            await use(server);
            await server.stop();
        },
        { scope: 'worker', timeout: 120_000 },
    ],

    /** The dev seed: `{ owner, administrator, employees }`. The tests of one worker share it. */
    seededOrganisation: [
        async ({ server, serverClock }, use) => use(await seedOrganisation(server, serverClock, createEmailDomain())),
        { scope: 'worker', timeout: 300_000 },
    ],

    /** Returns an address that no other test uses. */
    createEmail: async ({}, use) => {
        const emailDomain = createEmailDomain();
        await use(name => `${name.toLowerCase().replace(/\W/g, '').slice(0, 60)}@${emailDomain}`);
    },

    /** The owner of a new, empty organisation. */
    owner: async ({ server, createEmail }, use) => use(await createOrganisation(server, createEmail('owner'), 'Owner')),

    /** Adds a member to the organisation of `owner`. */
    addMember: ({ server, owner, createEmail }, use) =>
        use((displayName, role = 'employee') =>
            addMember(server, owner, { email: createEmail(displayName), role, displayName })
        ),

    employee: async ({ addMember }, use) => use(await addMember('Employee 1')),

    /** Opens the app as one device, signed in as `member` when one is given. An uncaught error fails the test. */
    openApp: async ({ browser, server }, use) => {
        const contexts = [];
        const pageErrors = [];
        await use(async (member, { beforeLoad, ...contextOptions } = {}) => {
            const context = await browser.newContext(contextOptions);
            contexts.push(context);
            const page = await context.newPage();
            page.on('pageerror', error => pageErrors.push(error));
            await page.addInitScript(apiUrl => (window.nookwellPreview = { apiUrl }), server.url);
            // With PREVIEW_URL, Metro would hot-reload the page in the middle of a test.
            await page.routeWebSocket(/\/(hot|message)/, () => {});
            await beforeLoad?.(page);
            await page.goto('/', { timeout: APP_START_TIMEOUT_MS });
            await waitForApp(page);
            if (member) await page.evaluate(token => window.nookwellPreview.startSession(token), member.token);
            return page;
        });
        await Promise.all(contexts.map(context => context.close()));
        expect(pageErrors).toEqual([]);
    },
});
