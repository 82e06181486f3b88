import { apiRoutes } from '@nookwell/contract';
import { pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { countTaps, SMALL_VIEWPORT } from './support/home.ts';
import { createCheckIn } from './support/wellbeing.ts';

/** Returns the track's `[x, y]` for `mood`. The slider has no role, so `x` is that of the mood's radio button. */
async function getTrackCoordinates(page, mood) {
    const radioBox = await page.getByRole('radio', { name: mood, exact: true }).boundingBox();
    const trackBox = await page.getByTestId('mood-slider').boundingBox();
    return [radioBox.x + radioBox.width / 2, trackBox.y + trackBox.height / 2];
}

async function openCheckIn(openApp, employee) {
    const page = await openApp(employee);
    await pressButtons(page, /^Check-In/);
    await page.getByTestId('mood-slider').hover();
    return page;
}

test('a tap on the middle of the untouched slider selects the middle mood', async ({ openApp, employee }) => {
    const page = await openCheckIn(openApp, employee);

    await page.mouse.click(...(await getTrackCoordinates(page, 'Okay')));

    await expect(page.getByRole('radio', { name: 'Okay' })).toBeChecked();
});

test('dragging the slider selects the mood under it', async ({ openApp, employee }) => {
    const page = await openCheckIn(openApp, employee);

    await page.mouse.move(...(await getTrackCoordinates(page, 'Okay')));
    await page.mouse.down();
    await page.mouse.move(...(await getTrackCoordinates(page, 'Great')), { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('radio', { name: 'Great' })).toBeChecked();
});

test('a tap on the track selects the mood under it', async ({ openApp, employee }) => {
    const page = await openCheckIn(openApp, employee);

    await page.mouse.click(...(await getTrackCoordinates(page, 'Low')));

    await expect(page.getByRole('radio', { name: 'Low', exact: true })).toBeChecked();
});

test('a check-in takes two taps, from Home back to Home', async ({ openApp, employee }) => {
    const page = await openApp(employee);

    const tapCount = await countTaps(page, () => pressButtons(page, 'Mood: Good', /^Check in$/));

    await expect(page.getByRole('button', { name: /^Check-In You checked in at/ })).toBeVisible();
    expect((await employee.callApi(apiRoutes.listCheckIns)).items).toMatchObject([{ mood: 4 }]);
    expect(tapCount).toBe(2);
});

test('states the rule for low days without a scroll at 320 × 568', async ({ openApp, employee }) => {
    const page = await openApp(employee, { viewport: SMALL_VIEWPORT });

    await pressExactButton(page, 'Mood: Low');

    await expect(page.getByText(/^After three low days/)).toBeInViewport({ ratio: 1 });
});

test('offers support after a low mood without a scroll at 320 × 568', async ({ openApp, employee }) => {
    const page = await openApp(employee, { viewport: SMALL_VIEWPORT });
    await page.context().setOffline(true);

    await pressButtons(page, 'Mood: Low', /^Check in$/);

    await expect(page.getByText('Queued', { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'I need support' })).toBeInViewport({ ratio: 1 });
});

test('a day of the calendar is at least 44 × 44 in a window of 320', async ({ openApp, employee }) => {
    await createCheckIn(employee);
    const page = await openApp(employee, { viewport: SMALL_VIEWPORT });
    await pressButtons(page, /^Your week/);

    const { width, height } = await page.getByRole('button', { name: /^\d+ \w+: Good$/ }).boundingBox();

    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test('offers support after a low mood without a scroll, at 320 × 568 with 200% text', async ({ openApp, employee }) => {
    const page = await openApp(employee, { viewport: SMALL_VIEWPORT });
    await page.evaluate(() => window.nookwellPreview.setFontScale(2));

    await pressButtons(page, 'Mood: Low');
    await pressExactButton(page, 'Check in');

    await page.getByText('That sounds like a hard day').waitFor();
    await expect(page.getByRole('button', { name: 'I need support', exact: true })).toBeInViewport({ ratio: 1 });
});
