import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const DEFAULT_VARIANT = { width: 390, colorScheme: 'light', language: 'en', fontScale: 1 };
const VARIANTS = [
    DEFAULT_VARIANT,
    { ...DEFAULT_VARIANT, colorScheme: 'dark' },
    { ...DEFAULT_VARIANT, width: 320 },
    { ...DEFAULT_VARIANT, width: 320, colorScheme: 'dark', language: 'de' },
    { ...DEFAULT_VARIANT, fontScale: 2 },
];

async function applyVariant(page, { width, colorScheme, language, fontScale }, height) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
        async settings => {
            window.nookwellPreview.setFontScale(settings.fontScale);
            await window.nookwellPreview.setLanguage(settings.language);
            await document.fonts.ready;
        },
        { language, fontScale }
    );
}

/** Layout that depends on a measurement takes several frames, so this waits for two identical screenshots. */
async function takeStableScreenshot(page) {
    let previousImage = await page.screenshot({ animations: 'disabled' });
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
        const image = await page.screenshot({ animations: 'disabled' });
        if (image.equals(previousImage)) break;
        previousImage = image;
    }
    return previousImage;
}

/** Opening a page takes longer than rendering a composite image, so the captures of a test share one page. */
const compositePagesByContext = new WeakMap();

async function getCompositePage(context) {
    if (!compositePagesByContext.has(context)) {
        const compositePage = await context.browser().newPage();
        context.once('close', () => compositePage.close().catch(() => {}));
        compositePagesByContext.set(context, compositePage);
    }
    return compositePagesByContext.get(context);
}

async function writeCompositeImage(context, images, outputPath) {
    const compositePage = await getCompositePage(context);
    const imageTags = images.map(image => `<img src="data:image/png;base64,${image.toString('base64')}">`);
    await compositePage.setContent(
        `<main style="display:inline-flex;gap:12px;padding:12px;background:#CFCAC4">${imageTags.join('')}</main>`
    );
    await compositePage.locator('main').screenshot({ path: outputPath });
}

async function checkAccessibility(page, name) {
    // The app has no frames. Legacy mode skips the blank page in which axe would merge their results.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS).analyze();
    const descriptions = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
    expect.soft(descriptions, `accessibility violations in ${name}`).toEqual([]);
}

/**
 * Checks accessibility, then writes `screenshots/<name>.png`: the current state in light, in dark, at 320 wide,
 * in German at 320 wide, and at 200% text. A larger `height` shows more of a scrolling screen.
 */
export async function captureScreen(page, name, { height = 844 } = {}) {
    const images = [];
    for (const variant of VARIANTS) {
        await applyVariant(page, variant, height);
        images.push(await takeStableScreenshot(page));
        if (variant === DEFAULT_VARIANT) await checkAccessibility(page, name);
    }
    await applyVariant(page, DEFAULT_VARIANT, 844);
    await writeCompositeImage(page.context(), images, path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
