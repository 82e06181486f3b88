import { pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

/** The slider has no role, so its points are found from the faces that lie under its track. */
async function findTrackPoint(page, mood) {
    const box = await page.getByRole('radio', { name: mood, exact: true }).boundingBox();
    const track = await page.getByTestId('mood-slider').boundingBox();
    return [box.x + box.width / 2, track.y + track.height / 2];
}

async function openCheckIn(openApp, employee) {
    const page = await openApp(employee);
    await pressButtons(page, /^Check-In/);
    await page.getByTestId('mood-slider').hover();
    return page;
}

test('a tap on the middle of the untouched slider chooses the middle mood', async ({ openApp, employee }) => {
    const page = await openCheckIn(openApp, employee);

    await page.mouse.click(...(await findTrackPoint(page, 'Okay')));

    await expect(page.getByRole('radio', { name: 'Okay' })).toBeChecked();
});

test('dragging the slider chooses the mood under it', async ({ openApp, employee }) => {
    const page = await openCheckIn(openApp, employee);

    await page.mouse.move(...(await findTrackPoint(page, 'Okay')));
    await page.mouse.down();
    await page.mouse.move(...(await findTrackPoint(page, 'Great')), { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('radio', { name: 'Great' })).toBeChecked();
});

test('a tap on the track chooses the mood under it', async ({ openApp, employee }) => {
    const page = await openCheckIn(openApp, employee);

    await page.mouse.click(...(await findTrackPoint(page, 'Low')));

    await expect(page.getByRole('radio', { name: 'Low', exact: true })).toBeChecked();
});
