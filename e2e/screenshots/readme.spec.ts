import path from 'node:path';
import { pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots/readme');
const CONTEXT_OPTIONS = { deviceScaleFactor: 2, reducedMotion: 'reduce' };

/** Writes one of the README's pictures. Copy it to `docs/images` to publish it. */
async function capturePicture(page, name) {
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' });
}

test('README: home', async ({ seededOrganisation, openApp }) => {
    // On the previous Friday, "Your week" is complete.
    const time = new Date();
    time.setDate(time.getDate() - ((time.getDay() + 2) % 7 || 7));
    time.setHours(8, 30);
    const beforeLoad = page => page.clock.install({ time });
    const page = await openApp(seededOrganisation.employees[0], { ...CONTEXT_OPTIONS, beforeLoad });
    await expect(page.getByRole('button', { name: /^Next: / })).toBeVisible();
    await expect(page.getByText('Your week')).toBeVisible();
    await capturePicture(page, 'home');

    await pressButtons(page, /^Your request/);
    await expect(page.getByText('Thursday is good')).toBeVisible();
    await capturePicture(page, 'support');
});

test('README: assessment', async ({ seededOrganisation, openApp }) => {
    const page = await openApp(seededOrganisation.employees.at(-1), CONTEXT_OPTIONS);
    await pressButtons(page, /^Start assessment/);
    for (const questionNumber of [1, 2]) {
        await expect(page.getByText(`Question ${questionNumber} of`)).toBeVisible();
        await page.getByRole('radio').first().click();
    }
    await expect(page.getByText('Question 3 of')).toBeVisible();
    await pressButtons(page, 'Previous question');
    await expect(page.getByRole('radio', { checked: true })).toBeVisible();
    await capturePicture(page, 'assessment');
});

test('README: dashboard', async ({ seededOrganisation, openApp }) => {
    const page = await openApp(seededOrganisation.administrator, { ...CONTEXT_OPTIONS, colorScheme: 'dark' });
    await expect(page.getByText('Open red items')).toBeVisible();
    await capturePicture(page, 'dashboard');
});
