import { captureScreen } from '../support/capture-screen.ts';
import { pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';

test('filled dashboard', async ({ openApp, seededOrganisation }) => {
    const page = await openApp(seededOrganisation.owner);
    await page.getByText('Signed off').waitFor();
    await captureScreen(page, 'dashboard/filled');
    await captureScreen(page, 'dashboard/filled-whole', { height: 1400 });
});

test('new organisation', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await page.getByText('Open red items').waitFor();
    await captureScreen(page, 'dashboard/new-organisation', { height: 1100 });

    await pressButtons(page, 'Use the starter set');
    await page.getByRole('button', { name: 'Invite people' }).waitFor();
    await captureScreen(page, 'dashboard/starter-set-added');
});
