import { apiRoutes } from '@nookwell/contract';
import { answerQuestions, createGuide, createThreeQuestions, submitLabels } from './support/assessment.ts';
import { openTab, pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const TAP_INTERVAL_MS = 200;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/**
 * Taps `firstControl`, and the same position `TAP_INTERVAL_MS` later, when `secondControl` is there.
 * The page's clock is paused, so the interval is the same on a busy machine.
 */
async function tapTwice(page, firstControl, secondControl) {
    await firstControl.hover();
    const box = await firstControl.boundingBox();
    const [x, y] = [box.x + box.width - 48, box.y + box.height / 2];
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);

    await page.touchscreen.tap(x, y);
    await page.clock.runFor(TAP_INTERVAL_MS);
    await expect(secondControl).toBeVisible();
    const isUnderTap = await secondControl.evaluate(
        (element, position) => document.elementsFromPoint(...position).includes(element),
        [x, y]
    );
    expect(isUnderTap).toBe(true);
    await page.touchscreen.tap(x, y);

    await page.clock.runFor(1000);
    await page.clock.resume();
}

for (const reducedMotion of ['no-preference', 'reduce']) {
    test.describe(`with prefers-reduced-motion: ${reducedMotion}`, () => {
        const appOptions = { reducedMotion, beforeLoad: page => page.clock.install() };

        test('a double tap on "Check in" keeps the offer of help open', async ({ openApp, employee }) => {
            const page = await openApp(employee, appOptions);
            await pressButtons(page, /^Check-In/);
            await page.getByRole('radio', { name: 'Low', exact: true }).click();

            await tapTwice(page, getButton(page, 'Check in'), getButton(page, 'Done'));

            await expect(page.getByText('Would some help be useful?')).toBeVisible();
        });

        test('a double tap on Next advances by one question', async ({ openApp, owner, employee }) => {
            await createThreeQuestions(owner);
            const page = await openApp(employee, appOptions);
            await pressButtons(page, /^Start assessment/);

            await tapTwice(page, getButton(page, 'Next'), getButton(page, 'Next'));

            await expect(page.getByText('Question 2 of 3')).toBeVisible();
        });

        test('a double tap on an answer advances by one question', async ({ openApp, owner, employee }) => {
            await createThreeQuestions(owner);
            const page = await openApp(employee, appOptions);
            await pressButtons(page, /^Start assessment/);
            const option = page.getByRole('radio', { name: 'At eye level' });

            await tapTwice(page, option, option);

            await expect(page.getByText('Question 2 of 3')).toBeVisible();
            await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
        });

        test('a double tap on Review does not submit', async ({ openApp, owner, employee }) => {
            await createThreeQuestions(owner);
            const page = await openApp(employee, appOptions);
            await pressButtons(page, /^Start assessment/);
            await answerQuestions(page, ['At eye level', 'On every floor', 'All day']);
            await pressButtons(page, 'Previous question');

            await tapTwice(page, getButton(page, 'Review'), getButton(page, 'Submit'));

            await expect(getButton(page, 'Submit')).toBeEnabled();
        });

        test('a double tap on Save keeps a risk resolved', async ({ openApp, owner, employee }) => {
            await createThreeQuestions(owner);
            await submitLabels(employee);
            const page = await openApp(employee, appOptions);
            await openTab(page, 'My Workplace');
            await pressButtons(page, /No smoke alarm/, 'Mark as resolved');

            await tapTwice(page, getButton(page, 'Save'), getButton(page, 'Undo: No smoke alarm'));

            await expect(getButton(page, 'Undo: No smoke alarm')).toBeVisible();
        });

        test('a double tap on "Mark as completed" keeps the completion', async ({ openApp, owner, employee }) => {
            await createGuide(owner);
            const page = await openApp(employee, appOptions);
            await openTab(page, 'Training');
            await pressButtons(page, /^Fire safety at home/);

            await tapTwice(page, getButton(page, 'Mark as completed'), getButton(page, 'Undo'));

            await expect(getButton(page, 'Undo')).toBeVisible();
            await expect
                .poll(async () => (await employee.callApi(apiRoutes.listTraining)).items[0].completedAt)
                .not.toBeNull();
        });

        test('a double tap on Done does not switch to the tab underneath', async ({ openApp, employee }) => {
            const page = await openApp(employee, appOptions);
            await pressButtons(page, /^Check-In/);
            await page.getByRole('radio', { name: 'Low', exact: true }).click();
            await getButton(page, 'Check in').click();

            await tapTwice(page, getButton(page, 'Done'), page.getByRole('tab', { name: 'Information' }));

            await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
        });
    });
}
