import { pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { saveDisplayName, SMALL_VIEWPORT } from './support/home.ts';
import { showOutboxToast } from './support/layout.ts';

const getScrollView = page => page.locator('div[tabindex="0"]:not([role])').filter({ visible: true }).last();

async function expectNoOverlap(first, second) {
    const boxes = [await first.boundingBox(), await second.boundingBox()];
    const [upperBox, lowerBox] = boxes.sort((firstBox, secondBox) => firstBox.y - secondBox.y);
    expect(upperBox.y + upperBox.height).toBeLessThanOrEqual(lowerBox.y);
}

for (const fontScale of [1, 2]) {
    test.describe(`at font scale ${fontScale}`, () => {
        async function openSettings(openApp, employee) {
            const page = await openApp(employee, { viewport: SMALL_VIEWPORT, reducedMotion: 'reduce' });
            await page.evaluate(value => window.nookwellPreview.setFontScale(value), fontScale);
            await pressButtons(page, 'Settings');
            return { page, nameRow: page.getByRole('button', { name: 'Change your name' }) };
        }

        test('the offline pill neither moves nor covers the content', async ({ openApp, employee }) => {
            const { page, nameRow } = await openSettings(openApp, employee);
            const expectedBox = await nameRow.boundingBox();

            await page.context().setOffline(true);

            const pill = page.getByRole('status').filter({ hasText: 'Offline' });
            await expectNoOverlap(pill, getScrollView(page));
            await expectNoOverlap(pill, page.getByRole('heading', { name: 'Settings' }));
            expect(await nameRow.boundingBox()).toEqual(expectedBox);
        });

        test('a toast neither moves nor covers the content', async ({ openApp, employee }) => {
            const { page, nameRow } = await openSettings(openApp, employee);
            await nameRow.scrollIntoViewIfNeeded();
            const expectedBox = await nameRow.boundingBox();

            await saveDisplayName(page, 'Employee 2');

            await expect(page.getByRole('textbox')).toBeHidden();
            await expectNoOverlap(page.getByRole('status'), getScrollView(page));
            expect(await nameRow.boundingBox()).toEqual(expectedBox);
        });
    });
}

test('a toast under the body does not move centred content', async ({ openApp, employee }) => {
    const page = await openApp(employee);
    const { restoreRoute, expireToast } = await showOutboxToast(page);
    await restoreRoute();
    await page.evaluate(() => window.nookwellPreview.runBackgroundTask());
    const emptyHeading = page.getByRole('heading', { name: 'Everything is sent' });
    await emptyHeading.hover();
    const expectedBox = await emptyHeading.boundingBox();

    await expireToast();

    await expect(page.getByRole('status')).toBeHidden();
    expect(await emptyHeading.boundingBox()).toEqual(expectedBox);
});

test('the sign-in field and its button are visible at 320 × 568 in German', async ({ openApp }) => {
    const page = await openApp(null, { viewport: SMALL_VIEWPORT, locale: 'de-DE' });

    await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Code senden' })).toBeInViewport({ ratio: 1 });
});
