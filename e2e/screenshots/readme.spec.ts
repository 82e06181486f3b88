import path from 'node:path';
import { addCalendarDays, getCalendarDate, getWeekStart, getZonedInstant } from '@nookwell/contract';
import { seedOrganisation } from '../../dev/server/seed.ts';
import { pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots/readme');
const TIME_ZONE = 'Europe/London';

/** 14:20 on Friday of the previous week: the times are within working hours, and "Your week" is complete. */
function getCaptureTime() {
    const friday = addCalendarDays(getWeekStart(getCalendarDate(new Date(), TIME_ZONE)), -3);
    return getZonedInstant(friday, '14:20', TIME_ZONE);
}

/** The insets keep the header and the tab bar away from the picture's edges, as on a phone. */
async function preparePage(page, time) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 14, bottom: 14 } });
    await page.clock.install({ time });
}

/** Writes one of the README's pictures. Copy it to `docs/images` to publish it. */
async function capturePicture(page, name) {
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' });
}

async function captureHomeAndSupport(page) {
    await expect(page.getByRole('button', { name: /^Next: / })).toBeVisible();
    await expect(page.getByText('Your week')).toBeVisible();
    await capturePicture(page, 'home');

    await pressButtons(page, /^Your request/);
    await expect(page.getByText('Monday is good')).toBeVisible();
    await capturePicture(page, 'support');
}

async function captureAssessment(page) {
    await pressButtons(page, /^Start assessment/);
    for (const questionNumber of [1, 2, 3]) {
        await expect(page.getByText(`Question ${questionNumber} of`)).toBeVisible();
        await page.getByRole('radio').first().click();
    }
    await expect(page.getByText('Question 4 of')).toBeVisible();
    await pressButtons(page, 'Previous question');
    await expect(page.getByRole('radio', { checked: true })).toBeVisible();
    await capturePicture(page, 'assessment');
}

async function captureDashboard(page) {
    await expect(page.getByText('Open red items')).toBeVisible();
    await capturePicture(page, 'dashboard');
}

test('README pictures', async ({ server, serverClock, openApp }) => {
    await serverClock.runInPast({ seconds: (Date.now() - getCaptureTime()) / 1000 }, async () => {
        const { employees, administrator } = await seedOrganisation(server, serverClock, 'readme.example.com');
        const options = { deviceScaleFactor: 2, beforeLoad: page => preparePage(page, serverClock.now()) };

        await captureHomeAndSupport(await openApp(employees[0], options));
        await captureAssessment(await openApp(employees.at(-1), options));
        await captureDashboard(await openApp(administrator, { ...options, colorScheme: 'dark' }));
    });
});
